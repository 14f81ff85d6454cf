import type { WebViewProps } from '@tickover/mobile/src/services/device/webView';
import { useEffect } from 'react';
import { Text } from 'react-native';

/** Shows the URL in place of the page. */
export function FakeWebView({ url, accessibilityLabel, onLoad }: WebViewProps) {
  useEffect(() => {
    onLoad?.();
  }, [onLoad]);

  return <Text aria-label={accessibilityLabel}>{url}</Text>;
}
