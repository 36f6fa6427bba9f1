import { eq } from 'drizzle-orm';

import { photoDrafts } from '../../database/schema/photos';
import { ImageDecodeError, type ImageFile } from '../../services/imageProcessor';
import type { PickedPhoto } from '../../services/photoLibrary';
import { toLocalDate } from '../dates/localDate';
import type { DomainContext } from '../domainContext';
import { isAbortError, throwIfAborted } from '../operations/abortError';
import { isStorageFullError } from '../storage/isStorageFullError';
import { getCaptureRect } from './cropRect';
import { getDraft } from './draftRepository';
import type { PhotoDraft, PhotoSubject } from './photo';
import { writePhotoFiles, type ImageEdit, type PhotoFileContext } from './photoFiles';
import { resolveImportDate } from './resolveImportDate';
import { deleteTemporaryFile } from './temporaryFiles';

export const MAX_IMPORT_COUNT = 30;
export const MAX_IMPORT_MEGAPIXELS = 110;

export type DraftContext = PhotoFileContext & Pick<DomainContext, 'cacheFiles'>;

/** The window that owns a new draft, and what the photo is of. */
export type DraftTarget = Pick<PhotoDraft, 'windowId'> & PhotoSubject;

export type ImportFailureReason = 'unreadable' | 'tooLarge' | 'storageFull' | 'unknown';

export interface ImportFailure {
  /** The photo's index in the selection. */
  index: number;
  fileName: string | null;
  reason: ImportFailureReason;
}

function createDraft(
  context: DraftContext,
  sourceUri: string,
  edit: ImageEdit,
  fields: DraftTarget & Pick<PhotoDraft, 'source' | 'takenAt' | 'dateIssue'>,
): Promise<void> {
  return writePhotoFiles(context, sourceUri, edit, (transaction, files) => {
    const currentTime = context.clock.getCurrentTime();
    transaction
      .insert(photoDrafts)
      .values({
        ...fields,
        ...files,
        id: context.randomSource.generateUuid(),
        localDate: toLocalDate(fields.takenAt),
        note: '',
        createdAt: currentTime,
        updatedAt: currentTime,
      })
      .run();
    return [];
  });
}

export async function createCameraDraft(
  context: DraftContext,
  picture: ImageFile,
  target: DraftTarget,
): Promise<void> {
  const edit = { crop: getCaptureRect(picture) };
  try {
    await createDraft(context, picture.uri, edit, {
      ...target,
      source: 'camera',
      takenAt: context.clock.getCurrentTime(),
      dateIssue: null,
    });
  } finally {
    await deleteTemporaryFile(context, picture.uri);
  }
}

/** Replaces a draft's image and keeps its view, date and note. A failure keeps the old image. */
export async function retakeDraft(
  context: DraftContext,
  picture: ImageFile,
  draftId: string,
): Promise<void> {
  const edit = { crop: getCaptureRect(picture) };
  try {
    await writePhotoFiles(context, picture.uri, edit, (transaction, files) => {
      const draft = getDraft(transaction, draftId);
      if (!draft) throw new Error(`Photo draft not found: draftId=${draftId}`);
      transaction
        .update(photoDrafts)
        .set({ ...files, crop: null })
        .where(eq(photoDrafts.id, draftId))
        .run();
      return [draft];
    });
  } finally {
    await deleteTemporaryFile(context, picture.uri);
  }
}

/** Resolves with the reason for which `photo` failed. An aborted import is not a failure. */
async function importPhoto(
  context: DraftContext,
  photo: PickedPhoto,
  target: DraftTarget,
  signal: AbortSignal,
): Promise<ImportFailureReason | null> {
  try {
    throwIfAborted(signal);
    if (photo.width * photo.height > MAX_IMPORT_MEGAPIXELS * 1e6) return 'tooLarge';
    const date = resolveImportDate(photo.exifDateTime, context.clock.getCurrentTime());
    await createDraft(context, photo.uri, {}, { ...target, ...date, source: 'library' });
    return null;
  } catch (error) {
    if (isAbortError(error)) return null;
    if (isStorageFullError(error)) return 'storageFull';
    return error instanceof ImageDecodeError ? 'unreadable' : 'unknown';
  } finally {
    await deleteTemporaryFile(context, photo.uri);
  }
}

/** Makes a draft of each photo, one at a time to bound memory. A failure does not stop the rest. */
export function importPhotos(
  context: DraftContext,
  photos: readonly PickedPhoto[],
  target: DraftTarget,
  options: { signal?: AbortSignal; onProgress?: (completedCount: number) => void } = {},
): Promise<ImportFailure[]> {
  return context.operations.runOperation(async (signal) => {
    const failures: ImportFailure[] = [];
    for (const [index, photo] of photos.entries()) {
      const reason = await importPhoto(context, photo, target, signal);
      if (reason) failures.push({ index, fileName: photo.fileName, reason });
      options.onProgress?.(index + 1);
    }
    return failures;
  }, options.signal);
}
