import { extractGrayPlane, type Plane } from '../photoPixels/plane';
import type { RgbaImage } from '../photoPixels/rgbaImage';

export type PhotoQualityProblem = 'blurry' | 'tooDark' | 'tooBright';

/** Midway between usable photos (0.07 or more) and blurred ones (0.03 or less). */
const MIN_SHARPNESS = 0.05;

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

/** Variance of the Laplacian over variance of the image, which does not depend on exposure. */
function calculateSharpness({ width, height, values }: Plane): number {
  let sum = 0;
  let squareSum = 0;
  let laplacianSquareSum = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const value = values[index] ?? 0;
      const horizontalSum = (values[index - 1] ?? 0) + (values[index + 1] ?? 0);
      const verticalSum = (values[index - width] ?? 0) + (values[index + width] ?? 0);
      const laplacian = horizontalSum + verticalSum - 4 * value;
      sum += value;
      squareSum += value * value;
      laplacianSquareSum += laplacian * laplacian;
    }
  }
  const squaredDeviationSum = squareSum - (sum * sum) / ((width - 2) * (height - 2));
  return squaredDeviationSum > 1 ? laplacianSquareSum / squaredDeviationSum : 0;
}

/** Expects an image of `ANALYSIS_LONG_EDGE`. Exposure comes first, since bad light causes blur. */
export function findQualityProblem(image: RgbaImage): PhotoQualityProblem | null {
  const grayPlane = extractGrayPlane(image);
  if (calculateFractionAtLeast(grayPlane, LIT_GRAY_LEVEL) < MIN_LIT_FRACTION) return 'tooDark';
  if (calculateFractionAtLeast(grayPlane, CLIPPED_GRAY_LEVEL) > MAX_CLIPPED_FRACTION) {
    return 'tooBright';
  }
  return calculateSharpness(grayPlane) < MIN_SHARPNESS ? 'blurry' : null;
}
