export function DiagnosticsTab() {
  return null;
}
