import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { TARGET_DURATION_SEC } from '../../domain/careSessions/careRules';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { motion, radius } from '../../ui/tokens';
import { QuadrantRing } from './QuadrantRing';

const RING_SIZE = 148;
const DISC_SIZE = 104;
const PARTICLE_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30 + 15);
const TIMING = { duration: motion.slow, easing: Easing.out(Easing.cubic) };

interface SessionBadgeProps {
  durationSec: number;
  isCompleted: boolean;
}

/** The ring fills, then a completed session bursts outward. Reduce Motion skips to the end. */
export function SessionBadge({ durationSec, isCompleted }: SessionBadgeProps): ReactElement {
  const styles = useStyles();
  const ringProgress = useSharedValue(0);
  const burstProgress = useSharedValue(0);

  useEffect(() => {
    // The delay lets the screen transition finish first.
    const ringTarget = Math.min(durationSec / TARGET_DURATION_SEC, 1);
    ringProgress.set(withDelay(motion.standard, withTiming(ringTarget, TIMING)));
    burstProgress.set(isCompleted ? withDelay(motion.slow, withTiming(1, TIMING)) : 0);
  }, [ringProgress, burstProgress, durationSec, isCompleted]);

  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(burstProgress.get(), [0, 0.6, 1], [1, 1.12, 1]) }],
  }));

  return (
    <View aria-hidden style={styles.badge}>
      {PARTICLE_ANGLES.map((angle, index) => (
        <Particle key={angle} angle={angle} isLarge={index % 2 === 0} progress={burstProgress} />
      ))}
      <QuadrantRing size={RING_SIZE} progress={ringProgress} />
      <Animated.View style={[styles.disc, isCompleted && styles.completedDisc, discStyle]}>
        <Icon
          icon={Check}
          size={48}
          strokeWidth={2.4}
          color={isCompleted ? 'onAccent' : 'accent'}
        />
      </Animated.View>
    </View>
  );
}

interface ParticleProps {
  angle: number;
  isLarge: boolean;
  progress: SharedValue<number>;
}

function Particle({ angle, isLarge, progress }: ParticleProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get() * (isLarge ? 0.7 : 0.35),
    transform: [
      { rotate: `${angle}deg` },
      { translateY: RING_SIZE / 2 + progress.get() * (isLarge ? 24 : 16) },
      { scale: isLarge ? 1 : 0.7 },
    ],
  }));
  return <Animated.View style={[styles.particle, animatedStyle]} />;
}

const useStyles = createStyles((colors) => ({
  badge: { height: RING_SIZE + 72, alignItems: 'center', justifyContent: 'center' },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
  },
  completedDisc: { backgroundColor: colors.accent },
  particle: {
    position: 'absolute',
    width: 5,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
