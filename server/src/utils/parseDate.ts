import { addDaysToDate, isoDateSchema, type IsoDate } from '@tickover/contracts/common';
import type { ImportSettings } from '@tickover/contracts/imports';

import { toUkDate } from './ukTime';

type DateOrder = ImportSettings['dateOrder'];

const MAX_DATE_LENGTH = 60;
export const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const UTC_INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+Z$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN =
  /(t| at |,? )\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)?\s?([ap]m)?\s?(z|utc|gmt|bst)?([+-]\d{2}(:?\d{2})?)?$/;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)( of)?/;
const DATE_CHARACTERS_PATTERN = /^[a-z\d\s/.,'\p{Pd}]+$/u;

/** A spreadsheet counts days from this date when a cell has lost its date format. */
const SERIAL_EPOCH = '1899-12-30';
/** 1982 to 2036. */
const SERIAL_PATTERN = /^[34]\d{4}(?=$|[.,]\d+$)/;
/** Two-digit years below this are in the 2000s. */
const CENTURY_PIVOT = 50;

function buildDate(year: string, month: string, day: string): IsoDate | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return (
    isoDateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null
  );
}

function parseMonthName(text: string): string | null {
  const index = MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text));
  return index === -1 ? null : String(index + 1);
}

function splitDate(text: string): string[] {
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  return DATE_CHARACTERS_PATTERN.test(dateText) ? (dateText.match(/\d+|[a-z]+/g) ?? []) : [];
}

function parseWrittenDate(text: string, order: DateOrder): IsoDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const [first, second, third, ...otherParts] = splitDate(text);
  if (!first || !second || !third || otherParts.length > 0) return null;

  const leadingMonth = parseMonthName(first);
  const middleMonth = parseMonthName(second);
  if (leadingMonth) return buildDate(third, leadingMonth, second);
  if (first.length === 4) return buildDate(first, middleMonth ?? second, third);
  if (middleMonth || order === 'dayFirst') return buildDate(third, middleMonth ?? second, first);
  return buildDate(third, first, second);
}

/** Returns null when `text` is not a real date. `order` applies only when the day and month are both numbers. */
export function parseDate(text: string, order: DateOrder): IsoDate | null {
  const serial = SERIAL_PATTERN.exec(text)?.[0];
  if (serial) return addDaysToDate(SERIAL_EPOCH, Number(serial));

  const date = parseWrittenDate(text, order);
  const isUtcInstant = date !== null && UTC_INSTANT_PATTERN.test(text) && !Number.isNaN(Date.parse(text));
  return isUtcInstant ? toUkDate(new Date(text)) : date;
}

/** False for a serial number, which cannot be told from a mileage. */
export function isWrittenDate(text: string): boolean {
  return (parseWrittenDate(text, 'dayFirst') ?? parseWrittenDate(text, 'monthFirst')) !== null;
}
