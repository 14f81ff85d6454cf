import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { z } from 'zod';

export const MAX_NOTES_LENGTH = 5_000;
const MAX_MILEAGE = 2_000_000;

/** Trimmed user text. NUL is refused because PostgreSQL cannot store it in `text` or `jsonb`. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Text must not contain the NUL character');
}

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const mileageSchema = z.int().min(0).max(MAX_MILEAGE);

/** A phone number as typed, in UK national or international format. */
export const phoneNumberSchema = createTextSchema(30).refine((text) => isPossiblePhoneNumber(text, 'GB'), {
  params: { format: 'phoneNumber' },
});
