import type { RgbaImage } from '../photoPixels/rgbaImage';
import { transformPoint, type Point, type SimilarityTransform } from './similarityTransform';

const GRID_SIZE = 16;

/** The central part of the first image that is sampled. */
const SAMPLED_FRACTION = 0.6;

/** As natural logarithms of ratios: about 16% in brightness, or 13% between two channels. */
const MAX_BRIGHTNESS_DIFFERENCE = 0.15;
const MAX_COLOR_DIFFERENCE = 0.12;

/** Keeps the ratio of two nearly black pixels from being noise. */
const BLACK_LEVEL = 10;

function getPixel({ width, height, data }: RgbaImage, point: Point): Uint8Array | null {
  const x = Math.floor(point.x * width + width / 2);
  const y = Math.floor(point.y * width + height / 2);
  if (x < 0 || y < 0 || x >= width || y >= height) return null;
  const offset = (y * width + x) * 4;
  return data.subarray(offset, offset + 3);
}

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/**
 * Compares the colors of corresponding points. Light changes them all, so the median follows it;
 * a red gum or a stain changes a few, and the median ignores it.
 */
export function detectLightingDifference(
  first: RgbaImage,
  second: RgbaImage,
  transform: SimilarityTransform,
): boolean {
  const offsets = Array.from(
    { length: GRID_SIZE },
    (_, index) => ((index + 0.5) / GRID_SIZE - 0.5) * SAMPLED_FRACTION,
  );
  const pixelPairs = offsets.flatMap((x) =>
    offsets.flatMap((y) => {
      const point = { x, y: (y * first.height) / first.width };
      const firstPixel = getPixel(first, point);
      const secondPixel = getPixel(second, transformPoint(transform, point));
      return firstPixel && secondPixel ? [{ firstPixel, secondPixel }] : [];
    }),
  );
  const channelGains = [0, 1, 2].map((channel) =>
    getMedian(
      pixelPairs.map(({ firstPixel, secondPixel }) =>
        Math.log(
          ((secondPixel[channel] ?? 0) + BLACK_LEVEL) / ((firstPixel[channel] ?? 0) + BLACK_LEVEL),
        ),
      ),
    ),
  );

  const colorDifference = Math.max(...channelGains) - Math.min(...channelGains);
  const brightnessDifference = Math.abs(getMedian(channelGains));
  return brightnessDifference > MAX_BRIGHTNESS_DIFFERENCE || colorDifference > MAX_COLOR_DIFFERENCE;
}
