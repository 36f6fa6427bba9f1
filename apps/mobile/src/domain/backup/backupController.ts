import type { PickedDirectory, PickedFile } from '../../services/documentPicker';
import type { DomainContext } from '../domainContext';
import { rescheduleLesionReminders } from '../lesions/lesionReminders';
import type { SnapshotSource } from '../operations/snapshotStore';
import { SHARED_FILES_DIRECTORY } from '../storage/sharedFiles';
import { applyRestore } from './applyRestore';
import { IDLE_ACTIVITY, type BackupActivity } from './backupActivity';
import { BackupError } from './backupError';
import { createBackupStore, type BackupSnapshot } from './backupStore';
import { deleteWorkFiles, type BackupContext, type BackupTask } from './backupTask';
import { createBackupTaskRunner } from './backupTaskRunner';
import { createBackupArchive } from './createBackupArchive';
import { planRestore } from './planRestore';
import { stageBackup } from './stageBackup';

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

export function createBackupController(context: ControllerContext): BackupController {
  const { cacheFiles } = context;
  const store = createBackupStore(context);
  const { runTask, dismissActivity } = createBackupTaskRunner(context, store);
  let finishReview: (() => void) | null = null;

  async function saveBackup(directory: PickedDirectory, task: BackupTask): Promise<BackupActivity> {
    const archive = await createBackupArchive(context, task);
    task.reportProgress('saving', 0);
    await directory.saveFile(cacheFiles.getUri(archive.path)).catch((error: unknown) => {
      throw new BackupError({ reason: 'destinationFailed' }, error);
    });
    store.recordBackup(archive.createdAt);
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
      store.setActivity({ status: 'reviewing', summary });
    });

    task.reportProgress('restoring', 0);
    // The journal may have changed during the review.
    const plan = await planRestore(context, backup, task);
    await applyRestore(context, backup, plan, task);
    const isNewest = backup.createdAt.getTime() > (store.getSnapshot().history.savedAtMs ?? 0);
    if (isNewest && plan.summary.hasEveryLocalPhoto) store.recordBackup(backup.createdAt);
    // The next launch schedules them again, so a failure here does not fail the restore.
    await Promise.allSettled([rescheduleLesionReminders(context)]);
    return { status: 'restored', summary: plan.summary };
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    saveBackup: (directory) => runTask('backup', (task) => saveBackup(directory, task)),
    prepareSharedBackup: () => runTask('backup', prepareSharedBackup),
    confirmSharedBackup() {
      const { activity } = store.getSnapshot();
      if (activity.status !== 'readyToShare') return;
      store.recordBackup(activity.archive.createdAt);
      store.setActivity(IDLE_ACTIVITY);
    },
    restoreBackup: (file) => runTask('restore', (task) => restoreBackup(file, task)),
    confirmRestore: () => finishReview?.(),
    dismissActivity,
    dismissReminder: store.dismissReminder,
    deleteWorkFiles: () => deleteWorkFiles(context),
    reset: store.reset,
  };
}
