export function BookingsRow() {
  return null;
}
