import { extractGrayPlane, type Plane } from '../photoPixels/plane';
import type { RgbaImage } from '../photoPixels/rgbaImage';
import { isBlurry } from './isBlurry';

export type PhotoQualityProblem = 'blurry' | 'tooDark' | 'tooBright';

/** Exposure is judged by the highlights, so that dark skin or a dark room does not count. */
const LIT_GRAY_LEVEL = 110;
const MIN_LIT_FRACTION = 0.02;

const CLIPPED_GRAY_LEVEL = 245;
const MAX_CLIPPED_FRACTION = 0.2;

function calculateFractionAtLeast({ values }: Plane, grayLevel: number): number {
  let pixelCount = 0;
  for (let index = 0; index < values.length; index++) {
    if ((values[index] ?? 0) >= grayLevel) pixelCount++;
  }
  return pixelCount / values.length;
}

/** Expects an image of `ANALYSIS_LONG_EDGE`. Exposure comes first, since bad light causes blur. */
export function findQualityProblem(image: RgbaImage): PhotoQualityProblem | null {
  const grayPlane = extractGrayPlane(image);
  if (calculateFractionAtLeast(grayPlane, LIT_GRAY_LEVEL) < MIN_LIT_FRACTION) return 'tooDark';
  if (calculateFractionAtLeast(grayPlane, CLIPPED_GRAY_LEVEL) > MAX_CLIPPED_FRACTION) {
    return 'tooBright';
  }
  return isBlurry(grayPlane) ? 'blurry' : null;
}
