import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/Screen';
import { ThemeProvider } from '../../ui/theme';
import { layout, space } from '../../ui/tokens';
import { useIsLandscapeTablet } from '../../ui/useIsLandscapeTablet';
import { SIDE_COLUMN_WIDTH } from './useStageSize';

interface ViewerScreenProps {
  header: ReactNode;
  /** Above `children` or, on a tablet in landscape, beside them. */
  stage?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The neutral dark layout that Compare, its alignment editor and the time-lapse share. */
export function ViewerScreen({ header, stage, footer, children }: ViewerScreenProps): ReactElement {
  const hasColumns = useIsLandscapeTablet() && stage !== undefined;
  return (
    <ThemeProvider themeName="viewer">
      <Screen
        isFullWidth
        header={header}
        footer={footer}
        contentStyle={[styles.content, hasColumns && styles.columns]}
      >
        <View style={hasColumns && styles.stageColumn}>{stage}</View>
        <View style={[styles.column, hasColumns && styles.sideColumn]}>{children}</View>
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
  columns: { flexDirection: 'row', alignItems: 'center' },
  stageColumn: { flex: 1, marginStart: layout.screenMargin },
  sideColumn: { flexGrow: 0, width: SIDE_COLUMN_WIDTH },
});
