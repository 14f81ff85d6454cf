import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../webView';

/** Displays the server's own pages, which have no JavaScript. */
export function DeviceWebView({ url, accessibilityLabel, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      incognito
      onLoad={onLoad}
      onError={onError}
    />
  );
}
