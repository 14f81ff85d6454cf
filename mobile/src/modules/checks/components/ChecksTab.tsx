export function ChecksTab() {
  return null;
}
