import type { CareStep } from './careRules';

export interface CareTimerSnapshot {
  /** `expired` is a pause that has lasted too long to be resumed. */
  phase: 'idle' | 'running' | 'paused' | 'expired';
  /** Whole seconds, so the snapshot changes at most once a second while running. */
  elapsedSec: number;
  steps: Record<CareStep, boolean>;
}
