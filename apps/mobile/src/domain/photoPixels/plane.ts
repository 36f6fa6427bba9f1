import type { RgbaImage } from './rgbaImage';

/** One channel of an image, row by row. */
export interface Plane {
  width: number;
  height: number;
  values: Float32Array;
}

export function createPlane(width: number, height: number): Plane {
  return { width, height, values: new Float32Array(width * height) };
}

/** Copies the square of `size` pixels whose corner is at `left` and `top`. */
export function cropPlane(source: Plane, left: number, top: number, size: number): Plane {
  const plane = createPlane(size, size);
  for (let row = 0; row < size; row++) {
    const start = (top + row) * source.width + left;
    plane.values.set(source.values.subarray(start, start + size), row * size);
  }
  return plane;
}

/** Green has the most contrast between white teeth and red gums. */
export function extractGreenPlane({ width, height, data }: RgbaImage): Plane {
  const plane = createPlane(width, height);
  const { values } = plane;
  for (let index = 0; index < width * height; index++) {
    values[index] = data[index * 4 + 1] ?? 0;
  }
  return plane;
}

/** Converts with the ITU-R BT.601 luma weights. */
export function extractGrayPlane({ width, height, data }: RgbaImage): Plane {
  const plane = createPlane(width, height);
  const { values } = plane;
  for (let index = 0; index < width * height; index++) {
    const red = data[index * 4] ?? 0;
    const green = data[index * 4 + 1] ?? 0;
    const blue = data[index * 4 + 2] ?? 0;
    values[index] = (299 * red + 587 * green + 114 * blue) / 1000;
  }
  return plane;
}
