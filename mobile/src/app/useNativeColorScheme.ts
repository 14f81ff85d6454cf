import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { usePreferencesStore } from '../store/preferencesStore';

/** Applies the theme chosen in Settings to the views that the system draws. */
export function useNativeColorScheme(): void {
  const { appearance } = useServices();
  const themePreference = usePreferencesStore((state) => state.themePreference);

  useEffect(() => appearance.setColorScheme(themePreference), [appearance, themePreference]);
}
