import { memo, type ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/theme';

/** In brushing order, as seen in a mirror. `scale` reflects the upper right teeth into position. */
export const QUADRANTS = [
  { name: 'Upper left', scale: '-1 1' },
  { name: 'Upper right', scale: '1 1' },
  { name: 'Lower right', scale: '1 -1' },
  { name: 'Lower left', scale: '-1 -1' },
];

/** The upper right teeth, from the central incisor to the second molar. */
const TEETH = [
  { x: 4.5, y: -41.7, size: 8, rotation: 8 },
  { x: 12.5, y: -39.4, size: 7, rotation: 23 },
  { x: 19.5, y: -35.4, size: 7.4, rotation: 36 },
  { x: 25.7, y: -29.7, size: 7.6, rotation: 49 },
  { x: 30.6, y: -22.7, size: 7.8, rotation: 60 },
  { x: 34.4, y: -14.2, size: 9, rotation: 72 },
  { x: 36.6, y: -4.4, size: 9.2, rotation: 83 },
];

/** Each arch moves this far from the center line, leaving the mouth open. */
const ARCH_OFFSET = 5;

interface MouthMapProps {
  /** The quadrant being brushed. Earlier ones are drawn as done; -1 draws none. */
  currentIndex: number;
}

export const MouthMap = memo(function MouthMap({ currentIndex }: MouthMapProps): ReactElement {
  const { colors } = useTheme();

  function getToothColors(index: number): { fill: string; stroke: string } {
    if (index === currentIndex) return { fill: colors.accent, stroke: colors.accent };
    if (index < currentIndex) return { fill: colors.accentContainer, stroke: colors.accent };
    return { fill: colors.surface, stroke: colors.outline };
  }

  return (
    <Svg width={74} height={90} viewBox="-43 -52 86 104">
      {QUADRANTS.map(({ name, scale }, index) => (
        <G
          key={name}
          {...getToothColors(index)}
          strokeWidth={0.9}
          transform={`scale(${scale}) translate(0 ${-ARCH_OFFSET})`}
        >
          {TEETH.map(({ x, y, size, rotation }) => (
            <Rect
              key={x}
              x={x - size / 2}
              y={y - size / 2}
              width={size}
              height={size}
              rx={3}
              transform={`rotate(${rotation} ${x} ${y})`}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
