import { eq } from 'drizzle-orm';

import type { Transaction } from '../../database/appDatabase';
import { photoDrafts, photoEntries } from '../../database/schema/photos';
import { toPixelRect } from './cropRect';
import { listDrafts } from './draftRepository';
import type { PhotoDraft, PhotoFiles } from './photo';
import { normalizeNote } from './photoDetails';
import { writePhotoFiles, type PhotoFileContext } from './photoFiles';

function moveDraftToJournal(
  transaction: Transaction,
  { id, takenAt, localDate, photoView, note, createdAt, updatedAt }: PhotoDraft,
  { localUri, thumbnailUri, width, height }: PhotoFiles,
): void {
  const details = { takenAt, localDate, photoView, note: normalizeNote(note) };
  const files = { localUri, thumbnailUri, width, height };
  transaction.delete(photoDrafts).where(eq(photoDrafts.id, id)).run();
  transaction
    .insert(photoEntries)
    .values({ id, ...details, ...files, createdAt, updatedAt })
    .run();
}

/** An uncropped draft keeps its files, so saving it needs no room for another image. */
async function saveDraft(context: PhotoFileContext, draft: PhotoDraft): Promise<void> {
  if (!draft.crop) {
    context.database.write((transaction) => moveDraftToJournal(transaction, draft, draft));
    return;
  }
  const sourceUri = context.documentFiles.getUri(draft.localUri);
  const crop = toPixelRect(draft.crop, draft);
  await writePhotoFiles(context, sourceUri, { crop }, (transaction, croppedFiles) => {
    moveDraftToJournal(transaction, draft, croppedFiles);
    return [draft];
  });
}

/** Saves a window's drafts in order. After a failure, the unsaved ones are still drafts. */
export async function saveDrafts(context: PhotoFileContext, windowId: string): Promise<void> {
  for (const draft of listDrafts(context.database, windowId)) await saveDraft(context, draft);
}
