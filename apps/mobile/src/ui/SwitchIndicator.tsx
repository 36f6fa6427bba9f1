import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from './theme';

/** The platform's switch, for display only. Its parent is the control, with a larger target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
