// Android can destroy the activity while the library picker is open. The subject is stored
// meanwhile, so that the recovered photos still get their view or lesion.
import * as z from 'zod/mini';

import { PHOTO_VIEWS } from '../../database/schema/photos';
import type { PhotoLibrary } from '../../services/photoLibrary';
import type { DomainContext } from '../domainContext';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { MAX_IMPORT_COUNT } from './importPhotos';
import type { PhotoSubject } from './photo';

type SelectionContext = Pick<DomainContext, 'keyValueStore' | 'photoLibrary'>;

const subjectSchema = z.object({
  photoView: z.enum(PHOTO_VIEWS),
  lesionId: z.optional(z.string()),
});

function getStoredSubject({ keyValueStore }: SelectionContext): StoredValue<PhotoSubject> {
  return createStoredValue<PhotoSubject>(keyValueStore, 'librarySubject', subjectSchema);
}

export async function pickLibraryPhotos(
  context: SelectionContext,
  subject: PhotoSubject,
): ReturnType<PhotoLibrary['pickPhotos']> {
  const storedSubject = getStoredSubject(context);
  storedSubject.write(subject);
  try {
    return await context.photoLibrary.pickPhotos(MAX_IMPORT_COUNT);
  } finally {
    storedSubject.remove();
  }
}

/** The subject of the picker that was open when the process was killed. */
export function getInterruptedSubject(context: SelectionContext): PhotoSubject {
  return getStoredSubject(context).read() ?? { photoView: 'front' };
}
