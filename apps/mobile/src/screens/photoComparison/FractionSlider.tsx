import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '../../domain/numbers/clampValue';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { layout, radius } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';

interface FractionSliderProps {
  label: string;
  /** From 0 to 1. Dragging changes it on the UI thread. */
  fraction: SharedValue<number>;
  /** The number of screen reader swipes from one end to the other. */
  stepCount?: number;
  /** Replaces the percentage that screen readers announce. */
  valueText?: string;
  /** A `divider` has no track, and its thumb's center reaches both ends. */
  variant?: 'track' | 'divider';
  /** Called when the user, and not an animation, starts to move the thumb. */
  onSlideStart?: () => void;
}

const THUMB_SIZES = { track: 28, divider: layout.minTargetSize };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function FractionSlider({
  label,
  fraction,
  stepCount = 10,
  valueText,
  variant = 'track',
  onSlideStart,
}: FractionSliderProps): ReactElement {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const thumbSize = THUMB_SIZES[variant];
  const inset = variant === 'track' ? thumbSize / 2 : 0;
  const trackLength = Math.max(1, width - 2 * inset);

  const [stepIndex, setStepIndex] = useState(0);
  useAnimatedReaction(
    () => Math.round(fraction.get() * stepCount),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setStepIndex, value);
    },
  );

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    fraction.set(clampValue((x - inset) / trackLength, 0, 1));
  }

  function startSliding(event: { x: number }): void {
    'worklet';
    moveThumb(event);
    if (onSlideStart) scheduleOnRN(onSlideStart);
  }

  function stepThumb(actionName: string): void {
    const direction = actionName === 'increment' ? 1 : -1;
    fraction.set(
      clampValue((Math.round(fraction.get() * stepCount) + direction) / stepCount, 0, 1),
    );
    onSlideStart?.();
  }

  const pan = Gesture.Pan().activeOffsetX([-4, 4]).onStart(startSliding).onChange(moveThumb);
  const tap = Gesture.Tap().onStart(startSliding);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: inset + fraction.get() * trackLength - thumbSize / 2 }],
  }));
  const percentage = Math.round((100 * stepIndex) / stepCount);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => stepThumb(nativeEvent.actionName)}
        onLayout={handleLayout}
        style={styles.slider}
      >
        {variant === 'track' && <View style={styles.track} />}
        <Animated.View style={[styles.thumb, { width: thumbSize, height: thumbSize }, thumbStyle]}>
          {variant === 'divider' && <Icon icon={ChevronsLeftRight} size={20} color="background" />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  slider: { height: layout.minTargetSize, justifyContent: 'center' },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumb: {
    position: 'absolute',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
  },
}));
