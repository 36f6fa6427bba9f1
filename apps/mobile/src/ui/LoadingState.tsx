import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from './theme';
import { space } from './tokens';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
