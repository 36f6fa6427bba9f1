import { and, eq } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { getNextUpdatedAt } from '../../database/columns';
import { photoAlignments } from '../../database/schema/photoAlignments';
import type { DomainContext } from '../domainContext';
import type { PhotoEntry } from '../photos/photo';
import { MAX_UNRELATED_SCORE } from './alignImages';
import {
  IDENTITY_TRANSFORM,
  invertTransform,
  isIdentityTransform,
  type SimilarityTransform,
} from './similarityTransform';

type AlignedPhoto = Pick<PhotoEntry, 'id' | 'localUri'>;

export interface AlignmentPair {
  older: AlignedPhoto;
  newer: AlignedPhoto;
  /** Turns automatic scaling off, for photos of something whose size can change. */
  isScaleFixed: boolean;
}

export interface PairAnalysis {
  transform: SimilarityTransform;
  score: number;
  isLightingDifferent: boolean;
}

export type AlignmentStatus = 'unanalyzed' | 'automatic' | 'suggested' | 'manual' | 'asTaken';

export interface PairAlignment {
  status: AlignmentStatus;
  /** What to apply to the older photo. The identity unless `status` is automatic or manual. */
  transform: SimilarityTransform;
  analysis: PairAnalysis | null;
}

type AlignmentRow = typeof photoAlignments.$inferSelect;
type WriteContext = Pick<DomainContext, 'clock' | 'database'>;

/** Rows are ordered by file name, so that they outlast an edit that reorders the two dates. */
function isStoredInReverse({ older, newer }: AlignmentPair): boolean {
  return older.localUri > newer.localUri;
}

/** Converts between the pair's direction and the row's, either way. */
function orientTransform(pair: AlignmentPair, transform: SimilarityTransform): SimilarityTransform {
  const needsInversion = isStoredInReverse(pair) && !isIdentityTransform(transform);
  return needsInversion ? invertTransform(transform) : transform;
}

function getStoredOrder(pair: AlignmentPair): [AlignedPhoto, AlignedPhoto] {
  return isStoredInReverse(pair) ? [pair.newer, pair.older] : [pair.older, pair.newer];
}

function getRow(database: DatabaseReader, pair: AlignmentPair): AlignmentRow | undefined {
  const [first, second] = getStoredOrder(pair);
  return database
    .select()
    .from(photoAlignments)
    .where(
      and(
        eq(photoAlignments.firstLocalUri, first.localUri),
        eq(photoAlignments.secondLocalUri, second.localUri),
        eq(photoAlignments.isScaleFixed, pair.isScaleFixed),
      ),
    )
    .get();
}

function upsertRow(
  { clock, database }: WriteContext,
  pair: AlignmentPair,
  changes: Partial<AlignmentRow>,
): void {
  const [first, second] = getStoredOrder(pair);
  const currentTime = clock.getCurrentTime();
  database.write((transaction) => {
    const row = getRow(transaction, pair);
    const updatedAt = row ? getNextUpdatedAt(row.updatedAt, currentTime) : currentTime;
    transaction
      .insert(photoAlignments)
      .values({
        firstLocalUri: first.localUri,
        secondLocalUri: second.localUri,
        isScaleFixed: pair.isScaleFixed,
        firstPhotoId: first.id,
        secondPhotoId: second.id,
        createdAt: currentTime,
        updatedAt,
        ...changes,
      })
      .onConflictDoUpdate({
        target: [
          photoAlignments.firstLocalUri,
          photoAlignments.secondLocalUri,
          photoAlignments.isScaleFixed,
        ],
        set: { ...changes, updatedAt },
      })
      .run();
  });
}

export function getPairAlignment(database: DatabaseReader, pair: AlignmentPair): PairAlignment {
  const row = getRow(database, pair);
  const analysis = row?.automaticTransform
    ? {
        transform: orientTransform(pair, row.automaticTransform),
        score: row.score ?? 0,
        isLightingDifferent: row.isLightingDifferent ?? false,
      }
    : null;

  if (row?.manualTransform) {
    const transform = orientTransform(pair, row.manualTransform);
    return { status: isIdentityTransform(transform) ? 'asTaken' : 'manual', transform, analysis };
  }
  if (!analysis) return { status: 'unanalyzed', transform: IDENTITY_TRANSFORM, analysis };
  if (analysis.score > MAX_UNRELATED_SCORE) {
    return { status: 'automatic', transform: analysis.transform, analysis };
  }
  const status = analysis.score > 0 ? 'suggested' : 'asTaken';
  return { status, transform: IDENTITY_TRANSFORM, analysis };
}

export function savePairAnalysis(
  context: WriteContext,
  pair: AlignmentPair,
  { transform, score, isLightingDifferent }: PairAnalysis,
): void {
  const automaticTransform = orientTransform(pair, transform);
  upsertRow(context, pair, { automaticTransform, score, isLightingDifferent });
}

/** Saving the identity is a reset: the photos then stay as taken, whatever the analysis finds. */
export function saveManualAlignment(
  context: WriteContext,
  pair: AlignmentPair,
  transform: SimilarityTransform,
): void {
  upsertRow(context, pair, { manualTransform: orientTransform(pair, transform) });
}
