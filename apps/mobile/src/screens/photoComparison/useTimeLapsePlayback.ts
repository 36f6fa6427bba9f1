import { useCallback, useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsScreenFocused } from '../../ui/useIsScreenFocused';

interface TimeLapsePlayback {
  /** 0 is the first frame and 1 the last. */
  progress: SharedValue<number>;
  /** The frame nearest to `progress`. */
  frameIndex: number;
  isPlaying: boolean;
  play: () => void;
  pause: () => void;
  showFrame: (frameIndex: number) => void;
}

const FRAME_DURATION_MS = 800;

/** Plays at once unless Reduce Motion is on. `frameCount` is at least 2. */
export function useTimeLapsePlayback(frameCount: number): TimeLapsePlayback {
  const lastIndex = frameCount - 1;
  const progress = useSharedValue(0);
  const [frameIndex, setFrameIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const isFocused = useIsScreenFocused();
  const pause = useCallback(() => setIsPlaying(false), []);

  useAnimatedReaction(
    () => Math.round(progress.get() * lastIndex),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setFrameIndex, value);
    },
  );

  useEffect(() => {
    if (!isPlaying || !isFocused) return;
    const timing = {
      duration: (1 - progress.get()) * lastIndex * FRAME_DURATION_MS,
      easing: Easing.linear,
      // The user asked for playback, which Reduce Motion would skip to its end.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(pause);
      }),
    );
    return () => cancelAnimation(progress);
  }, [isPlaying, isFocused, lastIndex, pause, progress]);

  function showFrame(index: number): void {
    progress.set(index / lastIndex);
    pause();
  }

  return {
    progress,
    frameIndex,
    isPlaying,
    play() {
      if (frameIndex >= lastIndex) progress.set(0);
      setIsPlaying(true);
    },
    pause,
    showFrame,
  };
}
