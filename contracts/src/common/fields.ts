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

/** iOS wraps a number copied from Contacts in these invisible characters. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;

/** A phone number as typed, in UK national or international format. */
export const phoneNumberSchema = createTextSchema(30)
  .overwrite((text) => text.replace(DIRECTION_MARKS, ''))
  .refine((text) => isPossiblePhoneNumber(text, 'GB'), {
    params: { format: 'phoneNumber' },
  });
