// Drawn in the coordinates of domain/lesions/mouthRegions.ts, which decides what a tap selects.
import type { LesionLocation } from '../../domain/lesions/lesion';
import type { ColorName } from '../../ui/tokens';

interface MouthShape {
  location: LesionLocation;
  path: string;
  color: ColorName;
  /** Reflects a shape that is drawn once, on the right or upper right. */
  scale?: string;
}

const CHEEK = 'M0 -160C90 -160 148 -90 148 0C148 90 90 160 0 160Z';
const GUM =
  'M0 -156C60 -156 102 -106 102 -46C102 -26 90 -19 74 -19C60 -19 52 -24 50 -40C50 -70 30 -96 0 -96Z';
const TONGUE_SIDE = 'M16 7C32 2 50 4 54 18C59 42 42 70 12 76Z';

/** In painting order. The teeth are painted over these. */
export const TISSUE_SHAPES: readonly MouthShape[] = [
  { location: 'leftCheek', path: CHEEK, color: 'mouthCheek', scale: '-1 1' },
  { location: 'rightCheek', path: CHEEK, color: 'mouthCheek' },
  {
    location: 'throat',
    path: 'M-52 -44H52C60 -20 60 10 54 36H-54C-60 10 -60 -20 -52 -44Z',
    color: 'mouthThroat',
  },
  { location: 'upperLeftGum', path: GUM, color: 'mouthGum', scale: '-1 1' },
  { location: 'upperRightGum', path: GUM, color: 'mouthGum' },
  { location: 'lowerLeftGum', path: GUM, color: 'mouthGum', scale: '-1 -1' },
  { location: 'lowerRightGum', path: GUM, color: 'mouthGum', scale: '1 -1' },
  {
    location: 'palate',
    path: 'M0 -114C40 -114 66 -78 66 -38C66 -26 60 -20 56 -6C50 -24 38 -37 23 -37C13 -37 9 -31 8 -21C7 -9 -7 -9 -8 -21C-9 -31 -13 -37 -23 -37C-38 -37 -50 -24 -56 -6C-60 -20 -66 -26 -66 -38C-66 -78 -40 -114 0 -114Z',
    color: 'mouthCheek',
  },
  {
    location: 'floorOfMouth',
    path: 'M-54 20C-62 24 -66 30 -66 38C-66 78 -40 114 0 114C40 114 66 78 66 38C66 30 62 24 54 20Z',
    color: 'mouthCheek',
  },
  { location: 'tongueLeft', path: TONGUE_SIDE, color: 'mouthLip', scale: '-1 1' },
  { location: 'tongueRight', path: TONGUE_SIDE, color: 'mouthLip' },
  {
    location: 'tongueTop',
    path: 'M0 10C8 8 16 6 26 5C29 30 24 58 14 75.5C6 78 -6 78 -14 75.5C-24 58 -29 30 -26 5C-16 6 -8 8 0 10Z',
    color: 'mouthLip',
  },
  {
    location: 'upperLip',
    path: 'M-157 0C-152 -92 -104 -164 -38 -185C-22 -190 -10 -184 0 -178C10 -184 22 -190 38 -185C104 -164 152 -92 157 0H144C140 -86 86 -148 22 -151C12 -151 7 -148 0 -148C-7 -148 -12 -151 -22 -151C-86 -148 -140 -86 -144 0Z',
    color: 'mouthLip',
  },
  {
    location: 'lowerLip',
    path: 'M-157 0C-152 110 -88 189 0 189C88 189 152 110 157 0H144C140 88 84 152 0 152C-84 152 -140 88 -144 0Z',
    color: 'mouthLip',
  },
];

/** The palate's ridges, the tongue's groove and the fold under the tongue. */
export const DETAIL_LINES =
  'M0 -100V-50M-7 -92Q-16 -96 -23 -89M7 -92Q16 -96 23 -89M-7 -80Q-20 -85 -31 -75M7 -80Q20 -85 31 -75M-7 -67Q-20 -72 -33 -61M7 -67Q20 -72 33 -61M0 20V56M0 82V98M-6 97Q-18 94 -28 84M6 97Q18 94 28 84';

/** The letters L and R, on the cheeks. */
export const SIDE_LETTERS = {
  leftCheek: 'M-123 -11V11H-109',
  rightCheek: 'M109 11V-11H117A6.5 6.5 0 0 1 117 2H109M117 2L124 11',
} as const;

export const TOOTH_QUADRANTS = [
  { location: 'upperLeftTeeth', scale: '-1 1' },
  { location: 'upperRightTeeth', scale: '1 1' },
  { location: 'lowerLeftTeeth', scale: '-1 -1' },
  { location: 'lowerRightTeeth', scale: '1 -1' },
] as const;

/** The upper right teeth, from the central incisor to the second molar. */
export const TEETH = [
  { x: 9.3, y: -119.3, width: 18, depth: 20, rotation: 9, groove: 'M-4 -2H4' },
  { x: 25.8, y: -114.3, width: 15.5, depth: 19, rotation: 25, groove: 'M-3 -2H3' },
  { x: 39.7, y: -105.7, width: 16, depth: 21, rotation: 39, groove: 'M-3 -1L0 -3L3 -1' },
  { x: 51.4, y: -94, width: 16, depth: 21, rotation: 51, groove: 'M-3 0H3' },
  { x: 60.5, y: -80, width: 16, depth: 22, rotation: 63, groove: 'M-3 0H3' },
  { x: 67.4, y: -62.3, width: 21, depth: 25, rotation: 74, groove: 'M-5 0H5M0 -5V5' },
  { x: 70.9, y: -41, width: 21, depth: 25, rotation: 87, groove: 'M-5 0H5M0 -5V5' },
];
