import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { DRAWING_HEIGHT, DRAWING_WIDTH, mouthDrawings, type MouthDrawing } from './mouthDrawings';

interface PhotoViewIllustrationProps {
  photoView: keyof typeof mouthDrawings;
  /** The height is three quarters of `width`. */
  width: number;
  lineColor: string;
  /** Without it the teeth are transparent, as an outline over the camera needs. */
  toothColor?: string;
  /** In points. */
  lineWidth?: number;
  /** For the front camera, whose preview is mirrored. */
  isMirrored?: boolean;
}

/** A decorative line drawing of what a photo of `photoView` should show. */
export function PhotoViewIllustration({
  photoView,
  width,
  lineColor,
  toothColor = 'none',
  lineWidth = 2,
  isMirrored = false,
}: PhotoViewIllustrationProps): ReactElement {
  const drawing: MouthDrawing = mouthDrawings[photoView];
  const scale = width / DRAWING_WIDTH;
  const strokeWidth = lineWidth / scale;

  return (
    <Svg
      aria-hidden
      width={width}
      height={DRAWING_HEIGHT * scale}
      viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
      style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
    >
      <G
        transform={drawing.transform}
        fill="none"
        stroke={lineColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={drawing.lips} />
        {drawing.tongue && <Path d={drawing.tongue} />}
        {drawing.folds && <Path d={drawing.folds} opacity={0.5} />}
        {drawing.teeth.map((tooth) => (
          <G key={tooth.transform} transform={tooth.transform}>
            <Path d={tooth.outline} fill={toothColor} />
            {tooth.grooves && <Path d={tooth.grooves} opacity={0.5} />}
          </G>
        ))}
      </G>
    </Svg>
  );
}
