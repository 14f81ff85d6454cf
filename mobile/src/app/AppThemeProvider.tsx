import { ThemeProvider } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from '../constants/theme';
import { usePreferencesStore } from '../store/preferencesStore';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const mode = themePreference === 'system' ? systemMode : themePreference;

  return <ThemeProvider theme={themes[mode]}>{children}</ThemeProvider>;
}
