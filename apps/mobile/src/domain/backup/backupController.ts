import type { PickedDirectory, PickedFile } from '../../services/documentPicker';
import type { DomainContext } from '../domainContext';
import { rescheduleLesionReminders } from '../lesions/lesionReminders';
import { isAbortError } from '../operations/abortError';
import { createYieldPoint } from '../operations/createYieldPoint';
import { runIgnoringFailure } from '../operations/runIgnoringFailure';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createWakeLock } from '../operations/wakeLock';
import { SHARED_FILES_DIRECTORY } from '../storage/sharedFiles';
import { createStoredValue } from '../storage/storedValue';
import { applyRestore } from './applyRestore';
import {
  getOverallPercent,
  toBackupFailure,
  type BackupActivity,
  type BackupDirection,
} from './backupActivity';
import { BackupError } from './backupError';
import { backupHistorySchema, type BackupHistory } from './backupReminder';
import {
  BACKUP_WORK_DIRECTORY,
  type BackupContext,
  type BackupStage,
  type BackupTask,
} from './backupTask';
import { createBackupArchive } from './createBackupArchive';
import { planRestore } from './planRestore';
import { stageBackup } from './stageBackup';

export interface BackupSnapshot {
  activity: BackupActivity;
  history: BackupHistory;
}

/**
 * One backup or restore at a time, for all windows. The asynchronous methods never reject: their
 * outcome is the snapshot's `activity`.
 */
export interface BackupController extends SnapshotSource<BackupSnapshot> {
  saveBackup: (directory: PickedDirectory) => Promise<void>;
  /** Ends in `readyToShare`. A share sheet cannot confirm a save, so the user does. */
  prepareSharedBackup: () => Promise<void>;
  confirmSharedBackup: () => void;
  /** Waits in `reviewing` for `confirmRestore` or `dismissActivity`. */
  restoreBackup: (file: PickedFile) => Promise<void>;
  confirmRestore: () => void;
  /** Cancels the running task, or clears the outcome of the last one. */
  dismissActivity: () => void;
  dismissReminder: () => void;
  /** Expects no task to be running. */
  deleteWorkFiles: () => void;
  reset: () => void;
}

type ControllerContext = BackupContext &
  Pick<DomainContext, 'keepAwake' | 'keyValueStore' | 'localNotifications' | 'operations'>;

const IDLE: BackupActivity = { status: 'idle' };
const EMPTY_HISTORY: BackupHistory = { savedAtMs: null, reminderDismissedAtMs: null };

export function createBackupController(context: ControllerContext): BackupController {
  const { cacheFiles, clock, keepAwake, keyValueStore, operations } = context;
  const storedHistory = createStoredValue(keyValueStore, 'backupHistory', backupHistorySchema);
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore<BackupSnapshot>({
    activity: IDLE,
    history: storedHistory.read() ?? EMPTY_HISTORY,
  });
  const wakeLock = createWakeLock(keepAwake, 'backup');
  let abortController: AbortController | null = null;
  let finishReview: (() => void) | null = null;

  function setActivity(activity: BackupActivity): void {
    setSnapshot({ ...getSnapshot(), activity });
    wakeLock.setIsHeld(activity.status === 'running');
  }

  function updateHistory(changes: Partial<BackupHistory>): void {
    const history = { ...getSnapshot().history, ...changes };
    storedHistory.write(history);
    setSnapshot({ ...getSnapshot(), history });
  }

  function recordBackup(createdAt: Date): void {
    const savedAtMs = Math.min(createdAt.getTime(), clock.getCurrentTime().getTime());
    // The backup is saved either way; at worst the reminder comes early.
    void runIgnoringFailure(() => updateHistory({ savedAtMs }));
  }

  function deleteWorkFiles(): void {
    // After a failure the next launch deletes them.
    void runIgnoringFailure(() => cacheFiles.deletePath(BACKUP_WORK_DIRECTORY));
  }

  function createTask(signal: AbortSignal): BackupTask {
    function reportProgress(stage: BackupStage, progress: number): void {
      const percent = getOverallPercent(stage, progress);
      const { activity } = getSnapshot();
      const isUnchanged =
        activity.status === 'running' && activity.stage === stage && activity.percent === percent;
      if (!isUnchanged && !signal.aborted) setActivity({ status: 'running', stage, percent });
    }
    return { signal, reportProgress, yieldToEventLoop: createYieldPoint(signal) };
  }

  async function runTask(
    direction: BackupDirection,
    perform: (task: BackupTask) => Promise<BackupActivity>,
  ): Promise<void> {
    if (abortController) return;
    abortController = new AbortController();
    try {
      await operations.runOperation(async (signal) => {
        const task = createTask(signal);
        task.reportProgress(direction === 'backup' ? 'collecting' : 'extracting', 0);
        deleteWorkFiles();
        const outcome = await perform(task).catch((error: unknown): BackupActivity =>
          signal.aborted ? IDLE : { status: 'failed', direction, failure: toBackupFailure(error) },
        );
        deleteWorkFiles();
        setActivity(outcome);
      }, abortController.signal);
    } catch (error) {
      // Delete All refuses new operations while it runs.
      if (!isAbortError(error)) throw error;
    } finally {
      abortController = null;
    }
  }

  async function saveBackup(directory: PickedDirectory, task: BackupTask): Promise<BackupActivity> {
    const archive = await createBackupArchive(context, task);
    task.reportProgress('saving', 0);
    await directory.saveFile(cacheFiles.getUri(archive.path)).catch((error: unknown) => {
      throw new BackupError({ reason: 'destinationFailed' }, error);
    });
    recordBackup(archive.createdAt);
    return { status: 'saved', archive };
  }

  async function prepareSharedBackup(task: BackupTask): Promise<BackupActivity> {
    const archive = await createBackupArchive(context, task);
    const path = `${SHARED_FILES_DIRECTORY}/${archive.fileName}`;
    await cacheFiles.moveFile(cacheFiles.getUri(archive.path), path);
    return { status: 'readyToShare', archive: { ...archive, path } };
  }

  async function restoreBackup(file: PickedFile, task: BackupTask): Promise<BackupActivity> {
    const backup = await stageBackup(context, file, task);
    const { summary } = await planRestore(context, backup, task);
    await task.yieldToEventLoop();
    await new Promise<void>((resolve) => {
      finishReview = resolve;
      task.signal.addEventListener('abort', () => resolve());
      setActivity({ status: 'reviewing', summary });
    });

    task.reportProgress('restoring', 0);
    // The journal may have changed during the review.
    const plan = await planRestore(context, backup, task);
    await applyRestore(context, backup, plan, task);
    const isNewest = backup.createdAt.getTime() > (getSnapshot().history.savedAtMs ?? 0);
    if (isNewest && plan.summary.hasEveryLocalPhoto) recordBackup(backup.createdAt);
    // The next launch schedules them again, so a failure here does not fail the restore.
    await Promise.allSettled([rescheduleLesionReminders(context)]);
    return { status: 'restored', summary: plan.summary };
  }

  return {
    getSnapshot,
    subscribe,
    saveBackup: (directory) => runTask('backup', (task) => saveBackup(directory, task)),
    prepareSharedBackup: () => runTask('backup', prepareSharedBackup),
    confirmSharedBackup() {
      const { activity } = getSnapshot();
      if (activity.status !== 'readyToShare') return;
      recordBackup(activity.archive.createdAt);
      setActivity(IDLE);
    },
    restoreBackup: (file) => runTask('restore', (task) => restoreBackup(file, task)),
    confirmRestore: () => finishReview?.(),
    dismissActivity() {
      setActivity(abortController ? { status: 'cancelling' } : IDLE);
      abortController?.abort();
    },
    dismissReminder: () =>
      updateHistory({ reminderDismissedAtMs: clock.getCurrentTime().getTime() }),
    deleteWorkFiles,
    reset: () => setSnapshot({ activity: IDLE, history: EMPTY_HISTORY }),
  };
}
