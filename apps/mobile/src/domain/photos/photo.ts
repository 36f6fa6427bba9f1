import type { photoDrafts, photoEntries } from '../../database/schema/photos';

export type PhotoEntry = typeof photoEntries.$inferSelect;
export type PhotoDraft = typeof photoDrafts.$inferSelect;
export type PhotoView = PhotoEntry['photoView'];

/** What a new photo is of. */
export interface PhotoSubject {
  photoView: PhotoView;
  lesionId?: string;
}

/** The stored files of a photo or a draft, and the size of the full image. */
export type PhotoFiles = Pick<PhotoEntry, 'localUri' | 'thumbnailUri' | 'width' | 'height'>;

/** The fields that the user can edit, in a draft or a saved photo. */
export type PhotoDetails = Pick<PhotoEntry, 'photoView' | 'localDate' | 'note'>;

export const PHOTO_DIRECTORY = 'photos';
