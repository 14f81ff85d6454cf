import Storage from 'expo-sqlite/kv-store';

import type { KeyValueStore } from '../keyValueStore';

export function createDeviceKeyValueStore(): KeyValueStore {
  let previousOperation: Promise<unknown> = Promise.resolve();

  /** expo-sqlite runs statements on a thread pool, where an older write can finish after a newer one. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  }

  return {
    getItem: (key) => enqueueOperation(() => Storage.getItem(key)),
    setItem: (key, value) => enqueueOperation(() => Storage.setItem(key, value)),
    removeItem: (key) => enqueueOperation(() => Storage.removeItem(key)),
  };
}
