import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

import { version } from './package.json';

const APPLICATION_ID = 'uk.co.tickover.app';

// Native resources are compiled before any JavaScript runs, so these repeat src/constants/theme.ts.
const SPLASH_BACKGROUND_COLOUR = '#0C1F5C';
const ACCENT_COLOUR = '#2563EB';

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo resolves assets against projectRoot, which is dev/ for the development build.
  const getAssetPath = (fileName: string) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Tickover',
    slug: 'tickover',
    scheme: 'tickover',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'en-GB',
        // The Ionicons pod copies the file into the bundle; this entry registers it at launch.
        UIAppFonts: ['Ionicons.ttf'],
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon-foreground.png'),
        backgroundImage: getAssetPath('adaptive-icon-background.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
      },
      // Declared by Expo's template or a library, and unused by the app.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      'expo-background-task',
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOUR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: SPLASH_BACKGROUND_COLOUR,
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: {
      apiUrl: process.env.API_URL,
      privacyUrl: process.env.PRIVACY_URL,
      termsUrl: process.env.TERMS_URL,
    },
  };
}
