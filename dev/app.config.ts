// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import createAppConfig from '@tickover/mobile/app.config';

export default function createDevAppConfig(context: ConfigContext): ExpoConfig {
  const config = createAppConfig(context);
  return {
    ...config,
    platforms: ['ios', 'android', 'web'],
    extra: {
      ...config.extra,
      apiUrl: `http://localhost:${process.env.PORT || 4000}`,
      privacyUrl: 'https://example.com/privacy',
      termsUrl: 'https://example.com/terms',
    },
  };
}
