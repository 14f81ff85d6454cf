import * as SecureStore from 'expo-secure-store';

import { createDeviceTokenStore } from './deviceTokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('saves the token as readable after the first unlock, on this device only', async () => {
  await createDeviceTokenStore().saveToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('returns the saved token', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementationOnce(async (key) => (key === 'sessionToken' ? 'token-1' : null));

  expect(await createDeviceTokenStore().getToken()).toBe('token-1');
});

it('deletes the saved token', async () => {
  await createDeviceTokenStore().deleteToken();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken', expect.anything());
});
