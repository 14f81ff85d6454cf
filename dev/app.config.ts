// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import createAppConfig from '@tickover/mobile/app.config';

export default function createDevAppConfig(context: ConfigContext): ExpoConfig {
  return {
    ...createAppConfig(context),
    platforms: ['ios', 'android', 'web'],
    extra: {
      apiUrl: `http://localhost:${process.env.PORT || 4000}`,
      privacyUrl: 'https://example.com/privacy',
      termsUrl: 'https://example.com/terms',
    },
  };
}
