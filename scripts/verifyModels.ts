import { parseArgs } from 'node:util';

import { MODEL_HUB_URL, MODEL_MANIFEST } from '../apps/mobile/src/domain/modelAssets/modelManifest';
import { compareManifestWithHub } from './models/compareManifestWithHub';

async function verifyModels(): Promise<void> {
  const { values } = parseArgs({
    options: { 'hub-url': { type: 'string', default: MODEL_HUB_URL } },
  });
  const hubUrl = values['hub-url'];

  const differences = await compareManifestWithHub(hubUrl, Object.values(MODEL_MANIFEST));
  if (differences.length > 0) {
    console.error(differences.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`Every size and digest in the manifest matches the listing of ${hubUrl}`);
  }
}

verifyModels().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
