/** SVG path data for a mouth from each side, in a viewBox of `DRAWING_WIDTH` by `DRAWING_HEIGHT`. */

export const DRAWING_WIDTH = 400;
export const DRAWING_HEIGHT = 300;

export interface ToothDrawing {
  outline: string;
  /** The grooves of a chewing surface. */
  grooves?: string;
  transform: string;
  /** 0 for the tooth nearest to the camera, 1 for the farthest. */
  distance: number;
}

export interface MouthDrawing {
  lips: string;
  /** In painting order. */
  teeth: ToothDrawing[];
  tongue?: string;
  /** Ridges of the palate, or the midline of the tongue. */
  folds?: string;
  /** Applies to the whole drawing. */
  transform?: string;
}

/** A tooth seen from outside. `edgeY` is its biting edge, and `cusp` how far that edge bulges. */
type Crown = [width: number, height: number, edgeY: number, cusp: number];

/** A tooth seen from above. `x` is measured from the midline, `rotation` in degrees. */
type ChewingSurface = [x: number, y: number, rotation: number, width: number, depth: number];

const CENTER_X = DRAWING_WIDTH / 2;
const MIRROR_HORIZONTALLY = `translate(${DRAWING_WIDTH} 0) scale(-1 1)`;
const MIRROR_VERTICALLY = `translate(0 ${DRAWING_HEIGHT}) scale(1 -1)`;

// prettier-ignore
const CROWNS = {
  frontUpper: [[42, 60, 158, 1], [32, 50, 155, 2], [28, 50, 153, 7], [22, 40, 149, 6], [17, 33, 145, 4], [13, 27, 142, 2]],
  frontLower: [[26, 50, 152, 0], [27, 51, 151, 0], [28, 53, 148, 3], [25, 45, 145, 3], [22, 38, 141, 3], [18, 31, 138, 2]],
  sideUpper: [[28, 64, 164, 1], [37, 58, 161, 2], [45, 66, 160, 11], [41, 52, 155, 10], [38, 46, 150, 8], [50, 41, 146, 3], [36, 33, 139, 2]],
  sideLower: [[22, 54, 157, 0], [27, 56, 156, 0], [39, 62, 153, 4], [41, 55, 149, 5], [40, 49, 145, 5], [54, 44, 140, 3], [42, 36, 134, 2]],
} satisfies Record<string, Crown[]>;

const HALF_ARCH: ChewingSurface[] = [
  [17, 64, 7, 33, 19],
  [46, 73, 27, 27, 19],
  [69, 91, 48, 29, 25],
  [86, 116, 63, 29, 33],
  [98, 144, 71, 29, 35],
  [108, 178, 77, 41, 42],
  [115, 218, 83, 39, 41],
];

const FRONT_LIPS =
  'M28 142C50 76 130 56 180 62Q200 66 220 62C270 56 350 76 372 142C354 216 280 240 200 240C120 240 46 216 28 142Z';
const SIDE_LIPS =
  'M44 156C34 92 72 58 140 58C230 58 366 72 368 136C370 204 240 246 146 246C78 246 52 214 44 156Z';
const OPEN_LIPS =
  'M200 32C290 32 348 112 350 200C351 256 290 274 200 274C110 274 49 256 50 200C52 112 110 32 200 32Z';

/** The crown's biting edge lies on y = 0, and its gum line at y = -height. */
function createCrownOutline([width, height, , cusp]: Crown): string {
  const half = width / 2;
  const corner = width * 0.24;
  return [
    `M${-half} ${-corner}`,
    `C${-half - 1} ${-height * 0.68} ${-half * 0.66} ${-height} 0 ${-height}`,
    `C${half * 0.66} ${-height} ${half + 1} ${-height * 0.68} ${half} ${-corner}`,
    `Q${half} ${-cusp / 2} ${half - corner} 0`,
    `Q0 ${cusp} ${corner - half} 0`,
    `Q${-half} ${-cusp / 2} ${-half} ${-corner}Z`,
  ].join('');
}

function createToothRow(crowns: Crown[], startX: number, jaw: 'upper' | 'lower'): ToothDrawing[] {
  let nextX = startX;
  return crowns.map((crown, index) => {
    const [width, , edgeY] = crown;
    const centerX = nextX + width / 2;
    nextX += width;
    return {
      outline: createCrownOutline(crown),
      transform: `translate(${centerX} ${edgeY}) scale(1 ${jaw === 'upper' ? 1 : -1})`,
      distance: index / (crowns.length - 1),
    };
  });
}

function createChewingSurface(surface: ChewingSurface, index: number): ToothDrawing {
  const [x, y, rotation, width, depth] = surface;
  const halfWidth = width / 2;
  const halfDepth = depth / 2;
  const isMolar = width > 35;
  const groove = `M${-halfWidth * 0.5} 0Q0 ${-halfDepth * 0.22} ${halfWidth * 0.5} 0`;
  const crossGroove = `M-2 ${-halfDepth * 0.55}Q3 0 0 ${halfDepth * 0.5}`;
  return {
    outline: [
      `M0 ${-halfDepth}`,
      `C${halfWidth * 0.8} ${-halfDepth} ${halfWidth} ${-halfDepth * 0.7} ${halfWidth} 0`,
      `S${halfWidth * 0.6} ${halfDepth} 0 ${halfDepth}`,
      `S${-halfWidth} ${halfDepth * 0.7} ${-halfWidth} 0`,
      `S${-halfWidth * 0.8} ${-halfDepth} 0 ${-halfDepth}Z`,
    ].join(''),
    grooves: isMolar ? groove + crossGroove : groove,
    transform: `translate(${CENTER_X + x} ${y}) rotate(${rotation})`,
    distance: index / (HALF_ARCH.length - 1) / 2,
  };
}

function addMirroredTeeth(teeth: ToothDrawing[]): ToothDrawing[] {
  return teeth.flatMap((tooth) => [
    tooth,
    { ...tooth, transform: `${MIRROR_HORIZONTALLY} ${tooth.transform}` },
  ]);
}

const ARCH_TEETH = addMirroredTeeth(HALF_ARCH.map(createChewingSurface));

const LEFT_DRAWING: MouthDrawing = {
  lips: SIDE_LIPS,
  teeth: [
    ...createToothRow(CROWNS.sideLower, 76, 'lower'),
    ...createToothRow(CROWNS.sideUpper, 68, 'upper'),
  ],
};

/** Drawn as an unmirrored photo shows them: `left` has the back teeth on the right. */
export const mouthDrawings = {
  front: {
    lips: FRONT_LIPS,
    teeth: addMirroredTeeth([
      ...createToothRow(CROWNS.frontLower, CENTER_X, 'lower'),
      ...createToothRow(CROWNS.frontUpper, CENTER_X, 'upper'),
    ]),
  },
  upper: {
    lips: OPEN_LIPS,
    teeth: ARCH_TEETH,
    folds:
      'M200 98V226M190 106Q178 98 166 106M210 106Q222 98 234 106M190 126Q172 116 154 128M210 126Q228 116 246 128M188 147Q168 138 148 152M212 147Q232 138 252 152',
  },
  lower: {
    lips: OPEN_LIPS,
    teeth: ARCH_TEETH,
    tongue:
      'M200 94C250 94 278 170 280 236C280 256 240 260 200 260C160 260 120 256 120 236C122 170 150 94 200 94Z',
    folds: 'M200 134V236',
    transform: MIRROR_VERTICALLY,
  },
  left: LEFT_DRAWING,
  right: { ...LEFT_DRAWING, transform: MIRROR_HORIZONTALLY },
  other: {
    lips: 'M60 130C76 62 140 42 182 48Q200 52 218 48C260 42 324 62 340 130C334 216 274 262 200 262C126 262 66 216 60 130Z',
    teeth: addMirroredTeeth(
      createToothRow(
        [
          [36, 42, 112, 1],
          [28, 37, 111, 2],
          [24, 33, 114, 6],
          [20, 25, 119, 4],
        ],
        CENTER_X,
        'upper',
      ),
    ),
    tongue:
      'M200 156C232 138 288 148 286 188C284 226 240 246 200 246C160 246 116 226 114 188C112 148 168 138 200 156Z',
    folds: 'M200 172V218',
  },
} satisfies Record<string, MouthDrawing>;
