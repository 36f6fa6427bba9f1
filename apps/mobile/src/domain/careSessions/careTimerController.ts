import { createActor, type SnapshotFrom } from 'xstate';

import type { CareSession } from '../../database/schema/careSessions';
import type { DomainContext } from '../domainContext';
import type { HealthSharingController } from '../healthSharing/healthSharingController';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { MIN_DURATION_SEC, type CareStep } from './careRules';
import { careSessionMachine } from './careSessionMachine';
import { getCareSession, insertCareSession } from './careSessionRepository';
import type { CareTimerSnapshot } from './careTimerSnapshot';
import { getLocalDate } from './getLocalDate';
import { runTimerEffects, type TimerEffectsContext } from './runTimerEffects';
import { createCheckpointStore, type SessionCheckpoint } from './sessionCheckpoint';

/** The one care session that all windows share. */
export interface CareTimerController extends SnapshotSource<CareTimerSnapshot> {
  startSession: () => void;
  pauseSession: () => void;
  resumeSession: () => void;
  toggleStep(step: CareStep): void;
  /**
   * Returns the saved session, or null when there is none or it is too short to save. When the
   * write fails it throws and the session stays paused.
   */
  finishSession(): CareSession | null;
  discardSession: () => void;
  /** Call while a foreground window shows the timer. The session pauses when none is left. */
  registerVisibleTimer(): () => void;
  reset(): void;
}

type CareTimerContext = TimerEffectsContext &
  Pick<DomainContext, 'clock' | 'database' | 'keyValueStore' | 'randomSource'>;

type MachineSnapshot = SnapshotFrom<typeof careSessionMachine>;

export function createCareTimerController(
  context: CareTimerContext,
  healthSharing: HealthSharingController,
): CareTimerController {
  const { clock, database, keyValueStore, randomSource, settings } = context;
  const checkpointStore = createCheckpointStore(keyValueStore);
  const actor = createActor(careSessionMachine, { input: clock }).start();

  const checkpoint = checkpointStore.read();
  // The row exists when the process was killed between saving it and removing the checkpoint.
  if (checkpoint !== null && getCareSession(database, checkpoint.start.id) === null) {
    actor.send({ type: 'recover', checkpoint });
  }

  const store = createSnapshotStore(toTimerSnapshot(actor.getSnapshot()));
  let visibleTimerCount = 0;

  function saveCheckpoint(nextCheckpoint: SessionCheckpoint | null): void {
    try {
      if (nextCheckpoint === null) checkpointStore.remove();
      else checkpointStore.write(nextCheckpoint);
    } catch {
      // A full disk costs the recovery after a kill, but must not stop the running timer.
    }
  }

  actor.subscribe((machineSnapshot) => {
    const { start, steps, elapsedMs, lastRunAtMs } = machineSnapshot.context;
    saveCheckpoint(start && { start, steps, elapsedMs, lastRunAtMs });
    const previous = store.getSnapshot();
    const current = toTimerSnapshot(machineSnapshot);
    store.setSnapshot(current);
    runTimerEffects(context, previous, current);
  });

  function saveSession(): CareSession | null {
    const { start, steps } = actor.getSnapshot().context;
    const durationSec = store.getSnapshot().elapsedSec;
    if (start === null || durationSec < MIN_DURATION_SEC) return null;
    const { isRinseIncluded, healthBrushing } = settings.getSnapshot();
    return insertCareSession(context, {
      id: start.id,
      startedAt: new Date(start.startedAtMs),
      localDate: start.localDate,
      durationSec,
      ...steps,
      rinsed: isRinseIncluded ? steps.rinsed : null,
      isManual: false,
      isHealthWritePending: healthBrushing && steps.brushed,
    });
  }

  const closeSession = (): void => actor.send({ type: 'close' });

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    startSession() {
      // The second tap of a double tap on Finish can land on Start while the screen is leaving.
      if (visibleTimerCount === 0) return;
      const currentTime = clock.getCurrentTime();
      const start = {
        id: randomSource.generateUuid(),
        startedAtMs: currentTime.getTime(),
        localDate: getLocalDate(currentTime, settings.getSnapshot().dayStartHour),
      };
      actor.send({ type: 'start', start });
    },
    pauseSession: () => actor.send({ type: 'pause' }),
    resumeSession: () => actor.send({ type: 'resume' }),
    toggleStep: (step) => actor.send({ type: 'toggleStep', step }),
    finishSession() {
      actor.send({ type: 'pause' });
      const session = saveSession();
      closeSession();
      if (session?.isHealthWritePending) void healthSharing.writePendingSessions();
      return session;
    },
    discardSession: closeSession,
    registerVisibleTimer() {
      visibleTimerCount += 1;
      actor.send({ type: 'show' });
      return () => {
        visibleTimerCount -= 1;
        if (visibleTimerCount === 0) actor.send({ type: 'hide' });
      };
    },
    reset: closeSession,
  };
}

function toTimerSnapshot({ value, context }: MachineSnapshot): CareTimerSnapshot {
  return { phase: value, elapsedSec: Math.floor(context.elapsedMs / 1000), steps: context.steps };
}
