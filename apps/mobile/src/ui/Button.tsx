import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useIsTextLarge } from './textSize';
import { useTheme } from './theme';
import { layout, radius, space, type ColorName } from './tokens';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

const variantColors: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentContainer' },
  text: { foreground: 'accent' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Left out at large text sizes, where words need its width. */
  icon?: IconComponent;
  /** Takes the width of its label instead of the width of its parent. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { foreground, background } = variantColors[variant];
  return (
    <AppPressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => {
        onPress();
      }}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isCompact && variant === 'text' && styles.compactText,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && !isTextLarge && icon && <Icon icon={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: layout.minTargetSize,
    minWidth: layout.minTargetSize,
    alignSelf: 'flex-start',
  },
  compactText: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
