/** The view fills its parent. Change its `key` to reload the page. */
export interface WebViewProps {
  source: { uri: string } | { html: string };
  accessibilityLabel: string;
  onLoad?: () => void;
  /** Called when no response arrives. A page with an error status is displayed like any other. */
  onError?: () => void;
}
