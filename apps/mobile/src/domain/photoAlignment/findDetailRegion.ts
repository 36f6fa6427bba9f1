import { clampValue } from '../numbers/clampValue';
import { sampleBandPass, type SummedAreaTable } from './planeFilters';

/** In pixels of the source image. */
export interface Region {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

const GRID_LONG_EDGE = 64;

/** The region reaches two standard deviations to either side of the center of detail. */
const DEVIATIONS_PER_REGION = 4;

/** Keeps a single highlight from becoming the whole region. */
const MIN_REGION_FRACTION = 0.25;

/** Returns the span that holds most of `energies`, as fractions of the axis and within it. */
function findSpan(energies: Float64Array): { center: number; size: number } {
  let total = 0;
  let positionSum = 0;
  let squareSum = 0;
  energies.forEach((energy, index) => {
    const position = (index + 0.5) / energies.length;
    total += energy;
    positionSum += energy * position;
    squareSum += energy * position * position;
  });
  if (total === 0) return { center: 0.5, size: 1 };

  const mean = positionSum / total;
  const deviation = Math.sqrt(Math.max(0, squareSum / total - mean * mean));
  const size = clampValue(DEVIATIONS_PER_REGION * deviation, MIN_REGION_FRACTION, 1);
  return { center: clampValue(mean, size / 2, 1 - size / 2), size };
}

/**
 * Finds where an image has its detail: all of a close-up, and the mouth when smooth skin surrounds
 * it. Searching these regions keeps the teeth resolved when the mouth is small in the frame.
 */
export function findDetailRegion(table: SummedAreaTable): Region {
  const step = Math.max(table.width, table.height) / GRID_LONG_EDGE;
  const width = Math.max(1, Math.round(table.width / step));
  const height = Math.max(1, Math.round(table.height / step));
  const { values } = sampleBandPass(
    table,
    { left: 0, top: 0, step, width, height },
    step,
    3 * step,
  );

  const columnEnergies = new Float64Array(width);
  const rowEnergies = new Float64Array(height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const value = values[y * width + x] ?? 0;
      columnEnergies[x] = (columnEnergies[x] ?? 0) + value * value;
      rowEnergies[y] = (rowEnergies[y] ?? 0) + value * value;
    }
  }

  const horizontalSpan = findSpan(columnEnergies);
  const verticalSpan = findSpan(rowEnergies);
  return {
    centerX: horizontalSpan.center * table.width,
    centerY: verticalSpan.center * table.height,
    width: horizontalSpan.size * table.width,
    height: verticalSpan.size * table.height,
  };
}
