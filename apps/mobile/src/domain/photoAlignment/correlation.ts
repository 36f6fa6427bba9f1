import { createPlane, type Plane } from '../photoPixels/plane';
import type { SimilarityTransform } from './similarityTransform';

/**
 * Returns what `source` shows at the transformed position of each pixel of a plane of `size`,
 * interpolated bilinearly, and 0 outside `source`. Both planes have `resolution` pixels per unit.
 */
export function warpPlane(
  source: Plane,
  transform: SimilarityTransform,
  resolution: number,
  { width, height }: Pick<Plane, 'width' | 'height'>,
): Plane {
  const plane = createPlane(width, height);
  const { values } = plane;
  const { values: sourceValues, width: stride } = source;
  const [maxX, maxY] = [source.width - 1, source.height - 1];
  const cosine = transform.scale * Math.cos(transform.rotation);
  const sine = transform.scale * Math.sin(transform.rotation);
  const firstX = -(width - 1) / 2;

  for (let row = 0; row < height; row++) {
    const y = row - (height - 1) / 2;
    let sourceX = cosine * firstX - sine * y + transform.x * resolution + maxX / 2;
    let sourceY = sine * firstX + cosine * y + transform.y * resolution + maxY / 2;
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index++, sourceX += cosine, sourceY += sine) {
      if (sourceX < 0 || sourceY < 0 || sourceX >= maxX || sourceY >= maxY) continue;
      // `| 0` truncates like Math.floor here, without a function call per pixel.
      const left = sourceX | 0;
      const top = sourceY | 0;
      const fractionX = sourceX - left;
      const offset = top * stride + left;
      const topLeft = sourceValues[offset] ?? 0;
      const bottomLeft = sourceValues[offset + stride] ?? 0;
      const upper = topLeft + fractionX * ((sourceValues[offset + 1] ?? 0) - topLeft);
      const lower =
        bottomLeft + fractionX * ((sourceValues[offset + stride + 1] ?? 0) - bottomLeft);
      values[index] = upper + (sourceY - top) * (lower - upper);
    }
  }
  return plane;
}

/**
 * Correlates `template` with the part of `plane` whose corner is at `left` and `top`. The result
 * is not divided by the norm of `template`, which is the same for all candidates of a level.
 */
export function correlatePlanes(template: Plane, plane: Plane, left = 0, top = 0): number {
  const { width, height, values: templateValues } = template;
  const { values } = plane;
  let productSum = 0;
  let squareSum = 0;
  for (let row = 0; row < height; row++) {
    const offset = (top + row) * plane.width + left - row * width;
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index++) {
      const value = values[offset + index] ?? 0;
      productSum += value * (templateValues[index] ?? 0);
      squareSum += value * value;
    }
  }
  return squareSum > 0 ? productSum / Math.sqrt(squareSum) : 0;
}
