import type { DomainContext } from '../domainContext';
import { isAbortError } from '../operations/abortError';
import { createYieldPoint } from '../operations/createYieldPoint';
import {
  getOverallPercent,
  IDLE_ACTIVITY,
  toBackupFailure,
  type BackupActivity,
  type BackupDirection,
} from './backupActivity';
import type { BackupStore } from './backupStore';
import { deleteWorkFiles, type BackupStage, type BackupTask } from './backupTask';

type PerformTask = (task: BackupTask) => Promise<BackupActivity>;

export interface BackupTaskRunner {
  /** Publishes the task's progress and outcome. Does nothing while another task runs. */
  runTask: (direction: BackupDirection, performTask: PerformTask) => Promise<void>;
  /** Cancels the running task, or clears the outcome of the last one. */
  dismissActivity: () => void;
}

function createTask(store: BackupStore, signal: AbortSignal): BackupTask {
  function reportProgress(stage: BackupStage, progress: number): void {
    const percent = getOverallPercent(stage, progress);
    const { activity } = store.getSnapshot();
    const isUnchanged =
      activity.status === 'running' && activity.stage === stage && activity.percent === percent;
    if (!isUnchanged && !signal.aborted) store.setActivity({ status: 'running', stage, percent });
  }
  return { signal, reportProgress, yieldToEventLoop: createYieldPoint(signal) };
}

export function createBackupTaskRunner(
  context: Pick<DomainContext, 'cacheFiles' | 'operations'>,
  store: BackupStore,
): BackupTaskRunner {
  let abortController: AbortController | null = null;

  async function runTask(direction: BackupDirection, performTask: PerformTask): Promise<void> {
    if (abortController) return;
    abortController = new AbortController();
    try {
      await context.operations.runOperation(async (signal) => {
        const task = createTask(store, signal);
        task.reportProgress(direction === 'backup' ? 'collecting' : 'extracting', 0);
        deleteWorkFiles(context);
        const outcome = await performTask(task).catch((error: unknown): BackupActivity =>
          signal.aborted
            ? IDLE_ACTIVITY
            : { status: 'failed', direction, failure: toBackupFailure(error) },
        );
        deleteWorkFiles(context);
        store.setActivity(outcome);
      }, abortController.signal);
    } catch (error) {
      // Delete All refuses new operations while it runs.
      if (!isAbortError(error)) throw error;
    } finally {
      abortController = null;
    }
  }

  function dismissActivity(): void {
    store.setActivity(abortController ? { status: 'cancelling' } : IDLE_ACTIVITY);
    abortController?.abort();
  }

  return { runTask, dismissActivity };
}
