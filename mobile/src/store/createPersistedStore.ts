import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../services/device/keyValueStore';

interface PersistedStoreOptions<State> {
  name: string;
  /** Increase it with each change to the shape of `State`, and convert the older shapes in `migrate`. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  initialState: State;
}

let keyValueStore: KeyValueStore;

/** Sets the storage of every persisted store. Must be called before one is hydrated or changed. */
export function setPersistedStorage(storage: KeyValueStore): void {
  keyValueStore = storage;
}

/** Creates a zustand store that is saved on each change. List it in `app/persistedStores.ts` to hydrate it. */
export function createPersistedStore<State extends object>(options: PersistedStoreOptions<State>) {
  const { initialState, ...persistOptions } = options;
  const store = create<State>()(
    persist(() => initialState, {
      ...persistOptions,
      skipHydration: true,
      merge: (storedState) => ({ ...initialState, ...(storedState as State | undefined) }),
      storage: createJSONStorage(() => ({
        getItem: (key) => keyValueStore.getItem(key),
        setItem: (key, value) => keyValueStore.setItem(key, value),
        removeItem: (key) => keyValueStore.removeItem(key),
      })),
    }),
  );
  return Object.assign(store, { resetState: () => void store.setState(initialState, true) });
}
