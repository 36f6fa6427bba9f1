import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useTheme } from './theme';
import { layout, radius, space } from './tokens';
import { tones, type Tone } from './tones';

interface ChipProps {
  label: string;
  /** Without it the chip is a tinted, read-only tag. */
  onPress?: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  tone?: Tone;
  /** Uses the screen's background color, so that an unselected chip shows on a card. */
  isOnCard?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  tone = 'accent',
  isOnCard = false,
  isDisabled,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isTinted = isSelected || !onPress;
  const unselectedBackground = isOnCard ? 'background' : 'surface';
  const background = isTinted ? tones[tone].background : unselectedBackground;
  const foreground = isTinted ? tones[tone].foreground : 'textSecondary';
  const pill = (
    <View
      style={[styles.pill, isOnCard && styles.pillOnCard, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <AppText
        aria-label={onPress ? undefined : accessibleName}
        variant={isTinted ? 'label' : 'secondary'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <AppPressable
      aria-label={accessibleName ?? label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={styles.target}
    >
      {pill}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.minTargetSize, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: layout.minTargetSize,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  pillOnCard: { paddingHorizontal: 11 },
  label: { flexShrink: 1 },
});
