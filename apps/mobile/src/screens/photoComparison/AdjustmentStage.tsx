import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { adjustTransform } from '../../domain/photoAlignment/adjustTransform';
import type { SimilarityTransform } from '../../domain/photoAlignment/similarityTransform';
import { getFrameAspectRatio, type ComparedPair } from '../../domain/photoComparison/comparedPair';
import { fitAspectRatio } from '../../domain/photos/fitAspectRatio';
import { AlignedPhoto, toTransformStyle } from './AlignedPhoto';
import { useStageSize } from './useStageSize';

interface AdjustmentStageProps {
  pair: ComparedPair;
  /** Of the older photo. Gestures change it on the UI thread. */
  transform: SharedValue<SimilarityTransform>;
  /** 0 shows only the older photo, and 1 only the newer. */
  fade: SharedValue<number>;
  onGestureStart: () => void;
}

export function AdjustmentStage({
  pair,
  transform,
  fade,
  onGestureStart,
}: AdjustmentStageProps): ReactElement {
  const aspectRatio = getFrameAspectRatio([pair.older, pair.newer]);
  const frame = fitAspectRatio(useStageSize(aspectRatio), aspectRatio);
  const { width } = frame;

  function applyChange(change: Partial<SimilarityTransform>): void {
    'worklet';
    transform.set(adjustTransform(transform.get(), change));
  }

  function reportStart(): void {
    'worklet';
    scheduleOnRN(onGestureStart);
  }

  const pan = Gesture.Pan()
    .minDistance(1)
    .averageTouches(true)
    .onStart(reportStart)
    .onChange(({ changeX, changeY }) => applyChange({ x: changeX / width, y: changeY / width }));
  const pinch = Gesture.Pinch()
    .onStart(reportStart)
    .onChange(({ scaleChange }) => applyChange({ scale: scaleChange }));
  const rotation = Gesture.Rotation()
    .onStart(reportStart)
    .onChange(({ rotationChange }) => applyChange({ rotation: rotationChange }));

  const olderStyle = useAnimatedStyle(() => ({
    opacity: 1 - fade.get(),
    ...toTransformStyle(transform.get(), width),
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, rotation)}>
      <View
        accessible
        role="img"
        aria-label="The older photo over the newer photo"
        style={[styles.frame, frame]}
      >
        <View style={styles.layer}>
          <AlignedPhoto photo={pair.newer} frame={frame} />
        </View>
        <Animated.View needsOffscreenAlphaCompositing style={[styles.layer, olderStyle]}>
          <AlignedPhoto photo={pair.older} frame={frame} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
