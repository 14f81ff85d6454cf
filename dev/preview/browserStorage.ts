import type { KeyValueStore } from '@tickover/mobile/src/services/device/keyValueStore';
import type { TokenStore } from '@tickover/mobile/src/services/device/tokenStore';

export const TOKEN_STORAGE_KEY = 'preview.token';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserTokenStore: TokenStore = {
  getToken: () => browserKeyValueStore.getItem(TOKEN_STORAGE_KEY),
  saveToken: (token) => browserKeyValueStore.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: () => browserKeyValueStore.removeItem(TOKEN_STORAGE_KEY),
};
