import { ImageDecodeError } from '../../services/imageProcessor';
import type { PickedPhoto } from '../../services/photoLibrary';
import { isAbortError, throwIfAborted } from '../operations/abortError';
import { isStorageFullError } from '../storage/isStorageFullError';
import { createDraft, type DraftContext, type DraftTarget } from './createDrafts';
import { resolveImportDate } from './resolveImportDate';
import { deleteTemporaryFile } from './temporaryFiles';

export const MAX_IMPORT_COUNT = 30;
export const MAX_IMPORT_MEGAPIXELS = 110;

export type ImportFailureReason = 'unreadable' | 'tooLarge' | 'storageFull' | 'unknown';

export interface ImportFailure {
  /** The photo's index in the selection. */
  index: number;
  fileName: string | null;
  reason: ImportFailureReason;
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
