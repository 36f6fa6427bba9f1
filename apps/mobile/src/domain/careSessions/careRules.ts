export const TARGET_DURATION_SEC = 120;
export const QUADRANT_COUNT = 4;
const QUADRANT_DURATION_SEC = TARGET_DURATION_SEC / QUADRANT_COUNT;
export const MIN_DURATION_SEC = 10;
export const AUTO_PAUSE_DURATION_SEC = 5 * 60;
export const MAX_RESUMABLE_PAUSE_MS = 30 * 60 * 1000;
/** The number of days, including today, that Do lists and in which sessions can be edited. */
export const RECENT_DAY_COUNT = 14;

export interface CareSteps {
  brushed: boolean;
  interdental: boolean;
  /** Null when the rinse was not part of the session. */
  rinsed: boolean | null;
}

export type CareStep = keyof CareSteps;

/** The rinse never affects completion. */
export function getSessionStatus({
  brushed,
  interdental,
  durationSec,
}: CareSteps & { durationSec: number }): 'completed' | 'partial' {
  return brushed && interdental && durationSec >= TARGET_DURATION_SEC ? 'completed' : 'partial';
}

export function hasCheckedStep({ brushed, interdental, rinsed }: CareSteps): boolean {
  return brushed || interdental || rinsed === true;
}

/** Returns 0 to 3 during the countdown, and `QUADRANT_COUNT` in overtime. */
export function countFinishedQuadrants(elapsedSec: number): number {
  return Math.min(Math.floor(elapsedSec / QUADRANT_DURATION_SEC), QUADRANT_COUNT);
}
