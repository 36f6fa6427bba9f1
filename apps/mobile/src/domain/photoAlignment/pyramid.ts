import { extractGreenPlane, type Plane } from '../photoPixels/plane';
import type { RgbaImage } from '../photoPixels/rgbaImage';
import { findDetailRegion, type Region } from './findDetailRegion';
import { createSummedAreaTable, sampleBandPass, type SummedAreaTable } from './planeFilters';
import type { SimilarityTransform } from './similarityTransform';

/**
 * The levels of two pyramids are compared in region coordinates: the origin is the center of the
 * detail region, and the unit is the square root of its area.
 */
export interface Pyramid {
  table: SummedAreaTable;
  region: Region;
  regionToPhoto: SimilarityTransform;
}

export interface LevelOptions {
  /** Pixels per region unit. */
  resolution: number;
  /** The band-pass box sizes, in pixels of the level. */
  innerBoxSize: number;
  outerBoxSize: number;
}

export interface PyramidLevel {
  resolution: number;
  /** The detail, faded out toward the border, where fingers and lips differ between photos. */
  weightedDetail: Plane;
}

export function createPyramid(image: RgbaImage): Pyramid {
  const table = createSummedAreaTable(extractGreenPlane(image));
  const region = findDetailRegion(table);
  const regionToPhoto = {
    x: (region.centerX - image.width / 2) / image.width,
    y: (region.centerY - image.height / 2) / image.width,
    rotation: 0,
    scale: Math.sqrt(region.width * region.height) / image.width,
  };
  return { table, region, regionToPhoto };
}

/** Limits each value softly, so that a highlight or a dark gap cannot outweigh the teeth. */
function compressContrast({ values }: Plane): void {
  let squareSum = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    squareSum += value * value;
  }
  const rootMeanSquare = Math.sqrt(squareSum / values.length);
  if (rootMeanSquare === 0) return;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    values[index] = value / (rootMeanSquare + Math.abs(value));
  }
}

function createAxisWeights(length: number): Float32Array {
  return Float32Array.from({ length }, (_, index) =>
    Math.sqrt(1 - ((2 * index + 1) / length - 1) ** 2),
  );
}

/** Returns the band-passed green channel of the detail region, from -1 to 1. */
export function sampleDetail({ table, region }: Pyramid, options: LevelOptions): Plane {
  const { resolution, innerBoxSize, outerBoxSize } = options;
  const step = Math.sqrt(region.width * region.height) / resolution;
  const width = Math.max(1, Math.round(region.width / step));
  const height = Math.max(1, Math.round(region.height / step));
  const left = region.centerX - (width * step) / 2;
  const top = region.centerY - (height * step) / 2;
  const grid = { left, top, step, width, height };
  const detail = sampleBandPass(table, grid, innerBoxSize * step, outerBoxSize * step);
  compressContrast(detail);
  return detail;
}

export function createLevel(pyramid: Pyramid, options: LevelOptions): PyramidLevel {
  const weightedDetail = sampleDetail(pyramid, options);
  const { width, height, values } = weightedDetail;
  const columnWeights = createAxisWeights(width);
  const rowWeights = createAxisWeights(height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      values[index] = (values[index] ?? 0) * (columnWeights[x] ?? 0) * (rowWeights[y] ?? 0);
    }
  }
  return { resolution: options.resolution, weightedDetail };
}
