import { eq } from 'drizzle-orm';

import { photoDrafts } from '../../database/schema/photos';
import type { ImageFile } from '../../services/imageProcessor';
import { toLocalDate } from '../dates/localDate';
import type { DomainContext } from '../domainContext';
import { getCaptureRect } from './cropRect';
import { getDraft } from './draftRepository';
import type { PhotoDraft, PhotoSubject } from './photo';
import { writePhotoFiles, type ImageEdit, type PhotoFileContext } from './photoFiles';
import { deleteTemporaryFile } from './temporaryFiles';

export type DraftContext = PhotoFileContext & Pick<DomainContext, 'cacheFiles'>;

/** The window that owns a new draft, and what the photo is of. */
export type DraftTarget = Pick<PhotoDraft, 'windowId'> & PhotoSubject;

export function createDraft(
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
