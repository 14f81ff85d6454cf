import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { hasGoogleMapsKey, readAppConfig } from './readAppConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const EXTRA = {
  apiUrl: 'https://api.tickover.example',
  privacyUrl: 'https://tickover.example/privacy',
  termsUrl: 'https://tickover.example/terms',
};

it('returns the addresses and the version of the build', () => {
  Constants.expoConfig = { version: '1.2.0', extra: EXTRA };

  expect(readAppConfig()).toEqual({ ...EXTRA, appVersion: '1.2.0' });
});

it.each([
  ['apiUrl', undefined, 'API_URL'],
  ['apiUrl', '', 'API_URL'],
  ['apiUrl', 'api.tickover.example:4000', 'API_URL'],
  ['privacyUrl', undefined, 'PRIVACY_URL'],
  ['termsUrl', undefined, 'TERMS_URL'],
])('throws for %s=%p with a message that names %s', (extraKey, value, variableName) => {
  Constants.expoConfig = { version: '1.2.0', extra: { ...EXTRA, [extraKey]: value } };

  expect(readAppConfig).toThrow(`${variableName} is missing or invalid`);
});

it('has a Google Maps key only on the platform that was given one', () => {
  Constants.expoConfig = { extra: { hasIosMapsKey: true, hasAndroidMapsKey: false } };

  expect(hasGoogleMapsKey()).toBe(Platform.OS === 'ios');
});
