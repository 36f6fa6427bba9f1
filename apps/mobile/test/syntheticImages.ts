import sharp from 'sharp';

import {
  IDENTITY_TRANSFORM,
  invertTransform,
  transformPoint,
  type SimilarityTransform,
} from '../src/domain/photoAlignment/similarityTransform';
import type { RgbaImage } from '../src/domain/photoPixels/rgbaImage';

interface PatternOptions {
  seed?: number;
  transform?: SimilarityTransform;
  width?: number;
  height?: number;
}

const CELL_SIZE = 0.055;
const BACKGROUND_LEVEL = 130;

/** A repeatable value from 0 to 1. */
function hashCell(seed: number, column: number, row: number): number {
  return Math.abs(Math.sin(seed * 7.13 + column * 127.1 + row * 311.7) * 43_758.5453) % 1;
}

/** Draws an oval of random, sharp-edged cells on a plain background, moved by `transform`. */
export function drawPattern(options: PatternOptions = {}): RgbaImage {
  const { seed = 1, transform = IDENTITY_TRANSFORM, width = 256, height = 192 } = options;
  const inverse = invertTransform(transform);
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const { x, y } = transformPoint(inverse, {
      x: ((index % width) + 0.5 - width / 2) / width,
      y: (Math.floor(index / width) + 0.5 - height / 2) / width,
    });
    const isInOval = (x / 0.44) ** 2 + (y / 0.32) ** 2 < 1;
    const level = isInOval
      ? 50 + 160 * hashCell(seed, Math.floor(x / CELL_SIZE), Math.floor(y / CELL_SIZE))
      : BACKGROUND_LEVEL;
    data.fill(level, index * 4, index * 4 + 4);
  }
  return { width, height, data };
}

/** `channel` is 0 for red, 1 for green and 2 for blue. Results are limited to 255. */
export function mapColors(
  image: RgbaImage,
  mapValue: (value: number, channel: number, pixelIndex: number) => number,
): RgbaImage {
  const data = image.data.map((value, index) =>
    Math.min(255, mapValue(value, index % 4, Math.floor(index / 4))),
  );
  return { ...image, data };
}

export async function blurImage(image: RgbaImage, sigma: number): Promise<RgbaImage> {
  const raw = { width: image.width, height: image.height, channels: 4 } as const;
  const source = sharp(image.data, { raw }).removeAlpha();
  const blurred = sharp(await source.png().toBuffer()).blur(sigma);
  return { ...image, data: await blurred.ensureAlpha().raw().toBuffer() };
}
