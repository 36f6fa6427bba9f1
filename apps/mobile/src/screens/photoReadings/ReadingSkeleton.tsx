import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

/** Holds the place of the label chips and the description until the vision model has answered. */
export function ReadingSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.skeleton}>
      <View style={[styles.line, { width: '45%' }]} />
      <View style={styles.chips}>
        <View style={[styles.chip, { width: 92 }]} />
        <View style={[styles.chip, { width: 140 }]} />
      </View>
      <View style={styles.line} />
      <View style={styles.line} />
      <View style={[styles.line, { width: '60%' }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { gap: space.md, paddingVertical: space.sm },
  chips: { flexDirection: 'row', gap: space.sm },
  chip: { height: 36, borderRadius: radius.pill, backgroundColor: colors.divider },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.divider },
}));
