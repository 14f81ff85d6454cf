import { RobotoCondensed_700Bold } from '@expo-google-fonts/roboto-condensed/700Bold';
import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { PLATE_FONT_FAMILY } from '../constants/theme';
import { restoreSession } from '../modules/auth/services/session';
import type { Services } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { setPersistedStorage } from '../store/createPersistedStore';
import { hydrateStores } from './persistedStores';

function connectQueryManagers({ networkMonitor }: Services): void {
  onlineManager.setEventListener((setOnline) => networkMonitor.addListener(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}

async function restoreStoredState(services: Services): Promise<void> {
  setPersistedStorage(services.keyValueStore);
  await hydrateStores();
  await restoreSession(services);
}

/** Reads what the phone has stored, with no network call, and then hides the splash screen. */
export function useAppStartup(): { isReady: boolean } {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isCacheRestoring = useIsRestoring();
  const [isFontLoaded, fontError] = useFonts({ [PLATE_FONT_FAMILY]: RobotoCondensed_700Bold });
  const isReady = isStateRestored && !isCacheRestoring && (isFontLoaded || fontError !== null);

  useEffect(() => {
    connectQueryManagers(services);
    restoreStoredState(services).then(() => setIsStateRestored(true), showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    if (isReady) services.splashScreen.hideSplash();
  }, [isReady, services]);

  return { isReady };
}
