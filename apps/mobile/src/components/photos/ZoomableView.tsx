import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { fitAspectRatio } from '../../domain/photos/fitAspectRatio';
import {
  panZoomTransform,
  scaleZoomTransform,
  type ZoomTransform,
} from '../../domain/photos/zoomTransform';
import { useLayoutSize } from '../../ui/useLayoutSize';
import {
  animateZoom,
  getZoomTransform,
  setZoomTransform,
  UNZOOMED,
  useIsZoomed,
  type Zoom,
} from './useZoom';

const DOUBLE_TAP_SCALE = 3;

const ACCESSIBILITY_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
  { name: 'showLeft', label: 'Move left' },
  { name: 'showRight', label: 'Move right' },
  { name: 'showTop', label: 'Move up' },
  { name: 'showBottom', label: 'Move down' },
];

interface ZoomableViewProps {
  zoom: Zoom;
  label: string;
  /** Width over height of a letterboxed child, so that panning stops at the child's edges. */
  contentAspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** Laid out in a box that fills the view. */
  children: ReactNode;
}

export function ZoomableView({
  zoom,
  label,
  contentAspectRatio,
  style,
  children,
}: ZoomableViewProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const content = contentAspectRatio ? fitAspectRatio(viewport, contentAspectRatio) : viewport;

  // Panning is off while unzoomed, which leaves drags to scrolling and to swipe back.
  const isZoomed = useIsZoomed(zoom);

  function getScaledZoom(factor: number, x: number, y: number): ZoomTransform {
    'worklet';
    return scaleZoomTransform(getZoomTransform(zoom), factor, { x, y }, viewport, content);
  }

  function getPannedZoom(deltaX: number, deltaY: number): ZoomTransform {
    'worklet';
    return panZoomTransform(getZoomTransform(zoom), deltaX, deltaY, viewport, content);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setZoomTransform(zoom, getScaledZoom(scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setZoomTransform(zoom, getPannedZoom(changeX, changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      animateZoom(zoom, zoom.scale.get() > 1 ? UNZOOMED : getScaledZoom(DOUBLE_TAP_SCALE, x, y));
    });

  function performAccessibilityAction(actionName: string): void {
    const halfWidth = viewport.width / 2;
    const halfHeight = viewport.height / 2;
    const transforms: Record<string, ZoomTransform> = {
      zoomIn: getScaledZoom(2, halfWidth, halfHeight),
      zoomOut: getScaledZoom(1 / 2, halfWidth, halfHeight),
      showLeft: getPannedZoom(halfWidth, 0),
      showRight: getPannedZoom(-halfWidth, 0),
      showTop: getPannedZoom(0, halfHeight),
      showBottom: getPannedZoom(0, -halfHeight),
    };
    const transform = transforms[actionName];
    if (transform) animateZoom(zoom, transform);
  }

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.x.get() },
      { translateY: zoom.y.get() },
      { scale: zoom.scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          performAccessibilityAction(nativeEvent.actionName)
        }
        onLayout={handleLayout}
        style={[styles.viewport, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.content, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
