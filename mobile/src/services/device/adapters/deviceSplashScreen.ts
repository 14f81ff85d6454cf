import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../splashScreen';

/** Keeps the splash screen visible until `hideSplash`. Must be called before the first render. */
export function createDeviceSplashScreen(): SplashScreen {
  void preventAutoHideAsync();

  return { hideSplash: hide };
}
