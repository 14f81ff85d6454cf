import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../webView';

/** Never requested. Against the default, `about:blank`, iOS cannot follow a link to a fragment of the page. */
const HTML_BASE_URL = 'https://tickover.invalid/';

/** Displays the server's own pages, which have no JavaScript. */
export function DeviceWebView({ source, accessibilityLabel, onLoad, onError }: WebViewProps) {
  return (
    <WebView
      source={'html' in source ? { ...source, baseUrl: HTML_BASE_URL } : source}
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
