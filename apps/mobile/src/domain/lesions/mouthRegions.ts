// The geometry of the mouth map. The origin is the center of the open mouth and y points down. The
// map is a mirror image, so the user's left is at negative x.
import type { LesionLocation } from './lesion';

export interface MapPoint {
  x: number;
  y: number;
}

export const MAP_SIZE = { width: 320, height: 384 };

/** Where each location's marker is drawn. */
export const MARKER_POINTS: Record<LesionLocation, MapPoint | null> = {
  upperLip: { x: 0, y: -164 },
  lowerLip: { x: 0, y: 170 },
  leftCheek: { x: -121, y: 42 },
  rightCheek: { x: 121, y: 42 },
  upperLeftGum: { x: -70, y: -108 },
  upperRightGum: { x: 70, y: -108 },
  lowerLeftGum: { x: -70, y: 108 },
  lowerRightGum: { x: 70, y: 108 },
  upperLeftTeeth: { x: -51, y: -94 },
  upperRightTeeth: { x: 51, y: -94 },
  lowerLeftTeeth: { x: -51, y: 94 },
  lowerRightTeeth: { x: 51, y: 94 },
  tongueTop: { x: 0, y: 38 },
  tongueLeft: { x: -39, y: 32 },
  tongueRight: { x: 39, y: 32 },
  floorOfMouth: { x: 0, y: 92 },
  palate: { x: 0, y: -66 },
  throat: { x: 24, y: -12 },
  other: null,
};

const OPENING = { radiusX: 142, radiusY: 151 };
/** The ellipse through the centers of the teeth. Each arch is `offsetY` from the origin. */
const ARCH = { radiusX: 71, radiusY: 84, offsetY: 36, endY: 20 };
/** Multiples of the arch's radius. */
const ARCH_BANDS = { teethStart: 0.83, gumStart: 1.16, gumEnd: 1.48 };
const PALATE_END_Y = -32;
const TONGUE = { startY: 6, radiusX: 58, radiusY: 70, sideStartX: 24 };

function findInnerLocation({ x, y }: MapPoint): LesionLocation {
  if (y < PALATE_END_Y) return 'palate';
  if (y < TONGUE.startY) return 'throat';
  const tongueRadius = Math.hypot(x / TONGUE.radiusX, (y - TONGUE.startY) / TONGUE.radiusY);
  if (tongueRadius > 1) return 'floorOfMouth';
  if (Math.abs(x) < TONGUE.sideStartX) return 'tongueTop';
  return x < 0 ? 'tongueLeft' : 'tongueRight';
}

/** The location under `point`. Anything outside the mouth's opening is the nearer lip. */
export function findLocationAt(point: MapPoint): LesionLocation {
  const { x, y } = point;
  const jaw = y < 0 ? 'upper' : 'lower';
  const side = x < 0 ? 'Left' : 'Right';
  if (Math.hypot(x / OPENING.radiusX, y / OPENING.radiusY) > 1) return `${jaw}Lip`;

  const archY = Math.max(0, Math.abs(y) - ARCH.offsetY);
  const archRadius = Math.hypot(x / ARCH.radiusX, archY / ARCH.radiusY);
  if (archRadius < ARCH_BANDS.teethStart) return findInnerLocation(point);
  if (archRadius > ARCH_BANDS.gumEnd || Math.abs(y) < ARCH.endY) {
    return x < 0 ? 'leftCheek' : 'rightCheek';
  }
  return archRadius < ARCH_BANDS.gumStart ? `${jaw}${side}Teeth` : `${jaw}${side}Gum`;
}
