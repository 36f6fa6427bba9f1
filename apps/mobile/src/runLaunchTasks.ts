import type { SharedState } from './appWindow/sharedState';
import { stopInterruptedAskItems } from './domain/ask/askRepository';
import { rescheduleLesionReminders } from './domain/lesions/lesionReminders';
import { runIgnoringFailure } from './domain/operations/runIgnoringFailure';
import { failInterruptedReadings } from './domain/photoReadings/readingRepository';
import { cleanUpPendingFiles } from './domain/photos/pendingFiles';
import { SHARED_FILES_DIRECTORY } from './domain/storage/sharedFiles';
import { PDF_OUTPUT_DIRECTORY } from './services/pdfRenderer';

/**
 * Each task is repeated at the next launch, so one that fails (on a full disk, for example) must
 * not keep the journal from opening.
 */
export async function runLaunchTasks(sharedState: SharedState): Promise<void> {
  const { cacheFiles, database, settings, systemModelAvailability } = sharedState;
  const { appLock, dataDeletion, healthSharing, reminders, sync } = sharedState;

  await dataDeletion.finishPendingDeletion();
  appLock.start();

  // The first screen depends on these, so it waits for them.
  await runIgnoringFailures([
    () => cleanUpPendingFiles(sharedState),
    () => failInterruptedReadings(database),
    () => stopInterruptedAskItems(database),
    () => cacheFiles.deletePath(SHARED_FILES_DIRECTORY),
    () => cacheFiles.deletePath(PDF_OUTPUT_DIRECTORY),
    sharedState.backup.deleteWorkFiles,
    // Decides whether the app can reopen on Ask.
    () => settings.getSnapshot().onDeviceAnswers && systemModelAvailability.refreshAvailability(),
  ]);

  void runIgnoringFailures([
    healthSharing.writePendingSessions,
    reminders.rescheduleReminders,
    () => rescheduleLesionReminders(sharedState),
    sync.start,
  ]);
}

async function runIgnoringFailures(tasks: (() => unknown)[]): Promise<void> {
  await Promise.all(tasks.map(runIgnoringFailure));
}
