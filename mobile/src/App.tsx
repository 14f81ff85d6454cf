import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from './app/AppContent';
import { AppThemeProvider } from './app/AppThemeProvider';
import { CrashScreen } from './app/CrashScreen';
import { createAppRuntime } from './app/createAppRuntime';
import { i18n } from './i18n/i18n';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createAppRuntime(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={runtime}>
              <PersistQueryClientProvider
                client={runtime.queryClient}
                persistOptions={runtime.persistOptions}
              >
                <AppThemeProvider>
                  {/* Every screen has a dark gradient under the status bar. */}
                  <StatusBar style="light" />
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={() => services.splashScreen.hideSplash()}
                  >
                    <AppContent />
                  </ErrorBoundary>
                </AppThemeProvider>
              </PersistQueryClientProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
