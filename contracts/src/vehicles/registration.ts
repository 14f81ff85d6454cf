import { z } from 'zod';

/** Each pattern captures the two groups that a plate prints with a space between them. */
const PLATE_FORMATS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/, // Current: AB12 CDE
  /^([A-Z]\d{1,3})([A-Z]{3})$/, // Prefix: A123 BCD
  /^([A-Z]{3})(\d{1,3}[A-Z])$/, // Suffix: ABC 123D
  /^([A-Z]{1,3})(\d{1,4})$/, // Northern Ireland and dateless: ABZ 1234, A 1
  /^(\d{1,4})([A-Z]{1,3})$/, // Reversed dateless: 1234 AB
];

export function normalizeRegistration(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export const registrationSchema = z
  .string()
  .overwrite(normalizeRegistration)
  .regex(/^[A-Z0-9]{2,8}$/);

/** `AB12CDE` → `AB12 CDE`. A registration in no known format is returned unspaced. */
export function formatRegistration(registration: string): string {
  const plateFormat = PLATE_FORMATS.find((pattern) => pattern.test(registration));
  return plateFormat ? registration.replace(plateFormat, '$1 $2') : registration;
}
