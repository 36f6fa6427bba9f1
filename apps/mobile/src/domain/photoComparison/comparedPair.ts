import type { DatabaseReader } from '../../database/appDatabase';
import type { AlignmentPair } from '../photoAlignment/alignmentRepository';
import type { PhotoEntry } from '../photos/photo';
import { comparePhotoOrder, getPhoto } from '../photos/photoRepository';
import type { PhotoFilter } from '../photos/photoViews';

export interface ComparedPair extends AlignmentPair {
  older: PhotoEntry;
  newer: PhotoEntry;
}

/** Orders the two photos by date. Returns null once either of them has been deleted. */
export function getComparedPair(
  database: DatabaseReader,
  photoIds: readonly string[],
  isScaleFixed: boolean,
): ComparedPair | null {
  const [older, newer] = photoIds
    .flatMap((photoId) => getPhoto(database, photoId) ?? [])
    .sort(comparePhotoOrder);
  return older && newer ? { older, newer, isScaleFixed } : null;
}

export function getPairFilter({ older, newer }: ComparedPair): PhotoFilter {
  return older.photoView === newer.photoView ? newer.photoView : 'all';
}

/** Width over height of the frame that shows each of `photos` uncropped at the same width. */
export function getFrameAspectRatio(photos: readonly PhotoEntry[]): number {
  return Math.min(...photos.map(({ width, height }) => width / height));
}
