/** Runs the app's reading pipeline on a directory of photos against a llama.cpp server. */
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';

import {
  interpretEmptyObservation,
  interpretLabels,
} from '../apps/mobile/src/domain/photoReadings/interpretLabels';
import {
  INFERENCE_IMAGE_SIZE,
  observePhoto,
  type Observation,
} from '../apps/mobile/src/domain/photoReadings/observePhoto';
import { createLlamaServerModel } from './readingEvaluation/createLlamaServerModel';
import { measureAgreement, referenceFileSchema } from './readingEvaluation/measureAgreement';

const USAGE =
  'Usage: npm run evaluate:reading -- --server-url <url> [--text-server-url <url>] [--ascii-only] <photo directory>';
const PHOTO_TIMEOUT_MS = 300_000;

type ServerModel = ReturnType<typeof createLlamaServerModel>;

async function createImageDataUrl(photoPath: string): Promise<string> {
  const jpeg = await sharp(photoPath)
    .autoOrient()
    .resize(INFERENCE_IMAGE_SIZE, INFERENCE_IMAGE_SIZE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 90 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Prints the reading of one photo. Resolves with null when it failed. */
async function evaluatePhoto(
  photoPath: string,
  visionModel: ServerModel,
  textModel: ServerModel,
): Promise<Observation | null> {
  const signal = AbortSignal.timeout(PHOTO_TIMEOUT_MS);
  try {
    const observation = await observePhoto(
      visionModel,
      await createImageDataUrl(photoPath),
      signal,
    );
    const interpretation =
      observation.visionLabels.length === 0
        ? interpretEmptyObservation(observation)
        : await interpretLabels(textModel, observation.visionLabels, {
            signal,
            onDescriptionChange: () => undefined,
          });
    console.log(path.basename(photoPath), JSON.stringify({ ...observation, ...interpretation }));
    return observation;
  } catch (error) {
    console.error(path.basename(photoPath), `failed: ${String(error)}`);
    return null;
  }
}

async function printAgreement(
  referencePath: string,
  observationsByFile: ReadonlyMap<string, Observation | null>,
): Promise<void> {
  const { photos } = referenceFileSchema.parse(JSON.parse(await readFile(referencePath, 'utf8')));
  console.log('Agreement with labels.json:');
  for (const { name, matchCount, photoCount } of measureAgreement(photos, observationsByFile)) {
    console.log(`  ${matchCount} of ${photoCount}: ${name}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'server-url': { type: 'string' },
      'text-server-url': { type: 'string' },
      'ascii-only': { type: 'boolean', default: false },
    },
  });
  const { 'server-url': serverUrl, 'ascii-only': isAsciiOnly } = values;
  const [photoDirectory] = positionals;
  if (!serverUrl || !photoDirectory) throw new Error(USAGE);

  const fileNames = (await readdir(photoDirectory))
    .filter((name) => /\.(jpe?g|png|webp)$/i.test(name))
    .sort();
  if (fileNames.length === 0)
    throw new Error(`No JPEG, PNG or WebP file: photoDirectory=${photoDirectory}`);

  const visionModel = createLlamaServerModel({ serverUrl, isAsciiOnly });
  const textModel = createLlamaServerModel({
    serverUrl: values['text-server-url'] ?? serverUrl,
    isAsciiOnly,
  });
  const observationsByFile = new Map<string, Observation | null>();
  for (const fileName of fileNames) {
    observationsByFile.set(
      fileName,
      await evaluatePhoto(path.join(photoDirectory, fileName), visionModel, textModel),
    );
  }

  const completedCount = [...observationsByFile.values()].filter(Boolean).length;
  console.log(`\nCompleted ${completedCount} of ${fileNames.length} readings.`);
  const referencePath = path.join(photoDirectory, 'labels.json');
  if (existsSync(referencePath)) await printAgreement(referencePath, observationsByFile);
  if (completedCount < fileNames.length) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
