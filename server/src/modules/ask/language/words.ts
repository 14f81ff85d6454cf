import { MONTH_NAMES } from '../../../utils/parseDate';

export const MONTH_WORDS = [...MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]), 'sept'];

// Parts of regular expressions.
export const MONTH_SOURCE = `(?:${MONTH_WORDS.join('|')})`;
export const YEAR_SOURCE = '(?:19[6-9]|20\\d)\\d';

const YEAR_PATTERN = new RegExp(`^${YEAR_SOURCE}$`);
const MONTH_COMMA_YEAR_PATTERN = new RegExp(`\\b(${MONTH_SOURCE}), (${YEAR_SOURCE})\\b`, 'g');
/** The year of "March and April 2024" belongs to both months, which become separate clauses. */
const MONTH_PAIR_PATTERN = new RegExp(`\\b(${MONTH_SOURCE}) and (${MONTH_SOURCE}) (${YEAR_SOURCE})\\b`, 'g');

/** Elsewhere a spring is part of the suspension. */
const SPRING_SEASON_PATTERN =
  /(?<=\b(last|this|in|during|over|since|from|until|before|after) (the )?)spring\b|\bspring(?= (of|last|this|\d+)\b)/g;

/** Splits a comma-separated list that may span lines. */
export function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

/** Lower-cases `text`, removes the punctuation inside words, and writes "and" between list items. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/\bm[. ]o[. ]t\b\.?/g, 'mot')
    .replace(/(?<=\d),(?=\d)/g, '')
    .replace(/(?<=\d)\.(?=\d)/g, ' ')
    .replace(SPRING_SEASON_PATTERN, 'springtime')
    .replace(/\bhow (old|long|much|big)s\b/g, 'how $1 is')
    .replace(/\b(mot|tax|insurance)[ /](?=(?:mot|tax|insurance)\b)/g, '$1 and ')
    .replace(/[&+]/g, ' and ')
    .replace(/\bbetween (\w+(?: \d{4})?) and\b/g, '$1 to')
    .replace(MONTH_COMMA_YEAR_PATTERN, '$1 $2')
    .replace(MONTH_PAIR_PATTERN, '$1 $3 and $2 $3');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\d]+/gu) ?? [];
}

export function isFaultCode(word: string): boolean {
  return /^[pcbu][0-3][0-9a-f]{3}$/.test(word);
}

export function isYear(word: string): boolean {
  return YEAR_PATTERN.test(word);
}
