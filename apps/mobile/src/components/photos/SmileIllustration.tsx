import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { PhotoViewIllustration } from './PhotoViewIllustration';

/** The line drawing of a smile on a tinted panel, for screens that have no photo to show yet. */
export function SmileIllustration({ height = 200 }: { height?: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { height, borderRadius: Math.max(radius.card, height * 0.18) }]}>
      <PhotoViewIllustration
        photoView="front"
        width={height * 1.28}
        lineColor={colors.accent}
        toothColor={colors.surface}
        lineWidth={1.8}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
  },
}));
