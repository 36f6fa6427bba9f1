import { createYieldPoint } from '../operations/createYieldPoint';
import { extractGrayPlane } from '../photoPixels/plane';
import type { RgbaImage } from '../photoPixels/rgbaImage';
import { isBlurry } from '../photoQuality/isBlurry';
import { calculateMatchScore } from './calculateMatchScore';
import { createLevel, createPyramid, type LevelOptions } from './pyramid';
import { refineTransforms, searchGrid, type SearchInput } from './searchTransforms';
import {
  composeTransforms,
  IDENTITY_TRANSFORM,
  invertTransform,
  type SimilarityTransform,
} from './similarityTransform';

export interface ImageAlignment {
  /** Moves the first image onto the second. */
  transform: SimilarityTransform;
  /** From 0 to 1. */
  score: number;
}

interface AlignmentOptions {
  /** Keeps the scale at 1, so that a spot that grew is not shrunk to match. */
  isScaleFixed?: boolean;
  signal?: AbortSignal;
}

/** Photos of different mouths can score this much, so only a higher score proves a match. */
export const MAX_UNRELATED_SCORE = 0.36;

// For a 4:3 region these levels are about 24, 48 and 96 pixels wide.
const COARSE_LEVEL: LevelOptions = { resolution: 20, innerBoxSize: 1.3, outerBoxSize: 5 };
const MEDIUM_LEVEL: LevelOptions = { resolution: 40, innerBoxSize: 1.2, outerBoxSize: 7 };
const FINE_LEVEL: LevelOptions = { resolution: 80, innerBoxSize: 1, outerBoxSize: 9 };

const GRID_SCALES = [0.6, 0.7, 0.84, 1, 1.19, 1.42, 1.7];

/** Teeth repeat, so the best coarse match can be one tooth off. Several candidates are followed. */
const GRID_CANDIDATE_COUNT = 16;
const COARSE_CANDIDATE_COUNT = 5;

/** Finds the shift, rotation and scale between two images of about `ANALYSIS_LONG_EDGE`. */
export async function alignImages(
  firstImage: RgbaImage,
  secondImage: RgbaImage,
  { isScaleFixed = false, signal = new AbortController().signal }: AlignmentOptions = {},
): Promise<ImageAlignment> {
  const yieldPoint = createYieldPoint(signal);
  const firstPyramid = createPyramid(firstImage);
  await yieldPoint();
  const secondPyramid = createPyramid(secondImage);

  async function createSearchInput(options: LevelOptions): Promise<SearchInput> {
    await yieldPoint();
    const first = createLevel(firstPyramid, options);
    await yieldPoint();
    return { first, second: createLevel(secondPyramid, options), yieldPoint };
  }

  const scales = isScaleFixed
    ? [firstPyramid.regionToPhoto.scale / secondPyramid.regionToPhoto.scale]
    : GRID_SCALES;
  const parameters: (keyof SimilarityTransform)[] = isScaleFixed
    ? ['x', 'y', 'rotation']
    : ['x', 'y', 'rotation', 'scale'];

  const coarse = await createSearchInput(COARSE_LEVEL);
  let candidates = await searchGrid(coarse, scales, GRID_CANDIDATE_COUNT);
  candidates = await refineTransforms(coarse, candidates, parameters, COARSE_CANDIDATE_COUNT);
  const medium = await createSearchInput(MEDIUM_LEVEL);
  candidates = await refineTransforms(medium, candidates, parameters, 1);
  const fine = await createSearchInput(FINE_LEVEL);
  const [best = IDENTITY_TRANSFORM] = await refineTransforms(fine, candidates, parameters, 1);

  const score = await calculateMatchScore(firstPyramid, secondPyramid, best, yieldPoint);
  if (score === 0) return { transform: IDENTITY_TRANSFORM, score };
  const toSecondRegion = composeTransforms(invertTransform(firstPyramid.regionToPhoto), best);
  const transform = composeTransforms(toSecondRegion, secondPyramid.regionToPhoto);

  // Two blurry photos lack the fine detail that tells mouths apart, so their score proves nothing.
  await yieldPoint();
  const areBothBlurry = [firstImage, secondImage].every((image) =>
    isBlurry(extractGrayPlane(image)),
  );
  return { transform, score: areBothBlurry ? Math.min(score, MAX_UNRELATED_SCORE) : score };
}
