import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../ui/theme';
import { PhotoViewIllustration } from './PhotoViewIllustration';

/** The line drawing of a smile on a tinted panel, for screens that have no photo to show yet. */
export function SmileIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.panel}>
      <PhotoViewIllustration
        photoView="front"
        width={256}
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
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.accentContainer,
  },
}));
