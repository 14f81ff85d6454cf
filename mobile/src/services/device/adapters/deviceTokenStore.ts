import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'sessionToken';

export function createDeviceTokenStore(): TokenStore {
  // The background task reads the token while the phone is locked. A backup never restores it to another phone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
