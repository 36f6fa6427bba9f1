export type ColorSchemeSetting = 'system' | 'light' | 'dark';

export interface SystemAppearance {
  /** Applies the setting to the views that the system draws: keyboard, pickers, share sheet. */
  setColorScheme(colorScheme: ColorSchemeSetting): void;
  /** Sets the color behind the root view, which shows during rotation and transitions. */
  setBackgroundColor(color: string): Promise<void>;
}
