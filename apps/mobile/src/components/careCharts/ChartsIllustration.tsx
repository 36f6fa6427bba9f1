import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

/** One digit a cell, from 0 (empty) to 3 (darkest). */
const CELL_ROWS = ['010120123', '120232233', '212333233', '233323333', '333333330'];
const BAR_HEIGHTS = [12, 18, 15, 24, 28, 25, 34, 38, 40];
const CELL_PITCH = 13;

/** A miniature of the heat map and the weekly bars. It shows no real data. */
export function ChartsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={140} height={142}>
      <Rect
        x={0.5}
        y={0.5}
        width={139}
        height={141}
        rx={12}
        fill={colors.surface}
        stroke={colors.divider}
      />
      {CELL_ROWS.flatMap((row, rowIndex) =>
        [...row].map((level, columnIndex) => (
          <Rect
            key={`${rowIndex}-${columnIndex}`}
            x={13 + columnIndex * CELL_PITCH}
            y={13 + rowIndex * CELL_PITCH}
            width={10}
            height={10}
            rx={3}
            fill={level === '0' ? colors.divider : colors.accent}
            opacity={level === '0' ? 1 : Number(level) / 3}
          />
        )),
      )}
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={13 + index * CELL_PITCH}
          y={129 - height}
          width={10}
          height={height}
          rx={3}
          fill={colors.accent}
        />
      ))}
    </Svg>
  );
}
