import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 1.9,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
