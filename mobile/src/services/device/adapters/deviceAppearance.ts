import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../appearance';

export function createDeviceAppearance(): Appearance {
  return {
    setColorScheme(colorScheme) {
      NativeAppearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
    },
  };
}
