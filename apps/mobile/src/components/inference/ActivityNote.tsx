import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

export function ActivityNote({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.note}>
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      <AppText variant="label" color="accent" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
