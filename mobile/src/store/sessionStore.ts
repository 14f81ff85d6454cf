import type { User } from '@tickover/contracts/account';
import { create } from 'zustand';

import { createPersistedStore } from './createPersistedStore';

/** An in-memory copy of the token. The only stored copy is in `TokenStore`. */
export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

/** The account whose data this phone holds. It outlives an expired token, and is cleared by signing out. */
export const useLocalAccountStore = createPersistedStore<{ user: Pick<User, 'id' | 'email'> | null }>({
  name: 'localAccount',
  version: 1,
  initialState: { user: null },
});

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
