import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ZoomTransform } from '../../domain/photos/zoomTransform';

/** Views that are given the same `Zoom` move together. */
export type Zoom = Record<keyof ZoomTransform, SharedValue<number>>;

export const UNZOOMED: ZoomTransform = { scale: 1, x: 0, y: 0 };
const ANIMATION_DURATION_MS = 220;

export function useZoom(): Zoom {
  const scale = useSharedValue(UNZOOMED.scale);
  const x = useSharedValue(UNZOOMED.x);
  const y = useSharedValue(UNZOOMED.y);
  return useMemo(() => ({ scale, x, y }), [scale, x, y]);
}

export function useIsZoomed(zoom: Zoom): boolean {
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => zoom.scale.get() > 1,
    (value, previousValue) => {
      if (value !== (previousValue ?? false)) scheduleOnRN(setIsZoomed, value);
    },
  );
  return isZoomed;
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
