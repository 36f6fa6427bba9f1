import type { DomainContext } from '../domainContext';
import type { DraftContext } from './createDrafts';
import { adoptOrphanedDrafts } from './draftRepository';
import { importPhotos, type ImportFailure } from './importPhotos';
import { getInterruptedSubject } from './librarySelection';

/** Gives `windowId` what a closed window, or an activity that Android destroyed, left unsaved. */
export async function recoverDrafts(
  context: DraftContext & Pick<DomainContext, 'keyValueStore' | 'photoLibrary' | 'windowManager'>,
  windowId: string,
): Promise<ImportFailure[]> {
  adoptOrphanedDrafts(context, windowId);
  const photos = await context.photoLibrary.takeInterruptedSelection();
  if (photos.length === 0) return [];
  return importPhotos(context, photos, { ...getInterruptedSubject(context), windowId });
}
