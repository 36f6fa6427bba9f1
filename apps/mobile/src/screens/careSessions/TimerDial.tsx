import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { countFinishedQuadrants, TARGET_DURATION_SEC } from '../../domain/careSessions/careRules';
import { formatDuration } from '../../domain/careSessions/careSessionText';
import type { CareTimerSnapshot } from '../../domain/careSessions/careTimerSnapshot';
import { AppText } from '../../ui/AppText';
import { space } from '../../ui/tokens';
import { MouthMap, QUADRANTS } from './MouthMap';
import { QuadrantRing } from './QuadrantRing';

/** The share of the ring's diameter that the map, digits and caption fill. */
const CONTENT_HEIGHT_RATIO = 0.72;

/** The only component that renders on each second of a session. */
export function TimerDial({ size }: { size: number }): ReactElement {
  const { careTimer } = useSharedState();
  const phase = useSnapshot(careTimer, (snapshot) => snapshot.phase);
  const elapsedSec = useSnapshot(careTimer, (snapshot) => snapshot.elapsedSec);
  const progress = useRingProgress(elapsedSec, phase === 'running');
  const [contentHeight, setContentHeight] = useState(0);

  const quadrantIndex = phase === 'idle' ? -1 : countFinishedQuadrants(elapsedSec);
  const caption = getCaption(phase, quadrantIndex);
  const overtimeSec = elapsedSec - TARGET_DURATION_SEC;
  const digits = formatDuration(Math.abs(overtimeSec));
  // The ring has a fixed size, so its content is scaled to fit at any system text size.
  const scale = contentHeight > 0 ? (size * CONTENT_HEIGHT_RATIO) / contentHeight : 1;

  useEffect(() => {
    if (phase === 'running') AccessibilityInfo.announceForAccessibility(caption);
  }, [phase, caption]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${digits} ${overtimeSec > 0 ? 'over' : 'left'}. ${caption}`}
      style={styles.dial}
    >
      <QuadrantRing size={size} progress={progress} />
      <View style={styles.overlay}>
        <View
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          style={[styles.content, { transform: [{ scale }] }]}
        >
          <MouthMap currentIndex={quadrantIndex} />
          <AppText
            variant="timer"
            color={phase === 'paused' || phase === 'expired' ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {overtimeSec > 0 ? `+${digits}` : digits}
          </AppText>
          <AppText color="textSecondary" maxFontSizeMultiplier={1.3} numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function getCaption(phase: CareTimerSnapshot['phase'], quadrantIndex: number): string {
  if (phase === 'idle') return 'Ready';
  if (phase !== 'running') return 'Paused';
  return QUADRANTS[quadrantIndex]?.name ?? 'Time’s up';
}

/** Runs to the end on the UI thread, so the ring stays smooth when a tick is late. */
function useRingProgress(elapsedSec: number, isRunning: boolean): SharedValue<number> {
  const currentProgress = Math.min(elapsedSec / TARGET_DURATION_SEC, 1);
  const progress = useSharedValue(currentProgress);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    progress.set(currentProgress);
    if (!isRunning || isMotionReduced) return;
    const duration = (1 - currentProgress) * TARGET_DURATION_SEC * 1000;
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
  }, [progress, currentProgress, isRunning, isMotionReduced]);

  return progress;
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', marginVertical: space.sm },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center' },
});
