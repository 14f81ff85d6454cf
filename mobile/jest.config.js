/** Prefixes of the packages that publish ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/babelTransformer.js', { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Testing Library advances fake timers while it waits, so retries and animations take no real time.
    // React schedules its own work with the functions in `doNotFake`.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which on two cores doubles the duration.
  maxWorkers: '100%',
  // With an empty transform cache, the first test of a run also compiles the libraries that it renders.
  testTimeout: 120_000,
};
