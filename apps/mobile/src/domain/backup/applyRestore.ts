import { eq } from 'drizzle-orm';

import type { Transaction } from '../../database/appDatabase';
import { photoEntries } from '../../database/schema/photos';
import { clearLesionClosures } from '../lesions/lesionEdits';
import { createYieldPoint } from '../operations/createYieldPoint';
import { runIgnoringFailure } from '../operations/runIgnoringFailure';
import { deletePendingFiles, markFilesPending } from '../photos/pendingFiles';
import type { PhotoEntry } from '../photos/photo';
import { commitAndDeleteFiles } from '../photos/photoFiles';
import { listCommittedFiles, restoreReference, unmarkReferencedFiles } from './backupRepository';
import { BATCH_SIZE, type BackupContext, type BackupTask } from './backupTask';
import type { RestorePlan } from './planRestore';
import type { StagedBackup } from './stageBackup';
import { insertStagedRecords, resetStagingTable, stageRecords } from './stagingTables';

/**
 * Moves the missing files into the journal as pending files, then adds the missing rows and
 * releases those files in one transaction. Until it commits, a failure, a cancellation or the
 * launch after a process kill deletes the files again.
 */
export async function applyRestore(
  context: BackupContext,
  backup: StagedBackup,
  plan: RestorePlan,
  task: BackupTask,
): Promise<void> {
  const { database } = context;
  const insertions = [...plan.newRecords].filter(([, records]) => records.length > 0);

  try {
    for (const [table, records] of insertions) await stageRecords(database, table, records, task);
    await restoreFiles(context, backup, plan, task);
    await task.yieldToEventLoop();
    commitAndDeleteFiles(context, (transaction) => {
      for (const [table] of insertions) insertStagedRecords(transaction, table);
      clearLesionClosures(transaction, plan.reopenedLesionIds);
      for (const reference of plan.lostReferences) restoreReference(transaction, reference);
      const replacedPhotos = plan.relinkedPhotos.flatMap((photo) =>
        relinkPhoto(transaction, photo),
      );
      unmarkReferencedFiles(transaction);
      return replacedPhotos;
    });
  } finally {
    // Failing to empty a staging table must not turn a finished restore into a failed one.
    for (const [table] of insertions) {
      void runIgnoringFailure(() => resetStagingTable(database, table));
    }
    await deleteUncommittedFiles(context, plan);
  }
}

async function restoreFiles(
  { database, documentFiles }: BackupContext,
  backup: StagedBackup,
  { fileRestores }: RestorePlan,
  task: BackupTask,
): Promise<void> {
  for (const [index, { path, sourcePath }] of fileRestores.entries()) {
    await task.yieldToEventLoop();
    if (index % BATCH_SIZE === 0) {
      const paths = fileRestores.slice(index, index + BATCH_SIZE).map((file) => file.path);
      database.write((transaction) => markFilesPending(transaction, paths));
    }
    const sourceUri = backup.getFileUri(sourcePath);
    if (sourcePath === path) await documentFiles.moveFile(sourceUri, path);
    else await documentFiles.copyFile(sourceUri, path);
    task.reportProgress('restoring', (index + 1) / fileRestores.length);
  }
}

/** Returns the row as it was, or no row if the photo has been deleted meanwhile. */
function relinkPhoto(transaction: Transaction, photo: PhotoEntry): PhotoEntry[] {
  const { id, localUri, thumbnailUri, width, height } = photo;
  const isPhoto = eq(photoEntries.id, id);
  const previousRows = transaction.select().from(photoEntries).where(isPhoto).all();
  transaction
    .update(photoEntries)
    .set({ localUri, thumbnailUri, width, height })
    .where(isPhoto)
    .run();
  return previousRows;
}

/** After a commit, that is only the files of photos that were deleted during the restore. */
async function deleteUncommittedFiles(
  context: BackupContext,
  { fileRestores }: RestorePlan,
): Promise<void> {
  const yieldToEventLoop = createYieldPoint(new AbortController().signal);
  try {
    const committedPaths = new Set(listCommittedFiles(context.database));
    const paths = fileRestores.map(({ path }) => path).filter((path) => !committedPaths.has(path));
    for (let start = 0; start < paths.length; start += BATCH_SIZE) {
      deletePendingFiles(context, paths.slice(start, start + BATCH_SIZE));
      await yieldToEventLoop();
    }
  } catch {
    // The files stay pending for the next launch, and the restore's own outcome is what counts.
  }
}
