import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';
import { radius } from './tokens';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressBar({ label, progress, height = 5 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fraction = Math.min(Math.max(progress, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { flex: fraction }]} />
      <View style={{ flex: 1 - fraction }} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
