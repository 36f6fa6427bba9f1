import { clampValue } from '../numbers/clampValue';
import type { SimilarityTransform } from './similarityTransform';

/** The limits keep the photo from leaving the frame or shrinking out of sight. */
const MIN_SCALE = 0.2;
const MAX_SCALE = 5;
const MAX_SHIFT = 1;

/** Applies one step of a gesture or a button: `change.scale` multiplies, and the rest add. */
export function adjustTransform(
  current: SimilarityTransform,
  change: Partial<SimilarityTransform>,
): SimilarityTransform {
  'worklet';
  const scale = clampValue(current.scale * (change.scale ?? 1), MIN_SCALE, MAX_SCALE);
  const maxShift = MAX_SHIFT * Math.max(1, scale);
  return {
    x: clampValue(current.x + (change.x ?? 0), -maxShift, maxShift),
    y: clampValue(current.y + (change.y ?? 0), -maxShift, maxShift),
    rotation: current.rotation + (change.rotation ?? 0),
    scale,
  };
}
