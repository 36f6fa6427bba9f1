import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useIsZoomed, useZoom } from '../../components/photos/useZoom';
import { ZoomableView } from '../../components/photos/ZoomableView';
import { clampValue } from '../../domain/numbers/clampValue';
import type { SimilarityTransform } from '../../domain/photoAlignment/similarityTransform';
import { getFrameAspectRatio, type ComparedPair } from '../../domain/photoComparison/comparedPair';
import { fitAspectRatio } from '../../domain/photos/fitAspectRatio';
import type { PairSide } from '../../domain/photos/photoPair';
import { AppText } from '../../ui/AppText';
import { createStyles } from '../../ui/theme';
import { layout, space } from '../../ui/tokens';
import { AlignedPhoto } from './AlignedPhoto';
import { FractionSlider } from './FractionSlider';
import { useStageSize } from './useStageSize';

export type ComparisonMode = 'sideBySide' | 'slider' | 'fade';

interface ComparisonStageProps {
  mode: ComparisonMode;
  pair: ComparedPair;
  /** Of the older photo. */
  transform: SimilarityTransform;
}

const DIVIDER_WIDTH = 2;
const MIN_DRAG_DISTANCE = 12;
const PANE_LABELS = { older: 'Older photo', newer: 'Newer photo' };

/** Mount it anew for each mode, since zoom offsets are in points of one pane size. */
export function ComparisonStage({ mode, pair, transform }: ComparisonStageProps): ReactElement {
  const styles = useStyles();
  const zoom = useZoom();
  const isZoomed = useIsZoomed(zoom);
  const fraction = useSharedValue(0.5);
  const aspectRatio = getFrameAspectRatio([pair.older, pair.newer]);
  const stage = useStageSize(aspectRatio);
  const paneWidth = mode === 'sideBySide' ? (stage.width - DIVIDER_WIDTH) / 2 : stage.width;
  const pane = { width: paneWidth, height: stage.height };
  const frame = fitAspectRatio(pane, aspectRatio);

  // The clip and its content move in opposite directions, so that dragging needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * paneWidth }],
  }));
  const clipContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * paneWidth }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - fraction.get() }));

  // While zoomed, a drag pans the photos, and only the handle moves the divider.
  const dividerDrag = Gesture.Pan()
    .enabled(mode === 'slider' && !isZoomed)
    .maxPointers(1)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    // The left edge is for swiping back.
    .hitSlop({ left: -layout.screenMargin })
    .onChange(({ x }) => fraction.set(clampValue(x / paneWidth, 0, 1)));

  function renderPane(side: PairSide): ReactElement {
    return (
      <ZoomableView
        zoom={zoom}
        label={mode === 'sideBySide' ? PANE_LABELS[side] : 'Both photos'}
        contentAspectRatio={aspectRatio}
        style={[styles.pane, pane]}
      >
        <View style={styles.centered}>
          <AlignedPhoto
            photo={pair[side]}
            frame={frame}
            isFullResolution
            transform={side === 'older' ? transform : undefined}
          />
        </View>
      </ZoomableView>
    );
  }

  return (
    <View style={styles.stage}>
      <GestureDetector gesture={dividerDrag}>
        <View style={styles.panes}>
          {mode === 'sideBySide' && renderPane('older')}
          {renderPane('newer')}
          {mode === 'slider' && (
            <Animated.View aria-hidden style={[styles.overlay, clipStyle]}>
              <Animated.View style={clipContentStyle}>{renderPane('older')}</Animated.View>
              <View style={styles.divider} />
            </Animated.View>
          )}
          {mode === 'fade' && (
            <Animated.View
              aria-hidden
              needsOffscreenAlphaCompositing
              style={[styles.overlay, fadeStyle]}
            >
              {renderPane('older')}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {mode === 'sideBySide' && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.controls}>
          Pinch or double-tap to zoom both
        </AppText>
      )}
      {mode === 'slider' && (
        <View style={styles.dividerHandle}>
          <FractionSlider label="Divider" variant="divider" fraction={fraction} />
        </View>
      )}
      {mode === 'fade' && (
        <View style={styles.controls}>
          <FractionSlider label="Fade to the newer photo" fraction={fraction} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { marginBottom: space.sm, overflow: 'hidden' },
  panes: { flexDirection: 'row', gap: DIVIDER_WIDTH },
  pane: { backgroundColor: colors.background },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  divider: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: DIVIDER_WIDTH,
    backgroundColor: colors.switchThumb,
  },
  dividerHandle: { position: 'absolute', left: 0, right: 0, bottom: space.md },
  controls: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: layout.screenMargin,
    paddingTop: space.xs,
  },
}));
