import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for columns of amounts and for counters. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
