import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from './Screen';
import { space } from './tokens';
import { useIsLandscapeTablet } from './useIsLandscapeTablet';

interface MediaScreenProps extends ComponentProps<typeof Screen> {
  /** A photo and its tools. */
  media: ReactNode;
}

/** Shows `media` above the content or, on a tablet in landscape, beside it. */
export function MediaScreen({ media, children, ...screenProps }: MediaScreenProps): ReactElement {
  const hasColumns = useIsLandscapeTablet();
  return (
    <Screen {...screenProps} isFullWidth={hasColumns} contentStyle={hasColumns && styles.columns}>
      <View style={[styles.blocks, hasColumns && styles.mediaColumn]}>{media}</View>
      <View style={[styles.blocks, hasColumns && styles.contentColumn]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xl },
  blocks: { gap: space.md },
  mediaColumn: { flex: 3 },
  contentColumn: { flex: 2 },
});
