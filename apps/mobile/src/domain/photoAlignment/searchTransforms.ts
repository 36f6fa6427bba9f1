import type { YieldPoint } from '../operations/createYieldPoint';
import { correlatePlanes, warpPlane } from './correlation';
import type { PyramidLevel } from './pyramid';
import { transformPoint, type SimilarityTransform } from './similarityTransform';

export interface SearchInput {
  first: PyramidLevel;
  second: PyramidLevel;
  yieldPoint: YieldPoint;
}

interface Candidate {
  transform: SimilarityTransform;
  correlation: number;
}

const MAX_SHIFT = 0.3;

/** In radians: 12 degrees to either side. */
const GRID_ROTATIONS = [-0.21, 0, 0.21];

/** A change of scale or rotation moves a point in proportion to its distance from the center. */
const TYPICAL_RADIUS = 1 / 3;

const MIN_CANDIDATE_DISTANCE_PIXELS = 1.5;
const CLIMB_STEP_PIXELS = 0.5;
const MAX_CLIMB_ROUND_COUNT = 12;

function calculateDistance(first: SimilarityTransform, second: SimilarityTransform): number {
  return Math.hypot(
    first.x - second.x,
    first.y - second.y,
    (first.scale - second.scale) * TYPICAL_RADIUS,
    (first.rotation - second.rotation) * TYPICAL_RADIUS,
  );
}

/** Returns the best `maxCount` transforms, best first, skipping those next to a better one. */
function selectDistinctTransforms(
  candidates: Candidate[],
  maxCount: number,
  resolution: number,
): SimilarityTransform[] {
  const minDistance = MIN_CANDIDATE_DISTANCE_PIXELS / resolution;
  const transforms: SimilarityTransform[] = [];
  for (const { transform } of candidates.sort((a, b) => b.correlation - a.correlation)) {
    if (transforms.every((other) => calculateDistance(transform, other) > minDistance)) {
      transforms.push(transform);
    }
    if (transforms.length === maxCount) break;
  }
  return transforms;
}

/** Tries every whole-pixel shift at each of `scales` and `GRID_ROTATIONS`. */
export async function searchGrid(
  { first, second, yieldPoint }: SearchInput,
  scales: number[],
  resultCount: number,
): Promise<SimilarityTransform[]> {
  const { resolution, weightedDetail: template } = first;
  const margin = Math.round(MAX_SHIFT * resolution);
  const paddedSize = { width: template.width + 2 * margin, height: template.height + 2 * margin };
  const candidates: Candidate[] = [];

  const unshiftedTransforms = scales.flatMap((scale) =>
    GRID_ROTATIONS.map((rotation) => ({ x: 0, y: 0, rotation, scale })),
  );
  for (const unshifted of unshiftedTransforms) {
    const plane = warpPlane(second.weightedDetail, unshifted, resolution, paddedSize);
    for (let top = 0; top <= 2 * margin; top++) {
      for (let left = 0; left <= 2 * margin; left++) {
        const correlation = correlatePlanes(template, plane, left, top);
        if (correlation <= 0) continue;
        const shift = { x: (left - margin) / resolution, y: (top - margin) / resolution };
        const transform = { ...unshifted, ...transformPoint(unshifted, shift) };
        candidates.push({ transform, correlation });
      }
      await yieldPoint();
    }
  }
  return selectDistinctTransforms(candidates, resultCount, resolution);
}

async function climbHill(
  { first, second, yieldPoint }: SearchInput,
  start: SimilarityTransform,
  parameters: (keyof SimilarityTransform)[],
): Promise<Candidate> {
  const { resolution, weightedDetail: template } = first;
  const shiftStep = CLIMB_STEP_PIXELS / resolution;
  const radialStep = shiftStep / TYPICAL_RADIUS;
  const steps = { x: shiftStep, y: shiftStep, rotation: radialStep, scale: radialStep };

  // Each round revisits neighbors of the round before it.
  const correlations = new Map<string, number>();
  function evaluateTransform(transform: SimilarityTransform): Candidate {
    const key = parameters.map((parameter) => transform[parameter].toFixed(4)).join();
    const correlation =
      correlations.get(key) ??
      correlatePlanes(template, warpPlane(second.weightedDetail, transform, resolution, template));
    correlations.set(key, correlation);
    return { transform, correlation };
  }

  let best = evaluateTransform(start);
  for (let round = 0; round < MAX_CLIMB_ROUND_COUNT; round++) {
    const roundStart = best;
    for (const parameter of parameters) {
      for (const direction of [1, -1]) {
        await yieldPoint();
        const value = best.transform[parameter] + direction * steps[parameter];
        const neighbor = evaluateTransform({ ...best.transform, [parameter]: value });
        if (neighbor.correlation > best.correlation) {
          best = neighbor;
          break;
        }
      }
    }
    if (best === roundStart) break;
  }
  return best;
}

/** Moves each of `transforms` to its nearest maximum by changing `parameters`; keeps the best. */
export async function refineTransforms(
  input: SearchInput,
  transforms: SimilarityTransform[],
  parameters: (keyof SimilarityTransform)[],
  resultCount: number,
): Promise<SimilarityTransform[]> {
  const candidates: Candidate[] = [];
  for (const transform of transforms) {
    candidates.push(await climbHill(input, transform, parameters));
  }
  return selectDistinctTransforms(candidates, resultCount, input.first.resolution);
}
