import type { ColorName } from './tokens';

/** The foreground and background colors of tinted elements such as icon tiles and banners. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
