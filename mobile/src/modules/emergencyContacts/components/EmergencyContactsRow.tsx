export function EmergencyContactsRow() {
  return null;
}
