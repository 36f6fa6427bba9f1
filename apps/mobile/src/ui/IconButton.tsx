import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from './AppPressable';
import { Icon, type IconComponent } from './Icon';
import { useTheme } from './theme';
import { layout, radius, type ColorName } from './tokens';

type IconButtonVariant = 'surface' | 'plain' | 'tinted' | 'primary';

const variantColors: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> =
  {
    surface: { foreground: 'text', background: 'surface' },
    plain: { foreground: 'textSecondary' },
    tinted: { foreground: 'accent', background: 'accentContainer' },
    primary: { foreground: 'onAccent', background: 'accent' },
  };

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = variantColors[variant];
  return (
    <AppPressable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={22} color={foreground} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTargetSize,
    height: layout.minTargetSize,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
