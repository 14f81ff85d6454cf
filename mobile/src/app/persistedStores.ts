import { useLocalAccountStore } from '../store/sessionStore';
import { usePreferencesStore } from '../store/preferencesStore';

/** Stores that belong to the signed-in account. They are reset when its data is cleared from the phone. */
const accountStores = [useLocalAccountStore];

const deviceStores = [usePreferencesStore];

export async function hydrateStores(): Promise<void> {
  await Promise.all([...deviceStores, ...accountStores].map(async (store) => store.persist.rehydrate()));
}

export function resetAccountStores(): void {
  for (const store of accountStores) store.resetState();
}
