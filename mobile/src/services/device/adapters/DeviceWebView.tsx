import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../webView';

/** Displays the server's own pages, which have no JavaScript. */
export function DeviceWebView({ source, accessibilityLabel, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      source={source}
      // The library requires this for an `html` source.
      originWhitelist={['*']}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      incognito
      onLoad={onLoad}
      onError={onError}
    />
  );
}
