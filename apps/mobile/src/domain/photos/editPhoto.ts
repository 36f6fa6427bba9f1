import { eq } from 'drizzle-orm';

import { getNextUpdatedAt } from '../../database/columns';
import { photoEntries } from '../../database/schema/photos';
import type { DomainContext } from '../domainContext';
import { normalizeNote } from '../text/note';
import type { PhotoDetails, PhotoEntry } from './photo';
import { getChangedColumns } from './photoDetails';
import {
  commitAndDeleteFiles,
  writePhotoFiles,
  type ImageEdit,
  type PhotoFileContext,
} from './photoFiles';
import { getPhoto } from './photoRepository';

/** Writes only the fields in `changes`, so that another window's edits to the rest remain. */
export function updatePhotoDetails(
  { clock, database }: Pick<DomainContext, 'clock' | 'database'>,
  photoId: string,
  changes: Partial<PhotoDetails>,
): void {
  database.write((transaction) => {
    const photo = getPhoto(transaction, photoId);
    if (!photo) throw new Error(`Photo not found: photoId=${photoId}`);
    const currentTime = clock.getCurrentTime();
    transaction
      .update(photoEntries)
      .set({
        ...getChangedColumns(photo, changes, currentTime),
        note: normalizeNote(changes.note ?? photo.note),
        updatedAt: getNextUpdatedAt(photo.updatedAt, currentTime),
      })
      .where(eq(photoEntries.id, photoId))
      .run();
  });
}

/** Rejects, changing nothing, if another window replaces or deletes the image meanwhile. */
export function editPhotoImage(
  context: PhotoFileContext,
  photo: PhotoEntry,
  edit: ImageEdit,
): Promise<void> {
  const sourceUri = context.documentFiles.getUri(photo.localUri);
  return writePhotoFiles(context, sourceUri, edit, (transaction, files) => {
    const current = getPhoto(transaction, photo.id);
    if (current?.localUri !== photo.localUri) {
      throw new Error(`Photo changed during the edit: photoId=${photo.id}`);
    }
    const updatedAt = getNextUpdatedAt(current.updatedAt, context.clock.getCurrentTime());
    transaction
      .update(photoEntries)
      .set({ ...files, updatedAt })
      .where(eq(photoEntries.id, photo.id))
      .run();
    return [current];
  });
}

/** Foreign keys delete the photo's readings. */
export function deletePhoto(
  context: Pick<DomainContext, 'database' | 'documentFiles'>,
  photoId: string,
): void {
  commitAndDeleteFiles(context, (transaction) =>
    transaction.delete(photoEntries).where(eq(photoEntries.id, photoId)).returning().all(),
  );
}
