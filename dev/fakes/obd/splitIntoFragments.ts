/** The payload of one Bluetooth LE notification at the default MTU. */
export const NOTIFICATION_LENGTH = 20;

export function splitIntoFragments(text: string, fragmentLength: number): string[] {
  return Array.from({ length: Math.ceil(text.length / fragmentLength) }, (_, index) =>
    text.slice(index * fragmentLength, (index + 1) * fragmentLength),
  );
}
