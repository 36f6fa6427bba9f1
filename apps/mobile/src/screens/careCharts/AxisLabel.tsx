import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { fontFamilies } from '../../ui/tokens';

/** The height that a row of labels takes under or over a plot. */
export const AXIS_HEIGHT = 18;

interface AxisLabelProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
}

export function AxisLabel({ text, x, y, anchor = 'middle' }: AxisLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={11}
      fontFamily={fontFamilies.regular}
      fill={colors.textSecondary}
    >
      {text}
    </SvgText>
  );
}
