import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  mouthDrawings,
  type MouthDrawing,
  type ToothDrawing,
} from '../../apps/mobile/src/components/photos/mouthDrawings';

/** How the phone was held. Offsets are in drawing units, `rotation` in degrees. */
export type Framing = [offsetX: number, offsetY: number, rotation: number, scale: number];

export interface SampleVariant {
  framing: Framing;
  /** 0 to 1. */
  gumRedness?: number;
  /** 0 to 1. */
  stain?: number;
  hasLampLight?: boolean;
}

type MouthView = Exclude<keyof typeof mouthDrawings, 'other'>;

const INFLAMED_GUM_CENTERS: Record<MouthView, [x: number, y: number]> = {
  front: [200, 198],
  upper: [200, 80],
  lower: [200, 78],
  left: [190, 104],
  right: [190, 104],
};

const DEFINITIONS = `
  <radialGradient id="skin" r=".75"><stop offset=".3" stop-color="#DDAB8C"/><stop offset="1" stop-color="#B98164"/></radialGradient>
  <radialGradient id="gum" r=".58"><stop offset=".4" stop-color="#EE9C9C"/><stop offset=".75" stop-color="#D0727A"/><stop offset="1" stop-color="#86363F"/></radialGradient>
  <radialGradient id="tongue" cy=".35" r=".7"><stop stop-color="#EC9299"/><stop offset=".7" stop-color="#D36E7A"/><stop offset="1" stop-color="#94404E"/></radialGradient>
  <linearGradient id="lip" x2="0" y2="1"><stop stop-color="#B96568"/><stop offset="1" stop-color="#CD7B7B"/></linearGradient>
  <linearGradient id="enamel" x2="0" y2="1"><stop stop-color="#F3E8D2"/><stop offset=".45" stop-color="#FBF7EE"/><stop offset="1" stop-color="#F5F5F2"/></linearGradient>
  <linearGradient id="stain" x2="0" y2="1"><stop stop-color="#D2A441"/><stop offset=".85" stop-color="#E8CF8A" stop-opacity=".1"/></linearGradient>
  <radialGradient id="gloss" cx=".42" cy=".5" r=".42"><stop stop-color="#fff" stop-opacity=".85"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
  ${[1, 3, 8].map((radius) => `<filter id="blur${radius}" filterUnits="userSpaceOnUse" x="-200" y="-200" width="800" height="700"><feGaussianBlur stdDeviation="${radius}"/></filter>`).join('')}`;

function drawTooth({ outline, grooves, transform, distance }: ToothDrawing, stain: number): string {
  return `<g transform="${transform}">
    <path d="${outline}" fill="url(#enamel)"/>
    <path d="${outline}" fill="url(#stain)" opacity="${stain * 0.75}"/>
    <path d="${outline}" fill="url(#gloss)" opacity="${1 - distance}"/>
    <path d="${outline}" fill="#7A4428" fill-opacity="${0.26 * distance ** 2}" stroke="#96705F" stroke-width=".9"/>
    ${grooves ? `<path d="${grooves}" fill="none" stroke="#B3946F" stroke-width="1.3" stroke-linecap="round"/>` : ''}
  </g>`;
}

function drawTeeth(teeth: ToothDrawing[], stain: number): string {
  const gumMargins = teeth.map(
    ({ outline, transform }) => `<path d="${outline}" transform="${transform}"/>`,
  );
  return `<g fill="#8E3A44" stroke="#B9515E" stroke-width="5" filter="url(#blur3)" opacity=".7">${gumMargins.join('')}</g>
    ${teeth.map((tooth) => drawTooth(tooth, stain)).join('')}`;
}

function drawMouthOpening(drawing: MouthDrawing, content: string): string {
  return `<g transform="${drawing.transform ?? ''}">
    <clipPath id="opening"><path d="${drawing.lips}"/></clipPath>
    <path d="${drawing.lips}" fill="none" stroke="#94573F" stroke-width="50" opacity=".35" filter="url(#blur8)"/>
    <path d="${drawing.lips}" fill="none" stroke="url(#lip)" stroke-width="36" stroke-linejoin="round" filter="url(#blur1)"/>
    <path d="${drawing.lips}" fill="none" stroke="#EDABA6" stroke-width="14" stroke-linejoin="round" opacity=".55" filter="url(#blur3)"/>
    <path d="${drawing.lips}" fill="url(#gum)"/>
    <g clip-path="url(#opening)">
      ${content}
      <path d="${drawing.lips}" fill="none" stroke="#5A1E29" stroke-width="9" opacity=".6" filter="url(#blur3)"/>
    </g>
  </g>`;
}

function drawPhoto(content: string, { framing, hasLampLight }: SampleVariant): string {
  const [offsetX, offsetY, rotation, scale] = framing;
  const [centerX, centerY] = [DRAWING_WIDTH / 2, DRAWING_HEIGHT / 2];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}">
    <defs>${DEFINITIONS}</defs>
    <rect width="100%" height="100%" fill="url(#skin)"/>
    <g transform="translate(${centerX + offsetX} ${centerY + offsetY}) rotate(${rotation}) scale(${scale}) translate(${-centerX} ${-centerY})">${content}</g>
    ${hasLampLight ? '<rect width="100%" height="100%" fill="#7A4300" opacity=".26"/>' : ''}
  </svg>`;
}

export function drawMouthPhoto(view: MouthView, variant: SampleVariant): string {
  const drawing: MouthDrawing = mouthDrawings[view];
  const [gumX, gumY] = INFLAMED_GUM_CENTERS[view];
  const content = `
    <ellipse cx="${gumX}" cy="${gumY}" rx="62" ry="15" fill="#D81E38" opacity="${variant.gumRedness ?? 0}" filter="url(#blur8)"/>
    ${drawing.tongue ? `<path d="${drawing.tongue}" fill="#6E2733" stroke="#6E2733" stroke-width="10" filter="url(#blur3)" opacity=".7"/><path d="${drawing.tongue}" fill="url(#tongue)"/>` : ''}
    ${drawing.folds ? `<path d="${drawing.folds}" fill="none" stroke="#B95865" stroke-width="2.5" stroke-linecap="round" opacity=".6" filter="url(#blur1)"/>` : ''}
    ${drawTeeth(drawing.teeth, variant.stain ?? 0)}`;
  return drawPhoto(drawMouthOpening(drawing, content), variant);
}

/** The inside of a cheek beside the back teeth, with a sore of `soreRadius` drawing units. */
export function drawSorePhoto(soreRadius: number, variant: SampleVariant): string {
  const drawing = mouthDrawings.left;
  const content = `
    <g transform="translate(-232 -22) scale(1.15)">${drawTeeth(drawing.teeth, 0.2)}</g>
    <path d="M176 70Q204 140 174 236M300 84Q334 136 304 196" fill="none" stroke="#A94856" stroke-width="5" opacity=".5" filter="url(#blur3)"/>
    <g transform="translate(252 144) rotate(-24)">
      <ellipse rx="${soreRadius * 1.9}" ry="${soreRadius * 1.55}" fill="#D2283F" opacity=".75" filter="url(#blur3)"/>
      <ellipse rx="${soreRadius}" ry="${soreRadius * 0.74}" fill="#F7EBCB" filter="url(#blur1)"/>
    </g>
    <path d="M222 96q14-6 28-2M282 178q10-4 16-12" fill="none" stroke="#fff" stroke-width="2.5" stroke-linecap="round" opacity=".55" filter="url(#blur1)"/>`;
  return drawPhoto(drawMouthOpening(drawing, content), variant);
}
