import type { PhotoEntry } from '../photos/photo';
import type { BackupContext, BackupTask } from './backupTask';
import type { StagedBackup } from './stageBackup';

export interface FileRestore {
  /** In `documentFiles`, where no file has this path yet. */
  path: string;
  /** In the backup. It differs from `path` when an image stands in for its lost thumbnail. */
  sourcePath: string;
}

export interface PhotoFilePlan {
  fileRestores: FileRestore[];
  /**
   * Photos that were rotated or flipped after the backup and have since lost their files. Their
   * rows are pointed at the backup's image, which is the only one left.
   */
  relinkedPhotos: PhotoEntry[];
  addedPhotoCount: number;
  restoredPhotoCount: number;
  missingPhotoCount: number;
}

export async function planPhotoFiles(
  { documentFiles }: BackupContext,
  backup: StagedBackup,
  pairs: { photo: PhotoEntry; localPhoto: PhotoEntry | undefined }[],
  task: BackupTask,
): Promise<PhotoFilePlan> {
  const plan: PhotoFilePlan = {
    fileRestores: [],
    relinkedPhotos: [],
    addedPhotoCount: 0,
    restoredPhotoCount: 0,
    missingPhotoCount: 0,
  };

  function restoreFile(path: string, sourcePaths: string[]): void {
    const sourcePath = sourcePaths.find((candidate) => backup.hasFile(candidate));
    if (sourcePath && !documentFiles.hasFile(path)) plan.fileRestores.push({ path, sourcePath });
  }

  for (const { photo, localPhoto } of pairs) {
    await task.yieldToEventLoop();
    const { localUri, thumbnailUri } = photo;
    const hasLocalImage = localPhoto !== undefined && documentFiles.hasFile(localPhoto.localUri);
    const isImageRestored =
      !hasLocalImage && (backup.hasFile(localUri) || documentFiles.hasFile(localUri));

    if (isImageRestored) plan.restoredPhotoCount += 1;
    else if (!hasLocalImage) plan.missingPhotoCount += 1;
    if (isImageRestored || !localPhoto) plan.addedPhotoCount += 1;

    const wasImageEdited = localPhoto !== undefined && localPhoto.localUri !== localUri;
    if (wasImageEdited && !isImageRestored) continue;
    if (wasImageEdited) plan.relinkedPhotos.push(photo);
    // The thumbnail is first, because the image leaves the staging directory when it is restored.
    restoreFile(thumbnailUri, [thumbnailUri, localUri]);
    restoreFile(localUri, [localUri]);
  }
  return plan;
}
