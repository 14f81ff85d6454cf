import { render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      apiUrl: 'https://api.tickover.example',
      privacyUrl: 'https://tickover.example/privacy',
      termsUrl: 'https://tickover.example/terms',
    },
  },
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, deleteItemAsync: async () => {} }));
jest.mock('expo-sqlite/kv-store', () => ({ getItem: async () => null, setItem: async () => {} }));
jest.mock('expo-splash-screen');

let RootComponent;

beforeAll(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((appKey, getComponent) => {
    if (appKey === 'main') RootComponent = getComponent();
    return appKey;
  });

  jest.requireActual('./index');
});

it('defines the background task before any component renders', () => {
  expect(isTaskDefined('refresh-reminders')).toBe(true);
});

it('replaces the splash screen with the introduction on first launch', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  expect(hide).toHaveBeenCalled();
});
