import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingState, Screen, ScrollContent, VStack } from '../../../components/ui';
import type { WebViewProps } from '../../../services/device/webView';
import { useServices } from '../../../services/ServicesContext';

/** Ends above the home bar. A skeleton covers the web view, which is white in both themes until it has loaded. */
export function PassportWebView({ source, onError }: Pick<WebViewProps, 'source' | 'onError'>) {
  const { t } = useTranslation('passports');
  const { WebView } = useServices();
  const insets = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <VStack flex={1} style={{ paddingBottom: insets.bottom }}>
      <WebView
        source={source}
        accessibilityLabel={t('title')}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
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
