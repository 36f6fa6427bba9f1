import type { DomainContext } from '../domainContext';
import { runIgnoringFailure } from '../operations/runIgnoringFailure';
import { countFinishedQuadrants, QUADRANT_COUNT } from './careRules';
import type { CareTimerSnapshot } from './careTimerSnapshot';

const KEEP_AWAKE_TAG = 'careSession';

export type TimerEffectsContext = Pick<
  DomainContext,
  'cuePlayer' | 'haptics' | 'keepAwake' | 'settings'
>;

/**
 * Keeps the screen awake while the timer runs, and plays a cue when a quadrant ends. The session
 * continues without either, so their failures are ignored.
 */
export function runTimerEffects(
  { cuePlayer, haptics, keepAwake, settings }: TimerEffectsContext,
  previous: CareTimerSnapshot,
  current: CareTimerSnapshot,
): void {
  const wasRunning = previous.phase === 'running';
  const isRunning = current.phase === 'running';
  if (isRunning && !wasRunning) void runIgnoringFailure(() => keepAwake.activate(KEEP_AWAKE_TAG));
  if (wasRunning && !isRunning) void runIgnoringFailure(() => keepAwake.deactivate(KEEP_AWAKE_TAG));

  const finishedQuadrantCount = countFinishedQuadrants(current.elapsedSec);
  if (isRunning && finishedQuadrantCount > countFinishedQuadrants(previous.elapsedSec)) {
    const isTimerEnd = finishedQuadrantCount === QUADRANT_COUNT;
    haptics.playHaptic(isTimerEnd ? 'success' : 'impact');
    if (settings.getSnapshot().isCueSoundOn) {
      void runIgnoringFailure(() => cuePlayer.playCue(isTimerEnd ? 'timerEnd' : 'quadrantChange'));
    }
  }
}
