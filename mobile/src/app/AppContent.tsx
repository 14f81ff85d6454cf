import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';

import { DialogHost, ToastHost } from '../components/ui';
import { Navigation } from '../navigation/RootStack';
import { useAppStartup } from './useAppStartup';
import { useNativeColorScheme } from './useNativeColorScheme';

export function AppContent() {
  const { isReady } = useAppStartup();
  const { mode, colors } = useTheme().theme;
  useNativeColorScheme();
  if (!isReady) return null;

  const navigationTheme = {
    ...(mode === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };

  return (
    <DialogHost>
      <Navigation theme={navigationTheme} />
      <ToastHost />
    </DialogHost>
  );
}
