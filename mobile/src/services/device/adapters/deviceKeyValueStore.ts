import Storage from 'expo-sqlite/kv-store';

import type { KeyValueStore } from '../keyValueStore';

export function createDeviceKeyValueStore(): KeyValueStore {
  return {
    getItem: (key) => Storage.getItem(key),
    setItem: (key, value) => Storage.setItem(key, value),
    removeItem: (key) => Storage.removeItem(key),
  };
}
