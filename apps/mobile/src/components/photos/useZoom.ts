import { useMemo } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { ImageSize } from '../../services/imageProcessor';

export interface ZoomTransform {
  scale: number;
  /** Offset of the content's center from the viewport's center, in points. */
  x: number;
  y: number;
}

/** Views that are given the same `Zoom` move together. */
export type Zoom = Record<keyof ZoomTransform, SharedValue<number>>;

const MAX_ZOOM_SCALE = 8;
export const UNZOOMED: ZoomTransform = { scale: 1, x: 0, y: 0 };
const ANIMATION_DURATION_MS = 220;

export function useZoom(): Zoom {
  const scale = useSharedValue(UNZOOMED.scale);
  const x = useSharedValue(UNZOOMED.x);
  const y = useSharedValue(UNZOOMED.y);
  return useMemo(() => ({ scale, x, y }), [scale, x, y]);
}

export function getZoomTransform(zoom: Zoom): ZoomTransform {
  'worklet';
  return { scale: zoom.scale.get(), x: zoom.x.get(), y: zoom.y.get() };
}

export function setZoomTransform(zoom: Zoom, { scale, x, y }: ZoomTransform): void {
  'worklet';
  zoom.scale.set(scale);
  zoom.x.set(x);
  zoom.y.set(y);
}

export function animateZoom(zoom: Zoom, { scale, x, y }: ZoomTransform): void {
  'worklet';
  const timing = { duration: ANIMATION_DURATION_MS };
  zoom.scale.set(withTiming(scale, timing));
  zoom.x.set(withTiming(x, timing));
  zoom.y.set(withTiming(y, timing));
}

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
    x: Math.min(maxX, Math.max(-maxX, x + deltaX)),
    y: Math.min(maxY, Math.max(-maxY, y + deltaY)),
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
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, current.scale * factor));
  const growth = scale / current.scale - 1;
  const deltaX = (current.x - (focus.x - viewport.width / 2)) * growth;
  const deltaY = (current.y - (focus.y - viewport.height / 2)) * growth;
  return panZoomTransform({ ...current, scale }, deltaX, deltaY, viewport, content);
}
