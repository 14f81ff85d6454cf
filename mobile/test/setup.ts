import { assertValidScreen } from './assertValidScreen';
import { assertNoUnscriptedRequests } from './FakeApi';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0's jestSetup supplies the layout sizes, but also replaces `FlashList` with a missing export.
jest.unmock('@shopify/flash-list');

// React Native's own mock omits the view commands that a press with `android_ripple` dispatches.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  ...jest.requireActual('@react-native/jest-preset/jest/mocks/ViewNativeComponent'),
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));

// jest-expo simulates Expo Go, in which libraries disable features that this app's own builds have.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Hooks run in this order, so the screen is checked before Testing Library unmounts it.
afterEach(assertValidScreen);
// Loaded here because it registers jest hooks, which a lazy import inside a test cannot do.
jest.requireActual('@testing-library/react-native');
afterEach(assertNoUnscriptedRequests);
