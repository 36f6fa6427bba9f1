import type { YieldPoint } from '../operations/createYieldPoint';
import { cropPlane, type Plane } from '../photoPixels/plane';
import { correlatePlanes, warpPlane } from './correlation';
import { sampleDetail, type LevelOptions, type Pyramid } from './pyramid';
import type { SimilarityTransform } from './similarityTransform';

/** All mouths share the coarse shapes that the search follows. Only fine detail tells them apart. */
const DETAIL_LEVEL: LevelOptions = { resolution: 160, innerBoxSize: 1, outerBoxSize: 5 };

const PATCH_SIZE = 32;

/** In pixels. A change of camera angle moves each tooth by a slightly different amount. */
const MAX_PATCH_SHIFT = 1;

/** Lips, cheeks and fingers differ between photos, so only the best patches count. */
const COUNTED_PATCH_FRACTION = 1 / 3;

/** The start of each patch along an axis of `length`, with the remainder split between both ends. */
function listPatchStarts(length: number): number[] {
  const firstStart = Math.floor((length % PATCH_SIZE) / 2);
  const patchCount = Math.floor(length / PATCH_SIZE);
  return Array.from({ length: patchCount }, (_, index) => firstStart + index * PATCH_SIZE);
}

/** The highest normalized correlation of `patch` within `MAX_PATCH_SHIFT` of its position. */
function matchPatch(patch: Plane, paddedPlane: Plane, left: number, top: number): number {
  let bestCorrelation = 0;
  for (let y = top; y <= top + 2 * MAX_PATCH_SHIFT; y++) {
    for (let x = left; x <= left + 2 * MAX_PATCH_SHIFT; x++) {
      bestCorrelation = Math.max(bestCorrelation, correlatePlanes(patch, paddedPlane, x, y));
    }
  }
  const patchNorm = correlatePlanes(patch, patch);
  return patchNorm > 0 ? bestCorrelation / patchNorm : 0;
}

/** How well the fine detail matches under `transform` (in region coordinates), from 0 to 1. */
export async function calculateMatchScore(
  firstPyramid: Pyramid,
  secondPyramid: Pyramid,
  transform: SimilarityTransform,
  yieldPoint: YieldPoint,
): Promise<number> {
  await yieldPoint();
  const first = sampleDetail(firstPyramid, DETAIL_LEVEL);
  await yieldPoint();
  const second = sampleDetail(secondPyramid, DETAIL_LEVEL);
  await yieldPoint();
  const paddedSecond = warpPlane(second, transform, DETAIL_LEVEL.resolution, {
    width: first.width + 2 * MAX_PATCH_SHIFT,
    height: first.height + 2 * MAX_PATCH_SHIFT,
  });

  const correlations: number[] = [];
  for (const top of listPatchStarts(first.height)) {
    for (const left of listPatchStarts(first.width)) {
      await yieldPoint();
      const patch = cropPlane(first, left, top, PATCH_SIZE);
      correlations.push(matchPatch(patch, paddedSecond, left, top));
    }
  }

  const countedPatchCount = Math.ceil(correlations.length * COUNTED_PATCH_FRACTION);
  const bestCorrelations = correlations.sort((a, b) => b - a).slice(0, countedPatchCount);
  return bestCorrelations.reduce((mean, value) => mean + value / countedPatchCount, 0);
}
