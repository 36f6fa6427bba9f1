import type { DomainContext } from '../domainContext';
import { countFinishedQuadrants, QUADRANT_COUNT } from './careRules';
import type { CareTimerSnapshot } from './careTimerSnapshot';

const KEEP_AWAKE_TAG = 'careSession';

export type TimerEffectsContext = Pick<
  DomainContext,
  'cuePlayer' | 'haptics' | 'keepAwake' | 'settings'
>;

/** Keeps the screen awake while the timer runs, and plays a cue when a quadrant ends. */
export function runTimerEffects(
  { cuePlayer, haptics, keepAwake, settings }: TimerEffectsContext,
  previous: CareTimerSnapshot,
  current: CareTimerSnapshot,
): void {
  const wasRunning = previous.phase === 'running';
  const isRunning = current.phase === 'running';
  if (isRunning && !wasRunning) void runBestEffort(() => keepAwake.activate(KEEP_AWAKE_TAG));
  if (wasRunning && !isRunning) void runBestEffort(() => keepAwake.deactivate(KEEP_AWAKE_TAG));

  const finishedQuadrantCount = countFinishedQuadrants(current.elapsedSec);
  if (isRunning && finishedQuadrantCount > countFinishedQuadrants(previous.elapsedSec)) {
    const isTimerEnd = finishedQuadrantCount === QUADRANT_COUNT;
    haptics.playHaptic(isTimerEnd ? 'success' : 'impact');
    if (settings.getSnapshot().isCueSoundOn) {
      void runBestEffort(() => cuePlayer.playCue(isTimerEnd ? 'timerEnd' : 'quadrantChange'));
    }
  }
}

async function runBestEffort(effect: () => Promise<void>): Promise<void> {
  try {
    await effect();
  } catch {
    // The session goes on without a sound or a wake lock, and the user has nothing to fix.
  }
}
