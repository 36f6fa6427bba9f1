import { PHONE, type Device } from './previewBrowser';

export interface ScreenshotVariant {
  name: string;
  device: Device;
  colorScheme: 'light' | 'dark';
  isMainStateOnly: boolean;
  isTablet?: boolean;
  hasLargeText?: boolean;
}

const SMALL_PHONE: Device = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const TABLET: Device = { width: 1024, height: 1366, insets: { top: 24, bottom: 20 } };

export const SCREENSHOT_VARIANTS: ScreenshotVariant[] = [
  { name: 'light', device: PHONE, colorScheme: 'light', isMainStateOnly: false },
  { name: 'dark', device: PHONE, colorScheme: 'dark', isMainStateOnly: false },
  { name: 'small', device: SMALL_PHONE, colorScheme: 'light', isMainStateOnly: true },
  { name: 'tablet', device: TABLET, colorScheme: 'light', isMainStateOnly: true, isTablet: true },
  {
    name: 'landscape',
    // The smallest iPad, whose height is the tightest.
    device: { ...TABLET, width: 1133, height: 744 },
    colorScheme: 'dark',
    isMainStateOnly: true,
    isTablet: true,
  },
  {
    name: 'largeText',
    // Taller than any phone of this width, to show more of what the user would scroll through.
    device: { ...SMALL_PHONE, height: 1100 },
    colorScheme: 'light',
    isMainStateOnly: true,
    hasLargeText: true,
  },
];

export const LARGE_TEXT_STYLE = `
  div[dir="auto"], h1, h2, input, textarea { zoom: 2 }
  :is(div[dir="auto"], h1, h2) div[dir="auto"] { zoom: 1 }
`;
