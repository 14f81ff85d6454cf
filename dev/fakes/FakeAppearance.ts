import type { Appearance, ColorScheme } from '@tickover/mobile/src/services/device/appearance';

export class FakeAppearance implements Appearance {
  colorScheme: ColorScheme = 'system';

  setColorScheme(colorScheme: ColorScheme): void {
    this.colorScheme = colorScheme;
  }
}
