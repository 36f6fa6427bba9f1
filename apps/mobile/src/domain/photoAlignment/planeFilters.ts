import { createPlane, type Plane } from '../photoPixels/plane';

/** In pixels. `step` source pixels become one output pixel. */
export interface SamplingGrid {
  left: number;
  top: number;
  step: number;
  width: number;
  height: number;
}

/** Holds, for each pixel corner, the sum of all values above and to the left of it. */
export interface SummedAreaTable {
  width: number;
  height: number;
  sums: Float64Array;
}

export function createSummedAreaTable({ width, height, values }: Plane): SummedAreaTable {
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    let rowSum = 0;
    for (let x = 0; x < width; x++) {
      rowSum += values[y * width + x] ?? 0;
      sums[(y + 1) * stride + x + 1] = rowSum + (sums[y * stride + x + 1] ?? 0);
    }
  }
  return { width, height, sums };
}

/** Returns the first and last pixel edge of each box along one axis, kept inside the image. */
function listBoxEdges(
  start: number,
  step: number,
  count: number,
  boxSize: number,
  limit: number,
): { starts: Int32Array; ends: Int32Array } {
  const size = Math.max(1, Math.round(boxSize));
  const starts = new Int32Array(count);
  const ends = new Int32Array(count);
  for (let index = 0; index < count; index++) {
    const boxStart = Math.round(start + (index + 0.5) * step - size / 2);
    starts[index] = Math.min(Math.max(boxStart, 0), limit - 1);
    ends[index] = Math.min(Math.max(boxStart + size, 1), limit);
  }
  return { starts, ends };
}

/** Returns the mean of a box of `boxSize` source pixels around each position of `grid`. */
function sampleBoxMeans(table: SummedAreaTable, grid: SamplingGrid, boxSize: number): Plane {
  const { sums } = table;
  const { width, height } = grid;
  const columns = listBoxEdges(grid.left, grid.step, width, boxSize, table.width);
  const rows = listBoxEdges(grid.top, grid.step, height, boxSize, table.height);
  const plane = createPlane(width, height);
  for (let y = 0; y < height; y++) {
    const top = rows.starts[y] ?? 0;
    const bottom = rows.ends[y] ?? 0;
    const topOffset = top * (table.width + 1);
    const bottomOffset = bottom * (table.width + 1);
    for (let x = 0; x < width; x++) {
      const left = columns.starts[x] ?? 0;
      const right = columns.ends[x] ?? 0;
      const bottomSum = (sums[bottomOffset + right] ?? 0) - (sums[bottomOffset + left] ?? 0);
      const topSum = (sums[topOffset + right] ?? 0) - (sums[topOffset + left] ?? 0);
      plane.values[y * width + x] = (bottomSum - topSum) / ((right - left) * (bottom - top));
    }
  }
  return plane;
}

/** Keeps the detail between two box sizes, in source pixels, and so removes noise and shading. */
export function sampleBandPass(
  table: SummedAreaTable,
  grid: SamplingGrid,
  innerBoxSize: number,
  outerBoxSize: number,
): Plane {
  const plane = sampleBoxMeans(table, grid, innerBoxSize);
  const { values } = plane;
  const shading = sampleBoxMeans(table, grid, outerBoxSize).values;
  for (let index = 0; index < values.length; index++) {
    values[index] = (values[index] ?? 0) - (shading[index] ?? 0);
  }
  return plane;
}
