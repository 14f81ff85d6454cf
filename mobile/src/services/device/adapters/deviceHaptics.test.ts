import { notificationAsync } from 'expo-haptics';

import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics');

it('plays the success feedback', () => {
  createDeviceHaptics().playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('plays the error feedback', () => {
  createDeviceHaptics().playError();

  expect(notificationAsync).toHaveBeenCalledWith('error');
});
