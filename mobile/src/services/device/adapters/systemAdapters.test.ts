import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import { createDeviceAppearance } from './deviceAppearance';
import { createDeviceClipboard } from './deviceClipboard';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceIdGenerator } from './deviceIdGenerator';
import { createDeviceLinkOpener } from './deviceLinkOpener';
import { createDeviceLocator } from './deviceLocator';
import { createDeviceSmsComposer } from './deviceSmsComposer';
import { createDeviceSplashScreen } from './deviceSplashScreen';
import { createDeviceWakeLock } from './deviceWakeLock';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-splash-screen');

describe('Locator', () => {
  beforeEach(() => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  });

  it('returns the position with its accuracy', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 51.4, longitude: -0.9, accuracy: 8 },
    });

    expect(await createDeviceLocator().getPosition(5_000)).toEqual({
      status: 'found',
      position: { lat: 51.4, lng: -0.9, accuracyMetres: 8 },
    });
  });

  it('does not request a permission that is already granted', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.4, longitude: -0.9 } });

    await createDeviceLocator().getPosition(5_000);

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createDeviceLocator().getPosition(5_000)).toEqual({ status: 'denied' });
  });

  it('reports a timeout after timeoutMs', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = createDeviceLocator().getPosition(5_000);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await result).toEqual({ status: 'timeout' });
  });

  it('reports switched-off location services as unavailable', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await createDeviceLocator().getPosition(5_000)).toEqual({ status: 'unavailable' });
  });
});

describe('SmsComposer', () => {
  const composeMessage = () => createDeviceSmsComposer().composeMessage(['07700900123'], 'I am safe');

  it.each(['sent', 'cancelled', 'unknown'])('returns the result %s', async (result) => {
    isAvailableAsync.mockResolvedValue(true);
    sendSMSAsync.mockResolvedValue({ result });

    expect(await composeMessage()).toBe(result);
  });

  it('reports a device that cannot send messages', async () => {
    isAvailableAsync.mockResolvedValue(false);

    expect(await composeMessage()).toBe('unavailable');
  });

  it('reports a composer that fails to open', async () => {
    isAvailableAsync.mockResolvedValue(true);
    sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));

    expect(await composeMessage()).toBe('unavailable');
  });
});

describe('Haptics', () => {
  it('plays the success feedback', () => {
    createDeviceHaptics().playSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('plays the error feedback', () => {
    createDeviceHaptics().playError();

    expect(notificationAsync).toHaveBeenCalledWith('error');
  });
});

describe('LinkOpener', () => {
  it('passes a URL to the system', async () => {
    await createDeviceLinkOpener().openUrl('https://www.gov.uk/vehicle-tax');

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.gov.uk/vehicle-tax');
  });

  it('rejects when no app can open the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(createDeviceLinkOpener().openUrl('tel:07700900123')).rejects.toThrow('Unable to open URL');
  });

  it('opens the system settings', async () => {
    await createDeviceLinkOpener().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('SplashScreen', () => {
  it('keeps the splash screen visible on creation', () => {
    createDeviceSplashScreen();

    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(hide).not.toHaveBeenCalled();
  });

  it('hides the splash screen on hideSplash', () => {
    createDeviceSplashScreen().hideSplash();

    expect(hide).toHaveBeenCalledTimes(1);
  });
});

it('releases one wake lock without releasing another', () => {
  const wakeLock = createDeviceWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['wakeLock-1'], ['wakeLock-2']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['wakeLock-1']]);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the colour scheme %s as %s', (colorScheme, expected) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceAppearance().setColorScheme(colorScheme);

  expect(setColorSchemeSpy).toHaveBeenCalledWith(expected);
});

it('copies text to the clipboard', async () => {
  await createDeviceClipboard().copyText('https://tickover.example/p/1');

  expect(setStringAsync).toHaveBeenCalledWith('https://tickover.example/p/1');
});

it("generates IDs with the system's random source", () => {
  expect(createDeviceIdGenerator().generateId()).toBe('native-uuid');
});
