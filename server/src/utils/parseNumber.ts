import { parseUkNumber } from '@tickover/contracts/common';
import type { ImportSettings } from '@tickover/contracts/imports';

export type DecimalSeparator = ImportSettings['decimalSeparator'];

const MAX_NUMBER_LENGTH = 40;
/** A sign or currency, the digits, and a unit. */
const NUMBER_PATTERN = /^((?:[-−–+(£$€\s]|gbp|usd|eur)*)([.,]?\d(?:[\d.,'’\s]*\d)?)\s*(\D*)$/i;
const SCIENTIFIC_PATTERN = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
/** Either 1234 or 1.234. */
const AMBIGUOUS_DIGITS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface ParsedNumber {
  value: number;
  /** In lower case: `£`, `p`, `km` or whatever else surrounds the digits. */
  unit: string;
}

function splitNumber(text: string) {
  const match = text.length <= MAX_NUMBER_LENGTH ? NUMBER_PATTERN.exec(text) : null;
  const [, prefix = '', digits = '', suffix = ''] = match ?? [];
  return {
    digits: digits.replace(/['’\s]/g, ' '),
    isNegative: /[-−–(]/.test(prefix) || suffix === '-',
    unit: (prefix + suffix).replace(/[-−–+().\s]/g, '').toLowerCase(),
  };
}

function findDecimalSeparator(digits: string): DecimalSeparator | null {
  const separators = digits.match(/[.,]/g) ?? [];
  if (separators.length === 0 || AMBIGUOUS_DIGITS_PATTERN.test(digits)) return null;

  // The last separator is the decimal one, unless it is repeated and so groups thousands.
  const isLastPoint = separators.at(-1) === '.';
  const isLastRepeated = separators.at(-1) === separators.at(-2);
  return isLastPoint === isLastRepeated ? 'comma' : 'point';
}

/** Returns the decimal separator that `text` must have, or null when it reads with either. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const { digits, unit } = splitNumber(text);
  return findDecimalSeparator(digits) ?? (unit === '£' && digits.includes(',') ? 'point' : null);
}

export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_DIGITS_PATTERN.test(splitNumber(text).digits);
}

/** Returns null when `text` is not a number. `defaultSeparator` applies only to an ambiguous number. */
export function parseNumber(text: string, defaultSeparator: DecimalSeparator): ParsedNumber | null {
  if (SCIENTIFIC_PATTERN.test(text)) return { value: Number(text.replace(',', '.')), unit: '' };

  const { digits, isNegative, unit } = splitNumber(text);
  const hasDecimalComma = (findDecimalSeparator(digits) ?? defaultSeparator) === 'comma';
  const value = parseUkNumber(hasDecimalComma ? digits.replaceAll('.', ' ').replace(',', '.') : digits);
  if (value === null) return null;
  return { value: isNegative && value > 0 ? -value : value, unit };
}

/** For a file whose decimal separator cannot be asked for. Returns null for a unit that is not in `units`. */
export function parseQuantity(text: string, units: string[]): number | null {
  // `45.000` is 45 in the UK and 45,000 in much of Europe.
  if (text.includes('.') && isAmbiguousNumber(text)) return null;
  const quantity = parseNumber(text, 'point');
  return quantity && ['', ...units].includes(quantity.unit) ? quantity.value : null;
}

export function parsePriceGbpPence(text: string): number | null {
  const pounds = parseQuantity(text, ['£', 'gbp']);
  return pounds === null || pounds < 0 ? null : Math.round(pounds * 100);
}
