import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { AppConfig } from './services';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

function readUrl(extraKey: string, variableName: string): string {
  const result = httpUrlSchema.safeParse(Constants.expoConfig?.extra?.[extraKey]);
  if (!result.success) {
    throw new Error(`${variableName} is missing or invalid: set it to an http(s) URL and rebuild the app`);
  }
  return result.data;
}

/** Reads the settings that app.config.ts took from the environment at build time. */
export function readAppConfig(): AppConfig {
  const appVersion = Constants.expoConfig?.version;
  if (!appVersion) throw new Error('version is missing: set it in app.config.ts and rebuild the app');

  return {
    apiUrl: readUrl('apiUrl', 'API_URL'),
    privacyUrl: readUrl('privacyUrl', 'PRIVACY_URL'),
    termsUrl: readUrl('termsUrl', 'TERMS_URL'),
    appVersion,
  };
}

export function hasGoogleMapsKey(): boolean {
  const extraKey = Platform.OS === 'ios' ? 'hasIosMapsKey' : 'hasAndroidMapsKey';
  return Constants.expoConfig?.extra?.[extraKey] === true;
}
