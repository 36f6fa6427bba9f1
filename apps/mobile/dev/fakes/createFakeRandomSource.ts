import type { RandomSource } from '../../src/services/randomSource';

export function createFakeRandomSource(): RandomSource {
  return {
    generateUuid: () => crypto.randomUUID(),
    generateBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
