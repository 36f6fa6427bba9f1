import { palettes } from './tokens';

const textPairs = [
  ...['background', 'surface'].flatMap((background) =>
    ['text', 'textSecondary', 'accent', 'warning', 'danger'].map((text) => [text, background]),
  ),
  ['text', 'surfaceSelected'],
  ['onAccent', 'accent'],
  ['accent', 'accentContainer'],
  ['text', 'accentContainer'],
  ['textSecondary', 'accentContainer'],
  ['warning', 'warningContainer'],
  ['text', 'warningContainer'],
  ['danger', 'dangerContainer'],
  ['text', 'dangerContainer'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

/** Relative luminance of a #RRGGBB color, as WCAG 2.2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the known ratio of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(palettes))('the %s palette', (_themeName, colors) => {
  test.each(textPairs)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])(
    'outline on %s has a contrast of at least 3',
    (background) => {
      expect(calculateContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
