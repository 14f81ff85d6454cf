import type { StaticScreenProps } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header, LoadingState, OfflineState, Screen, ScrollContent, VStack } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';

function SharedPage({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { t } = useTranslation('passports');
  const { WebView } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollContent>
        <OfflineState onRetry={onRetry} />
      </ScrollContent>
    );
  }
  return (
    <VStack flex={1}>
      <WebView
        source={{ uri: url }}
        accessibilityLabel={t('title')}
        onLoad={() => setIsLoaded(true)}
        onError={() => setHasFailed(true)}
      />
      {!isLoaded && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>
            <ScrollContent>
              <LoadingState layout="cards" />
            </ScrollContent>
          </Screen>
        </View>
      )}
    </VStack>
  );
}

export function SharedPassportScreen({ route }: StaticScreenProps<{ url: string }>) {
  const { t } = useTranslation('passports');
  const [reloadCount, setReloadCount] = useState(0);

  // Reloads on return to the foreground, because the owner may have revoked the link meanwhile.
  useEffect(() => {
    return focusManager.subscribe((isFocused) => {
      if (isFocused) setReloadCount((count) => count + 1);
    });
  }, []);

  return (
    <Screen>
      <Header title={t('title')} />
      <SharedPage key={reloadCount} url={route.params.url} onRetry={() => setReloadCount(reloadCount + 1)} />
    </Screen>
  );
}
