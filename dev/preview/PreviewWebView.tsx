import type { WebViewProps } from '@tickover/mobile/src/services/device/webView';
import { useEffect, useEffectEvent, useState } from 'react';

/** Fetches the page instead of setting `src`, because the server forbids other origins to frame it. */
export function PreviewWebView({ source, accessibilityLabel, onLoad, onError }: WebViewProps) {
  const [fetchedHtml, setFetchedHtml] = useState<string | null>(null);
  const uri = 'uri' in source ? source.uri : null;
  const html = 'html' in source ? source.html : fetchedHtml;
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (uri === null) return;
    fetch(uri)
      .then((response) => response.text())
      .then(setFetchedHtml, () => reportError());
  }, [uri]);

  if (html === null) return null;
  return <iframe title={accessibilityLabel} srcDoc={html} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
