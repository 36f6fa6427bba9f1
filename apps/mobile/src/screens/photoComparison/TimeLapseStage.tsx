import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { clampValue } from '../../domain/numbers/clampValue';
import { getFrameAspectRatio } from '../../domain/photoComparison/comparedPair';
import type { TimeLapseFrame } from '../../domain/photoComparison/timeLapse';
import { fitAspectRatio } from '../../domain/photos/fitAspectRatio';
import type { ImageSize } from '../../services/imageProcessor';
import { createStyles } from '../../ui/theme';
import { AlignedPhoto } from './AlignedPhoto';
import { useStageSize } from './useStageSize';

interface TimeLapseStageProps {
  frames: TimeLapseFrame[];
  frameIndex: number;
  progress: SharedValue<number>;
  label: string;
}

interface FrameLayerProps {
  frame: TimeLapseFrame;
  size: ImageSize;
  index: number;
  lastIndex: number;
  progress: SharedValue<number>;
}

/** The part of the time between two frames that is spent fading from one to the next. */
const FADE_FRACTION = 0.4;

function FrameLayer({ frame, size, index, lastIndex, progress }: FrameLayerProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => {
    const offsetFromMidpoint = progress.get() * lastIndex - (index - 0.5);
    const isCoveredByNext = offsetFromMidpoint > 1 + FADE_FRACTION / 2;
    return {
      opacity: isCoveredByNext ? 0 : clampValue(0.5 + offsetFromMidpoint / FADE_FRACTION, 0, 1),
    };
  });
  return (
    <Animated.View needsOffscreenAlphaCompositing style={[styles.layer, fadeStyle]}>
      <AlignedPhoto photo={frame.photo} frame={size} transform={frame.transform} />
    </Animated.View>
  );
}

/** Mounts only the current frame and its neighbors, so that the next one loads ahead. */
export function TimeLapseStage({
  frames,
  frameIndex,
  progress,
  label,
}: TimeLapseStageProps): ReactElement {
  const styles = useStyles();
  const aspectRatio = getFrameAspectRatio(frames.map(({ photo }) => photo));
  const size = fitAspectRatio(useStageSize(aspectRatio), aspectRatio);

  return (
    <View accessible role="img" aria-label={label} style={[styles.stage, size]}>
      {frames.map(
        (frame, index) =>
          Math.abs(index - frameIndex) <= 1 && (
            <FrameLayer
              key={frame.photo.id}
              frame={frame}
              size={size}
              index={index}
              lastIndex={frames.length - 1}
              progress={progress}
            />
          ),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { alignSelf: 'center' },
  layer: { position: 'absolute', backgroundColor: colors.background },
}));
