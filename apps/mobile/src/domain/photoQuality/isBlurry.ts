import type { Plane } from '../photoPixels/plane';

/** Midway between usable close-ups (0.07 or more) and blurred ones (0.03 or less). */
const MIN_LAPLACIAN_TO_VARIANCE = 0.05;

/** Midway between usable photos (1.4 or more) and blurred ones (0.7 or less). */
const MIN_LAPLACIAN_TO_GRADIENT = 1;

/**
 * Expects a gray plane of `ANALYSIS_LONG_EDGE`. Neither ratio depends on exposure. The first finds
 * heavy blur; the second also finds blur when the mouth is small in the frame.
 */
export function isBlurry({ width, height, values }: Plane): boolean {
  let sum = 0;
  let squareSum = 0;
  let gradientSquareSum = 0;
  let laplacianSquareSum = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const value = values[index] ?? 0;
      const left = (values[index - 1] ?? 0) - value;
      const right = (values[index + 1] ?? 0) - value;
      const above = (values[index - width] ?? 0) - value;
      const below = (values[index + width] ?? 0) - value;
      const laplacian = left + right + above + below;
      sum += value;
      squareSum += value * value;
      gradientSquareSum += right * right + below * below;
      laplacianSquareSum += laplacian * laplacian;
    }
  }
  const squaredDeviationSum = squareSum - (sum * sum) / ((width - 2) * (height - 2));
  return (
    laplacianSquareSum < MIN_LAPLACIAN_TO_VARIANCE * squaredDeviationSum ||
    laplacianSquareSum <= MIN_LAPLACIAN_TO_GRADIENT * gradientSquareSum
  );
}
