import { parsePhoneNumberWithError } from 'libphonenumber-js/min';

/** `07700 900123` → `+447700900123`. `phoneNumber` must satisfy `phoneNumberSchema`. */
export function toE164(phoneNumber: string): string {
  return parsePhoneNumberWithError(phoneNumber, 'GB').number;
}
