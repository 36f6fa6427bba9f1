import type { ImageSize } from '../../services/imageProcessor';
import { clampValue } from '../numbers/clampValue';

export interface ZoomTransform {
  scale: number;
  /** Offset of the content's center from the viewport's center, in points. */
  x: number;
  y: number;
}

const MAX_ZOOM_SCALE = 8;

/** Moves the content by (`deltaX`, `deltaY`), stopping where its edge meets the viewport's. */
export function panZoomTransform(
  { scale, x, y }: ZoomTransform,
  deltaX: number,
  deltaY: number,
  viewport: ImageSize,
  content: ImageSize,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return {
    scale,
    x: clampValue(x + deltaX, -maxX, maxX),
    y: clampValue(y + deltaY, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focus` (viewport points) in place. */
export function scaleZoomTransform(
  current: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  viewport: ImageSize,
  content: ImageSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(current.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / current.scale - 1;
  const deltaX = (current.x - (focus.x - viewport.width / 2)) * growth;
  const deltaY = (current.y - (focus.y - viewport.height / 2)) * growth;
  return panZoomTransform({ ...current, scale }, deltaX, deltaY, viewport, content);
}
