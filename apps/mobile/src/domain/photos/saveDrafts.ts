import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../../database/appDatabase';
import { photoDrafts, photoEntries } from '../../database/schema/photos';
import { AbortError } from '../operations/abortError';
import { normalizeNote } from '../text/note';
import { toPixelRect } from './cropRect';
import { listDrafts } from './draftRepository';
import type { PhotoDraft, PhotoFiles } from './photo';
import { writePhotoFiles, type PhotoFileContext } from './photoFiles';

/** Aborts if the user discarded or retook `draft` while an image was being cropped. */
function moveDraftToJournal(
  transaction: Transaction,
  draft: PhotoDraft,
  { localUri, thumbnailUri, width, height }: PhotoFiles,
): void {
  const [current] = transaction
    .delete(photoDrafts)
    .where(and(eq(photoDrafts.id, draft.id), eq(photoDrafts.localUri, draft.localUri)))
    .returning()
    .all();
  if (!current) throw new AbortError();

  const { id, takenAt, localDate, photoView, lesionId, note, createdAt, updatedAt } = current;
  const details = { takenAt, localDate, photoView, lesionId, note: normalizeNote(note) };
  const files = { localUri, thumbnailUri, width, height };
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
