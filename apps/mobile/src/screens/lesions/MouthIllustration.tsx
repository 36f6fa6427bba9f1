import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { LesionLocation } from '../../domain/lesions/lesion';
import { MAP_SIZE, MARKER_POINTS } from '../../domain/lesions/mouthRegions';
import { useTheme } from '../../ui/theme';
import { DETAIL_LINES, SIDE_LETTERS, TEETH, TISSUE_SHAPES, TOOTH_QUADRANTS } from './mouthShapes';

interface MouthIllustrationProps {
  selectedLocation: LesionLocation | null;
  width: number;
}

const VIEW_BOX = `${-MAP_SIZE.width / 2} ${-MAP_SIZE.height / 2} ${MAP_SIZE.width} ${MAP_SIZE.height}`;

/** An open mouth as seen in a mirror, with `selectedLocation` filled and marked. */
export const MouthIllustration = memo(function MouthIllustration({
  selectedLocation,
  width,
}: MouthIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const marker = selectedLocation && MARKER_POINTS[selectedLocation];
  const getFill = (location: LesionLocation, color: string): string =>
    location === selectedLocation ? colors.accent : color;

  return (
    <Svg width={width} height={(width * MAP_SIZE.height) / MAP_SIZE.width} viewBox={VIEW_BOX}>
      <G stroke={colors.mouthLine} strokeWidth={1.1} strokeLinecap="round" strokeLinejoin="round">
        {TISSUE_SHAPES.map(({ location, path, color, scale = '1 1' }) => (
          <Path
            key={location}
            d={path}
            fill={getFill(location, colors[color])}
            transform={`scale(${scale})`}
          />
        ))}
        <Path d={DETAIL_LINES} fill="none" opacity={0.55} />
        {TOOTH_QUADRANTS.map(({ location, scale }) => (
          <G key={location} transform={`scale(${scale})`}>
            {TEETH.map(({ x, y, width: toothWidth, depth, rotation, groove }) => (
              <G key={x} transform={`translate(${x} ${y}) rotate(${rotation})`}>
                <Rect
                  x={-toothWidth / 2}
                  y={-depth / 2}
                  width={toothWidth}
                  height={depth}
                  rx={7}
                  fill={getFill(location, colors.mouthTooth)}
                />
                <Path d={groove} fill="none" opacity={0.5} />
              </G>
            ))}
          </G>
        ))}
        {Object.entries(SIDE_LETTERS).map(([location, path]) => (
          <Path
            key={location}
            d={path}
            fill="none"
            stroke={location === selectedLocation ? colors.onAccent : colors.text}
            strokeWidth={3.2}
          />
        ))}
      </G>
      {marker && (
        <G transform={`translate(${marker.x} ${marker.y})`}>
          <Circle r={11} fill={colors.onAccent} stroke={colors.accent} strokeWidth={2} />
          <Circle r={5} fill={colors.accent} />
        </G>
      )}
    </Svg>
  );
});
