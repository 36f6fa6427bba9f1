import type { ColorSchemeSetting, SystemAppearance } from '../../src/services/systemAppearance';

export interface FakeSystemAppearance extends SystemAppearance {
  colorScheme: ColorSchemeSetting;
  backgroundColor: string | null;
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const appearance: FakeSystemAppearance = {
    colorScheme: 'system',
    backgroundColor: null,
    setColorScheme(colorScheme) {
      appearance.colorScheme = colorScheme;
    },
    async setBackgroundColor(color) {
      appearance.backgroundColor = color;
    },
  };
  return appearance;
}
