import type { DatabaseReader } from '../../database/appDatabase';
import { isAbortError } from '../operations/abortError';
import { getPairAlignment, type AlignmentPair } from '../photoAlignment/alignmentRepository';
import { analyzePair, type AlignmentContext } from '../photoAlignment/analyzePair';
import {
  composeTransforms,
  IDENTITY_TRANSFORM,
  type SimilarityTransform,
} from '../photoAlignment/similarityTransform';
import type { PhotoEntry, PhotoView } from '../photos/photo';
import { getPhoto, listPhotoIds } from '../photos/photoRepository';

export const MAX_FRAME_COUNT = 64;

export interface TimeLapsePhotos {
  /** Oldest first. */
  photos: PhotoEntry[];
  /** Of the whole view, which can be more than `photos` holds. */
  totalPhotoCount: number;
}

export interface TimeLapseFrame {
  photo: PhotoEntry;
  transform: SimilarityTransform;
  /** Whether the photo is lined up with the one after it. True for the last. */
  isAligned: boolean;
}

/**
 * Keeps the first, the last and evenly spaced items. The stride is a power of two counted from the
 * start, so that a new photo rarely changes the earlier pairs, whose alignments are cached.
 */
export function sampleFrames<Item>(items: readonly Item[]): Item[] {
  const lastIndex = items.length - 1;
  let stride = 1;
  while (Math.ceil(lastIndex / stride) + 1 > MAX_FRAME_COUNT) stride *= 2;
  return items.filter((_, index) => index % stride === 0 || index === lastIndex);
}

export function getTimeLapsePhotos(
  database: DatabaseReader,
  photoView: PhotoView,
): TimeLapsePhotos {
  const photoIds = listPhotoIds(database, photoView);
  const photos = sampleFrames(photoIds).flatMap((photoId) => getPhoto(database, photoId) ?? []);
  return { photos, totalPhotoCount: photoIds.length };
}

function listAdjacentPairs(photos: readonly PhotoEntry[]): AlignmentPair[] {
  return photos.flatMap((older, index) => {
    const newer = photos[index + 1];
    return newer ? [{ older, newer, isScaleFixed: false }] : [];
  });
}

/** Analyzes the adjacent pairs that are not cached, until `signal` aborts. Progress is 0 to 1. */
export async function analyzeTimeLapse(
  context: AlignmentContext,
  photos: readonly PhotoEntry[],
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<void> {
  const pendingPairs = listAdjacentPairs(photos).filter(
    (pair) => getPairAlignment(context.database, pair).status === 'unanalyzed',
  );
  for (const [index, pair] of pendingPairs.entries()) {
    try {
      await analyzePair(context, pair, signal);
    } catch (error) {
      // A pair with an unreadable file plays as taken, and its frame says so.
      if (isAbortError(error)) return;
    }
    onProgress((index + 1) / pendingPairs.length);
  }
}

/**
 * Chains the alignments of adjacent photos back from the newest. Neighbors resemble each other most,
 * and adjustments made in Compare carry over. A pair that is not lined up starts a new chain.
 */
export function listTimeLapseFrames(
  database: DatabaseReader,
  photos: readonly PhotoEntry[],
): TimeLapseFrame[] {
  const alignments = listAdjacentPairs(photos).map((pair) => getPairAlignment(database, pair));
  return photos.reduceRight<TimeLapseFrame[]>((laterFrames, photo, index) => {
    const [nextFrame] = laterFrames;
    const alignment = alignments[index];
    if (!nextFrame || !alignment)
      return [{ photo, transform: IDENTITY_TRANSFORM, isAligned: true }];

    const isAligned = alignment.status === 'automatic' || alignment.status === 'manual';
    const transform = isAligned
      ? composeTransforms(alignment.transform, nextFrame.transform)
      : IDENTITY_TRANSFORM;
    return [{ photo, transform, isAligned }, ...laterFrames];
  }, []);
}
