import type { HapticPattern, Haptics } from '../../src/services/haptics';

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playHaptic: (pattern) => playedPatterns.push(pattern) };
}
