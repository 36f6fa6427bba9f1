import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useTheme } from './theme';
import { tones, type Tone } from './tones';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.31,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].background],
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={tones[tone].foreground} />
    </View>
  );
}
