import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F4F6F4',
  surface: '#FFFFFF',
  /** The selected segment of a segmented control. */
  surfaceSelected: '#DCEEEA',
  text: '#12201F',
  textSecondary: '#556563',
  divider: '#E3E8E6',
  outline: '#7F8F8C',
  accent: '#0B6660',
  onAccent: '#FFFFFF',
  accentContainer: '#DCEEEA',
  warning: '#7A4B00',
  warningContainer: '#FCEFD4',
  danger: '#B3261E',
  dangerContainer: '#FBE4E1',
  inverseSurface: '#12201F',
  inverseText: '#ECF2F0',
  inverseAccent: '#6FD3C4',
  switchThumb: '#FFFFFF',
  pressedOverlay: '#12201F14',
  onAccentOverlay: '#FFFFFF26',
  scrim: '#06100F80',
  mouthLip: '#E9A9A6',
  mouthCheek: '#FBE6E1',
  mouthGum: '#F4C4BF',
  mouthThroat: '#9C5558',
  mouthLine: '#A9625F',
  mouthTooth: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0D1413',
  surface: '#18211F',
  surfaceSelected: '#1B3834',
  text: '#ECF2F0',
  textSecondary: '#9FB0AC',
  divider: '#26322F',
  outline: '#6C7D79',
  accent: '#6FD3C4',
  onAccent: '#06302C',
  accentContainer: '#1B3834',
  warning: '#F3C877',
  warningContainer: '#382B10',
  danger: '#FFB4AB',
  dangerContainer: '#41201C',
  inverseSurface: '#ECF2F0',
  inverseText: '#12201F',
  inverseAccent: '#0B6660',
  switchThumb: '#FFFFFF',
  pressedOverlay: '#ECF2F014',
  onAccentOverlay: '#06302C1F',
  scrim: '#000000A6',
  mouthLip: '#8A5357',
  mouthCheek: '#3F2D2E',
  mouthGum: '#6E4447',
  mouthThroat: '#221517',
  mouthLine: '#C99693',
  mouthTooth: '#E4DEDA',
};

/** Neutral grays, so that the surroundings of a photo do not tint the gums. */
const viewerColors: Colors = {
  ...darkColors,
  background: '#0B0B0B',
  surface: '#1C1C1C',
  surfaceSelected: '#3A3A3A',
  text: '#F5F5F5',
  textSecondary: '#ADADAD',
  divider: '#2C2C2C',
  outline: '#7A7A7A',
};

export const palettes = { light: lightColors, dark: darkColors, viewer: viewerColors };
export type ThemeName = keyof typeof palettes;

export const fontFamilies = {
  serif: 'Newsreader_500Medium',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fontFamilies.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 23, lineHeight: 29 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  timer: {
    fontFamily: fontFamilies.semibold,
    fontSize: 58,
    lineHeight: 66,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { card: 22, button: 16, photo: 14, tile: 11, pill: 999 } as const;

export const layout = {
  screenMargin: space.xl,
  minTargetSize: 44,
  maxContentWidth: 680,
  /** The window width from which the tablet layouts apply. */
  minWideWidth: 700,
} as const;

/** Durations in milliseconds. */
export const motion = { fast: 120, standard: 220, slow: 320 } as const;
