import type { DatabaseReader } from '../../database/appDatabase';
import type { PhotoEntry, PhotoView } from './photo';
import {
  comparePhotoOrder,
  getLatestPhoto,
  getPhoto,
  getPreviousPhoto,
  listPhotos,
  listViewsInUse,
} from './photoRepository';
import type { PhotoFilter } from './photoViews';

export type PairSide = 'older' | 'newer';

export interface PhotoPair {
  /** Null while the filter has only one photo. */
  older: PhotoEntry | null;
  newer: PhotoEntry;
}

export interface PairOverview {
  viewsInUse: PhotoView[];
  filter: PhotoFilter;
  pair: PhotoPair;
  /** The most recent photos of the filter together with the pair, oldest first. */
  chipPhotos: PhotoEntry[];
  /** Whether the filter has more photos than the most recent ones. */
  hasEarlierPhotos: boolean;
}

const RECENT_PHOTO_COUNT = 12;

function getDefaultFilter(database: DatabaseReader): PhotoFilter {
  const latest = getLatestPhoto(database);
  return latest && getPreviousPhoto(database, latest) ? latest.photoView : 'all';
}

/** Returns null unless both photos still exist under `filter`. */
function getChosenPair(
  database: DatabaseReader,
  filter: PhotoFilter,
  photoIds: readonly string[],
): PhotoPair | null {
  const [older, newer] = photoIds
    .flatMap((photoId) => getPhoto(database, photoId) ?? [])
    .filter((photo) => filter === 'all' || photo.photoView === filter)
    .sort(comparePhotoOrder);
  return older && newer ? { older, newer } : null;
}

/**
 * What You shows, or null for an empty journal. A chosen filter or pair that a deletion or an edit
 * has invalidated falls back to the default.
 */
export function getPairOverview(
  database: DatabaseReader,
  chosenFilter: PhotoFilter | null,
  chosenPhotoIds: readonly string[],
): PairOverview | null {
  const viewsInUse = listViewsInUse(database);
  const validFilter = ['all' as const, ...viewsInUse].find((filter) => filter === chosenFilter);
  const filter = validFilter ?? getDefaultFilter(database);

  const photos = listPhotos(database, filter, RECENT_PHOTO_COUNT + 1);
  const [latest, previous = null] = photos;
  if (!latest) return null;

  const pair = getChosenPair(database, filter, chosenPhotoIds) ?? {
    older: previous,
    newer: latest,
  };
  const candidates = [...photos.slice(0, RECENT_PHOTO_COUNT), pair.older ?? latest, pair.newer];
  const uniquePhotos = new Map(candidates.map((photo) => [photo.id, photo]));
  return {
    viewsInUse,
    filter,
    pair,
    chipPhotos: [...uniquePhotos.values()].sort(comparePhotoOrder),
    hasEarlierPhotos: photos.length > RECENT_PHOTO_COUNT,
  };
}

/**
 * Puts `photo` in place of the one on `side`. The older photo stays on the left, so the returned
 * `side` is where `photo` ends up. A photo that is already in the pair changes only the side.
 */
export function replacePairPhoto(
  { older, newer }: PhotoPair,
  side: PairSide,
  photo: PhotoEntry,
): { photoIds: string[]; side: PairSide } {
  if (!older) return { photoIds: [], side };
  const [replaced, opposite] = side === 'older' ? [older, newer] : [newer, older];
  const kept = photo.id === opposite.id ? replaced : opposite;
  return {
    photoIds: [photo.id, kept.id],
    side: comparePhotoOrder(photo, kept) < 0 ? 'older' : 'newer',
  };
}
