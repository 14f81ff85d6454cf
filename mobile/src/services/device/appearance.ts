export type ColorScheme = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Sets the scheme of the views that the system draws in the app, such as the keyboard and pickers. */
  setColorScheme(colorScheme: ColorScheme): void;
}
