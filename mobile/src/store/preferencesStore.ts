import { createPersistedStore } from './createPersistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  themePreference: (typeof THEME_PREFERENCES)[number];
  hasSeenIntroduction: boolean;
  hasDeclinedNotifications: boolean;
}

/** Settings of this phone. They survive signing out. */
export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  initialState: { themePreference: 'system', hasSeenIntroduction: false, hasDeclinedNotifications: false },
});
