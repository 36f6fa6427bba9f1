export type HapticPattern = 'selection' | 'impact' | 'success';

export interface Haptics {
  /** Best effort: never throws, since no action depends on the vibration. */
  playHaptic(pattern: HapticPattern): void;
}
