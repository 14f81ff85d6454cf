import { createRequire } from 'node:module';

/** The script behind the `expo` command. */
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The process's environment, with Expo's calls to its hosted services turned off. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo otherwise traces the import stack of each optional icon set that rneui lacks, which can take minutes.
  EXPO_METRO_UNSTABLE_ERRORS: '0',
};
