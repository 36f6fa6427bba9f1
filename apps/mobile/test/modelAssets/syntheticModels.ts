import { createHash } from 'node:crypto';

import type {
  ModelDefinition,
  ModelFile,
  ModelKind,
} from '../../src/domain/modelAssets/modelManifest';

/** A prime length, so that bytes written at a wrong offset change the digest. */
const PATTERN = Buffer.from(
  Array.from({ length: 65_521 }, (_, index) => (index * 31) ^ (index >> 8)),
);

/** The content of every synthetic file, from `startByte` up to but excluding `endByte`. */
export function* generateContent(startByte: number, endByte: number): Generator<Buffer> {
  for (let offset = startByte; offset < endByte;) {
    const patternOffset = offset % PATTERN.length;
    const chunk = PATTERN.subarray(patternOffset, patternOffset + endByte - offset);
    offset += chunk.length;
    yield chunk;
  }
}

function createSyntheticFile(name: string, bytes: number): ModelFile {
  const hash = createHash('sha256');
  for (const chunk of generateContent(0, bytes)) hash.update(chunk);
  return { name, bytes, sha256: hash.digest('hex') };
}

export function createSyntheticModel(
  kind: ModelKind,
  weightsBytes: number,
  projectorBytes?: number,
): ModelDefinition {
  const projectors = projectorBytes ? [createSyntheticFile('projector.gguf', projectorBytes)] : [];
  return {
    id: kind,
    kind,
    displayName: kind,
    license: 'Apache 2.0',
    repo: `publisher/${kind}`,
    revision: 'abc123',
    files: [createSyntheticFile(`${kind}.gguf`, weightsBytes), ...projectors],
  };
}
