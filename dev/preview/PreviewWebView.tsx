import type { WebViewProps } from '@tickover/mobile/src/services/device/webView';
import { useEffect, useEffectEvent, useState } from 'react';

/** Fetches the page instead of setting `src`, because the server forbids other origins to frame it. */
export function PreviewWebView({ url, accessibilityLabel, onLoad, onError }: WebViewProps) {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    fetch(url)
      .then((response) => response.text())
      .then(setHtml, () => reportError());
  }, [url]);

  if (html === null) return null;
  return <iframe title={accessibilityLabel} srcDoc={html} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
