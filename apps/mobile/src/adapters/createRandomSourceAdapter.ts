import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '../services/randomSource';

export function createRandomSourceAdapter(): RandomSource {
  return {
    generateUuid: () => randomUUID(),
    generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
