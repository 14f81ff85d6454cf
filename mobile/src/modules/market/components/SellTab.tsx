export function SellTab() {
  return null;
}
