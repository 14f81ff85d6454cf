export function ShopRow() {
  return null;
}
