/**
 * A position in a photo, measured from its center. Both coordinates are fractions of the photo's
 * width, so that they hold at any resolution.
 */
export interface Point {
  x: number;
  y: number;
}

/** Scales and rotates about a photo's center, then shifts by `x` and `y` photo widths. */
export interface SimilarityTransform {
  x: number;
  y: number;
  /** In radians, clockwise on screen. */
  rotation: number;
  scale: number;
}

export const IDENTITY_TRANSFORM: SimilarityTransform = { x: 0, y: 0, rotation: 0, scale: 1 };

export function transformPoint(transform: SimilarityTransform, { x, y }: Point): Point {
  const cosine = transform.scale * Math.cos(transform.rotation);
  const sine = transform.scale * Math.sin(transform.rotation);
  return { x: cosine * x - sine * y + transform.x, y: sine * x + cosine * y + transform.y };
}

/** Returns the transform that applies `first`, then `second`. */
export function composeTransforms(
  first: SimilarityTransform,
  second: SimilarityTransform,
): SimilarityTransform {
  return {
    ...transformPoint(second, first),
    rotation: first.rotation + second.rotation,
    scale: first.scale * second.scale,
  };
}

export function invertTransform(transform: SimilarityTransform): SimilarityTransform {
  const linearPart = { x: 0, y: 0, rotation: -transform.rotation, scale: 1 / transform.scale };
  return { ...linearPart, ...transformPoint(linearPart, { x: -transform.x, y: -transform.y }) };
}

export function isIdentityTransform({ x, y, rotation, scale }: SimilarityTransform): boolean {
  return x === 0 && y === 0 && rotation === 0 && scale === 1;
}
