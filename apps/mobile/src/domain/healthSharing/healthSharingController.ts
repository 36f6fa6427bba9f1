import { addSeconds } from 'date-fns/addSeconds';
import * as z from 'zod/mini';

import type { HealthAccess, HealthDataType } from '../../services/healthStore';
import { updateCareSession } from '../careSessions/careSessionRepository';
import { getStartOfLocalDate, shiftLocalDate, toLocalDate } from '../dates/localDate';
import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import { createSerialQueue } from '../operations/serialQueue';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createStoredValue } from '../storage/storedValue';
import { clearPendingWrites, listPendingSessions } from './pendingHealthWrites';

export const SETTING_BY_DATA_TYPE = {
  toothbrushing: 'healthBrushing',
  dietarySugar: 'healthSugar',
} as const satisfies Record<HealthDataType, string>;

const accessProblemSchema = z.enum(['denied', 'notRequested', 'unavailable']);
const accessProblemsSchema = z.object({
  toothbrushing: z.optional(accessProblemSchema),
  dietarySugar: z.optional(accessProblemSchema),
});

export type AccessProblem = z.infer<typeof accessProblemSchema>;

/** Why the app turned a toggle off. Stored, since a revocation is usually found on another screen. */
type AccessProblems = z.infer<typeof accessProblemsSchema>;

export interface HealthSharingController extends SnapshotSource<AccessProblems> {
  /** Prompts for `dataType` alone, and turns its toggle on unless access is refused. */
  turnSharingOn(dataType: HealthDataType): Promise<void>;
  turnSharingOff(dataType: HealthDataType): void;
  /** Never rejects: a session whose write fails stays pending. Also runs on each foreground. */
  writePendingSessions(): Promise<void>;
  /** Grams by local date, both ends included. Days without data are absent. Nothing is stored. */
  readDailySugar(startDate: string, endDate: string): Promise<Map<string, number>>;
  /** Turns the toggle off when access is gone. Resolves to whether it is still on. */
  verifyAccess(dataType: HealthDataType): Promise<boolean>;
  reset(): void;
}

type HealthSharingContext = Pick<
  DomainContext,
  | 'appLifecycle'
  | 'clock'
  | 'database'
  | 'healthStore'
  | 'keyValueStore'
  | 'operations'
  | 'settings'
>;

export function createHealthSharingController(
  context: HealthSharingContext,
): HealthSharingController {
  const { appLifecycle, database, healthStore, keyValueStore, operations, settings } = context;
  const storedProblems = createStoredValue(
    keyValueStore,
    'healthAccessProblems',
    accessProblemsSchema,
  );
  const problems = createSnapshotStore(storedProblems.read() ?? {});
  const writeQueue = createSerialQueue();

  function isSharingOn(dataType: HealthDataType): boolean {
    return settings.getSnapshot()[SETTING_BY_DATA_TYPE[dataType]];
  }

  function turnSharingOff(dataType: HealthDataType): void {
    settings.update({ [SETTING_BY_DATA_TYPE[dataType]]: false });
    // Otherwise turning sharing on again would write sessions from before.
    if (dataType === 'toothbrushing') clearPendingWrites(database);
  }

  function setProblem(dataType: HealthDataType, problem: AccessProblem | undefined): void {
    problems.setSnapshot({ ...problems.getSnapshot(), [dataType]: problem });
    storedProblems.write(problems.getSnapshot());
  }

  /** Returns whether `access` allows sharing, and otherwise turns the toggle off. */
  function enforceAccess(dataType: HealthDataType, access: HealthAccess): boolean {
    if (access === 'granted' || access === 'unknown') return true;
    turnSharingOff(dataType);
    setProblem(dataType, access);
    return false;
  }

  // A toggle can arrive by device restore without its permission, and HealthKit can crash on a
  // query for a type that was never requested.
  function verifyAccess(dataType: HealthDataType): Promise<boolean> {
    return operations.runOperation(async (signal) => {
      if (!isSharingOn(dataType)) return false;
      const access = await healthStore.getAccess(dataType);
      throwIfAborted(signal);
      return enforceAccess(dataType, access) && isSharingOn(dataType);
    });
  }

  async function writeSessions(signal: AbortSignal): Promise<void> {
    if (!isSharingOn('toothbrushing') || listPendingSessions(database).length === 0) return;
    if (!(await verifyAccess('toothbrushing'))) return;
    // Settled, not sequential, so that one rejected session cannot hold back the others.
    await Promise.allSettled(
      listPendingSessions(database).map(async ({ id, startedAt, durationSec }) => {
        const endTime = addSeconds(startedAt, durationSec);
        await healthStore.writeToothbrushingEvent({ id, startTime: startedAt, endTime });
        throwIfAborted(signal);
        updateCareSession(context, id, { isHealthWritePending: false, healthWritten: true });
      }),
    );
  }

  function writePendingSessions(): Promise<void> {
    // Queued, so that two overlapping calls never write the same session.
    return writeQueue.run(() => operations.runOperation(writeSessions)).catch(() => undefined);
  }

  appLifecycle.subscribe((state) => {
    if (state === 'active') void writePendingSessions();
  });

  return {
    getSnapshot: problems.getSnapshot,
    subscribe: problems.subscribe,
    turnSharingOn: (dataType) =>
      operations.runOperation(async (signal) => {
        const access = await healthStore.requestAccess(dataType);
        throwIfAborted(signal);
        if (!enforceAccess(dataType, access)) return;
        setProblem(dataType, undefined);
        settings.update({ [SETTING_BY_DATA_TYPE[dataType]]: true });
      }),
    turnSharingOff,
    writePendingSessions,
    async readDailySugar(startDate, endDate) {
      if (!(await verifyAccess('dietarySugar'))) return new Map();
      const totals = await healthStore.readDailySugarTotals(
        getStartOfLocalDate(startDate),
        getStartOfLocalDate(shiftLocalDate(endDate, 1)),
      );
      return new Map(
        totals
          .filter(({ grams }) => Math.round(grams) > 0)
          .map(({ startTime, grams }) => [toLocalDate(startTime), Math.round(grams)]),
      );
    },
    verifyAccess,
    reset() {
      storedProblems.remove();
      problems.setSnapshot({});
    },
  };
}
