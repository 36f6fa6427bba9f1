import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { QUADRANT_COUNT } from '../../domain/careSessions/careRules';
import { clampValue } from '../../domain/numbers/clampValue';
import { useTheme } from '../../ui/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CENTER = 120;
const STROKE_WIDTH = 12;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const QUADRANT_ANGLE = (2 * Math.PI) / QUADRANT_COUNT;
const GAP_ANGLE = 0.2;
const ARC_LENGTH = RADIUS * (QUADRANT_ANGLE - GAP_ANGLE);

/** `angle` is in radians, clockwise from the top. */
function formatPoint(angle: number): string {
  return `${CENTER + RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
}

const ARC_PATHS = Array.from({ length: QUADRANT_COUNT }, (_, index) => {
  const startPoint = formatPoint(index * QUADRANT_ANGLE + GAP_ANGLE / 2);
  const endPoint = formatPoint((index + 1) * QUADRANT_ANGLE - GAP_ANGLE / 2);
  return `M ${startPoint} A ${RADIUS} ${RADIUS} 0 0 1 ${endPoint}`;
});

interface QuadrantRingProps {
  size: number;
  /** 0 to 1 over the whole ring. */
  progress: SharedValue<number>;
}

export function QuadrantRing({ size, progress }: QuadrantRingProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
      {ARC_PATHS.map((path, index) => (
        <QuadrantArc key={path} path={path} index={index} progress={progress} />
      ))}
    </Svg>
  );
}

interface QuadrantArcProps {
  path: string;
  index: number;
  progress: SharedValue<number>;
}

function QuadrantArc({ path, index, progress }: QuadrantArcProps): ReactElement {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const fraction = clampValue(progress.get() * QUADRANT_COUNT - index, 0, 1);
    // A dash of length 0 would still draw its round cap.
    return { strokeDashoffset: ARC_LENGTH * (1 - fraction), strokeOpacity: fraction > 0 ? 1 : 0 };
  });
  const arcProps = {
    d: path,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
  } as const;

  return (
    <>
      <Path {...arcProps} stroke={colors.accentContainer} />
      <AnimatedPath
        {...arcProps}
        stroke={colors.accent}
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={animatedProps}
      />
    </>
  );
}
