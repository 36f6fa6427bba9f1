import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../ui/theme';
import { PhotoViewIllustration } from '../photos/PhotoViewIllustration';

const QUESTION_WIDTHS = ['82%', '64%', '74%'] as const;

/** A miniature of a report page: a summary, a photo pair and questions. */
export function ReportIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const photo = (
    <View style={styles.photo}>
      <PhotoViewIllustration photoView="front" width={50} lineColor={colors.accent} lineWidth={1} />
    </View>
  );

  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.title} />
      <View style={styles.summary} />
      <View style={styles.row}>
        {photo}
        {photo}
      </View>
      {QUESTION_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.checkbox} />
          <View style={[styles.question, { width }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    width: 140,
    height: 168,
    padding: 12,
    gap: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  title: { width: '58%', height: 7, borderRadius: 4, backgroundColor: colors.text },
  summary: { height: 22, borderRadius: 6, backgroundColor: colors.warningContainer },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  photo: {
    flex: 1,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.accentContainer,
  },
  checkbox: { width: 8, height: 8, borderRadius: 2, borderWidth: 1, borderColor: colors.accent },
  question: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
}));
