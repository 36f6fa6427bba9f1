import { photoDrafts, photoEntries } from '../../src/database/schema/photos';
import { listDrafts } from '../../src/domain/photos/draftRepository';
import { importPhotos } from '../../src/domain/photos/importPhotos';

export const draftTarget = { windowId: 'main', photoView: 'front' };

/** Picks `selection` in the fake library and imports it as drafts of the main window. */
export async function importSelection(context, selection) {
  context.photoLibrary.nextSelection = selection;
  const photos = await context.photoLibrary.pickPhotos(selection.length);
  const failures = await importPhotos(context, photos, draftTarget);
  return { failures, drafts: listDrafts(context.database, draftTarget.windowId) };
}

export function listStoredFiles({ disk }) {
  return disk.listPaths('documents/photos').sort();
}

export function listReferencedFiles({ database }) {
  return [photoEntries, photoDrafts]
    .flatMap((table) => database.select().from(table).all())
    .flatMap((row) => [`documents/${row.localUri}`, `documents/${row.thumbnailUri}`])
    .sort();
}
