import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/Screen';
import { ThemeProvider } from '../../ui/theme';
import { layout, space } from '../../ui/tokens';

interface ViewerScreenProps {
  header: ReactNode;
  /** Spans the window's width, above `children`. */
  stage?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The neutral dark layout that Compare, its alignment editor and the time-lapse share. */
export function ViewerScreen({ header, stage, footer, children }: ViewerScreenProps): ReactElement {
  return (
    <ThemeProvider themeName="viewer">
      <Screen isFullWidth header={header} footer={footer} contentStyle={styles.content}>
        {stage}
        <View style={styles.column}>{children}</View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, gap: 0 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: layout.screenMargin,
  },
});
