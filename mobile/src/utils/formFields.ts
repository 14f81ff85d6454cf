import { parsePoundsToPence, parseUkDate, parseUkNumber } from '@tickover/contracts/common';
import { z } from 'zod';

/** A form field holds text. These schemas parse it, and are piped into the contract's schema for the value. */
function createParsedField<Value>(parseText: (text: string) => Value | null, format: string) {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;

      context.issues.push({ code: 'custom', input: text, params: { format } });
      return z.NEVER;
    });
}

export const dateField = createParsedField(parseUkDate, 'date');
export const numberField = createParsedField(parseUkNumber, 'number');
/** Parses pounds into pence. */
export const poundsField = createParsedField(parsePoundsToPence, 'pounds');

/** Blank text becomes null; other text must satisfy `field`. */
export function allowBlank<Value>(field: z.ZodType<Value, string | null>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}
