import { isoDateSchema, type IsoDate } from './dates';

const UK_DATE_PATTERN = /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/;
const UK_NUMBER_PATTERN = /^(\d{1,3}([, ]\d{3})+|\d*)(\.\d*)?$/;

/** Parses a day-first date such as `28/01/2027` or `1.2.2027`. Returns null when it is not a real date. */
export function parseUkDate(text: string): IsoDate | null {
  const [, day = '', month = '', year = ''] = UK_DATE_PATTERN.exec(text.trim()) ?? [];
  const result = isoDateSchema.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
  return result.success ? result.data : null;
}

/** Parses `47,671` or `53.8`. Returns null for other text, including a comma that does not group thousands. */
export function parseUkNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (!/\d/.test(trimmedText) || !UK_NUMBER_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(/[, ]/g, ''));
}

/** Parses `£7,995` or `7995.00` into pence. Returns null when the text is not an amount. */
export function parsePoundsToPence(text: string): number | null {
  const pounds = parseUkNumber(text.trim().replace(/^£/, ''));
  return pounds === null ? null : Math.round(pounds * 100);
}
