import type { WebViewProps } from '@tickover/mobile/src/services/device/webView';
import { useEffect } from 'react';
import { Text } from 'react-native';

/** Shows the URL or the HTML source in place of the page. */
export function FakeWebView({ source, accessibilityLabel, onLoad }: WebViewProps) {
  useEffect(() => {
    onLoad?.();
  }, [onLoad]);

  return <Text aria-label={accessibilityLabel}>{'uri' in source ? source.uri : source.html}</Text>;
}
