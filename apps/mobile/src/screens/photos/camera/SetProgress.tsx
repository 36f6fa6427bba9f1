import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PHOTO_SET_VIEWS } from '../../../domain/photos/photoViews';
import { createStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';

/** Decorative: the screen's title gives the same position in words. */
export function SetProgress({ viewIndex }: { viewIndex: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {PHOTO_SET_VIEWS.map((photoView, index) => (
        <View key={photoView} style={[styles.segment, index <= viewIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.xs, marginTop: space.xs, marginBottom: space.md },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceSelected,
  },
  reached: { backgroundColor: colors.accent },
}));
