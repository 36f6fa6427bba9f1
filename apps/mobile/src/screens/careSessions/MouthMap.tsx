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
  { x: 3.9, y: -40, size: 7, rotation: 8 },
  { x: 11.2, y: -37.9, size: 6.4, rotation: 25 },
  { x: 17.4, y: -33.6, size: 6.8, rotation: 44 },
  { x: 22, y: -27.4, size: 7, rotation: 60 },
  { x: 25.3, y: -20.3, size: 7.2, rotation: 70 },
  { x: 27.6, y: -12.2, size: 8.2, rotation: 78 },
  { x: 28.8, y: -3.2, size: 8.4, rotation: 86 },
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
    <Svg width={64} height={88} viewBox="-37 -51 74 102">
      {QUADRANTS.map(({ name, scale }, index) => (
        <G
          key={name}
          {...getToothColors(index)}
          strokeWidth={0.8}
          transform={`scale(${scale}) translate(0 ${-ARCH_OFFSET})`}
        >
          {TEETH.map(({ x, y, size, rotation }) => (
            <Rect
              key={x}
              x={x - size / 2}
              y={y - size / 2}
              width={size}
              height={size}
              rx={2.7}
              transform={`rotate(${rotation} ${x} ${y})`}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
