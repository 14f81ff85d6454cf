import { normalizePostcode } from '@tickover/contracts/postcodes';
import type { OpeningPeriod } from '@tickover/contracts/providers';
import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js';
import { fix } from 'postcode';

import { SkippedRowError } from './fileReport';

export const ALL_DAY: OpeningPeriod = { opens: '00:00', closes: '24:00' };

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const TIME_PATTERN = /^([01]?\d|2[0-4])[:.]([0-5]\d)(?::\d\d)?$/;
const TWELVE_HOUR_TIME_PATTERN = /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))? ?([ap]m)$/;
const INITIALISMS = new Set(['MOT', 'UK', 'ATS', 'EG', 'AA', 'RAC', 'EV']);
const ABBREVIATIONS = new Set(['LTD', 'RD', 'ST', 'LN']);
const MINOR_WORDS = new Set(['AND', 'OF', 'ON', 'IN', 'UPON']);

export function requireText<Column extends string>(values: Record<Column, string>, column: Column): string {
  if (values[column] === '') throw new SkippedRowError(`${column} is empty`);
  return values[column];
}

/** For values below 1,000, where a comma can only be a decimal mark. A leading `'` is a spreadsheet's text prefix. */
export function parseDecimal(text: string): number | null {
  // Accounting formats write a negative number as (1.5) or 1.5-.
  const numberText = text
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(',', '.')
    .replace('\u2212', '-');
  return /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(numberText) ? Number(numberText) : null;
}

/** Corrects a letter O typed for a zero, and a padded district such as CF05. Returns empty text for no postcode. */
export function repairPostcode(text: string): string {
  const repairedText = fix(text.replace(/\s/g, '')).replace(/^([A-Z]+)0(\d )/, '$1$2');
  return normalizePostcode(repairedText) ?? '';
}

/** Returns the first number in `text`, in national format. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'GB');
  if (phoneNumber?.isPossible()) return phoneNumber.formatNational();
  return findPhoneNumbersInText(text, 'GB')[0]?.number.formatNational() ?? null;
}

function parseTwelveHourTime(text: string): string | null {
  const [, hourText, minute = '00', meridiem] = TWELVE_HOUR_TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!hourText) return null;

  const hour = (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

/** Returns `HH:mm`. */
function parseOpeningTime(text: string): string | null {
  const [, hour, minute] = TIME_PATTERN.exec(text) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : parseTwelveHourTime(text);
}

/** Returns null when either time is invalid or the two are equal. */
export function parseOpeningPeriod(opensText: string, closesText: string): OpeningPeriod | null {
  const opens = parseOpeningTime(opensText);
  const closes = parseOpeningTime(closesText);
  if (opens === null || closes === null || opens === closes) return null;
  return { opens, closes: closes === '00:00' || closes >= '23:59' ? ALL_DAY.closes : closes };
}

function formatWord(word: string, offset: number): string {
  if (offset > 0 && MINOR_WORDS.has(word)) return word.toLowerCase();
  if (word === 'MOTS') return 'MOTs';

  const isInitialism = INITIALISMS.has(word) || (!/[AEIOUY]/.test(word) && !ABBREVIATIONS.has(word));
  if (isInitialism || /\d/.test(word)) return word;

  const capitalizedWord = word.charAt(0) + word.slice(1).toLowerCase();
  return capitalizedWord.replace(/(?<=^Mc|^O['’])./, (letter) => letter.toUpperCase());
}

/** `JB MOT CENTRE LTD` → `JB MOT Centre Ltd`. Text that already has lower case keeps it. */
export function formatName(text: string): string {
  const name = text.trim().replace(/\s+/g, ' ');
  return name === name.toUpperCase() ? name.replace(/[\p{L}\d'’]+/gu, formatWord) : name;
}

/** Joins `lines` without the parts that they repeat, and ends with `postcode`. */
export function formatAddress(lines: string[], postcode: string): string {
  const parts = lines.flatMap((line) => line.split(/[,\n]/)).map(formatName);
  return [...new Set(parts.filter((part) => part !== postcode)), postcode].filter(Boolean).join(', ');
}
