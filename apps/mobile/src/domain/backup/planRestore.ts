import { photoDrafts } from '../../database/schema/photos';
import type { PhotoEntry } from '../photos/photo';
import { readRecords } from './backupRepository';
import { getPhotoRecords, PHOTO_TABLE } from './backupTables';
import type { BackupContext, BackupTask } from './backupTask';
import { planPhotoFiles, type PhotoFilePlan } from './planPhotoFiles';
import { planRecords, type RecordPlan } from './planRecords';
import { planReopenedLesions } from './planReopenedLesions';
import type { StagedBackup } from './stageBackup';

export interface RestoreSummary {
  createdAt: Date;
  /** By table name. For photos, `addedCount` includes entries that only get their file back. */
  counts: Record<string, { totalCount: number; addedCount: number }>;
  /** Photos whose image the restore brings back. */
  restoredPhotoCount: number;
  /** Photos whose image is neither in the archive nor on this device. */
  missingPhotoCount: number;
  hasChanges: boolean;
  /** False when this device has photos that the backup lacks. */
  hasEveryLocalPhoto: boolean;
}

export interface RestorePlan
  extends RecordPlan, Pick<PhotoFilePlan, 'fileRestores' | 'relinkedPhotos'> {
  reopenedLesionIds: string[];
  summary: RestoreSummary;
}

/** Compares a backup with the journal. It changes nothing. */
export async function planRestore(
  context: BackupContext,
  backup: StagedBackup,
  task: BackupTask,
): Promise<RestorePlan> {
  const { database } = context;
  const localPhotos = (await readRecords(
    database,
    PHOTO_TABLE,
    PHOTO_TABLE.columns,
    task,
  )) as PhotoEntry[];
  const localPhotosById = new Map(localPhotos.map((photo) => [photo.id, photo]));
  const photos = excludeFileConflicts(context, getPhotoRecords(backup.records), localPhotos);
  const candidates = new Map(backup.records).set(PHOTO_TABLE, photos);
  const { newRecords, lostReferences } = await planRecords(context, candidates, task);
  const reopenedLesionIds = await planReopenedLesions(context, newRecords, task);

  const { fileRestores, relinkedPhotos, addedPhotoCount, ...photoCounts } = await planPhotoFiles(
    context,
    backup,
    photos.map((photo) => ({ photo, localPhoto: localPhotosById.get(photo.id) })),
    task,
  );

  const counts: RestoreSummary['counts'] = {};
  for (const [table, records] of newRecords) {
    counts[table.name] = {
      totalCount: backup.records.get(table)?.length ?? 0,
      addedCount: table === PHOTO_TABLE ? addedPhotoCount : records.length,
    };
  }
  const backupImageIds = new Set(
    photos.filter(({ localUri }) => backup.hasFile(localUri)).map(({ id }) => id),
  );
  const summary = {
    createdAt: backup.createdAt,
    counts,
    ...photoCounts,
    hasChanges:
      fileRestores.length > 0 || Object.values(counts).some(({ addedCount }) => addedCount > 0),
    hasEveryLocalPhoto: localPhotos.every(({ id }) => backupImageIds.has(id)),
  };
  return { newRecords, lostReferences, fileRestores, relinkedPhotos, reopenedLesionIds, summary };
}

/** Leaves out photos whose files belong to a draft or to another photo on this device. */
function excludeFileConflicts(
  { database }: BackupContext,
  photos: PhotoEntry[],
  localPhotos: PhotoEntry[],
): PhotoEntry[] {
  const ownerIdsByPath = new Map<string, string | null>();
  for (const { id, localUri, thumbnailUri } of localPhotos) {
    ownerIdsByPath.set(localUri, id).set(thumbnailUri, id);
  }
  for (const { localUri, thumbnailUri } of database.select().from(photoDrafts).all()) {
    ownerIdsByPath.set(localUri, null).set(thumbnailUri, null);
  }
  return photos.filter(({ id, localUri, thumbnailUri }) =>
    [localUri, thumbnailUri].every(
      (path) => !ownerIdsByPath.has(path) || ownerIdsByPath.get(path) === id,
    ),
  );
}
