import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createDeviceSplashScreen } from './deviceSplashScreen';

jest.mock('expo-splash-screen');

it('keeps the splash screen visible on creation', () => {
  createDeviceSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

it('hides the splash screen on hideSplash', () => {
  createDeviceSplashScreen().hideSplash();

  expect(hide).toHaveBeenCalledTimes(1);
});
