import {
  addDaysToDate,
  addMonthsToDate,
  formatDate,
  formatMonth,
  toIsoDate,
  type IsoDate,
} from '@tickover/contracts/common';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { isYear } from './words';

/** Both dates are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
  /** Completes a sentence: `in 2026`, `since 1 Mar 2026`. */
  label: string;
}

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const NUMBER_NAMES = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const UNITS = ['day', 'week', 'month', 'year'] as const;
type Unit = (typeof UNITS)[number];

export const PERIOD_WORDS = [
  ...MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]),
  ...NUMBER_NAMES,
  ...UNITS,
  ...'sept last past since ago today yesterday'.split(' '),
];

function subtractUnits(date: IsoDate, count: number, unit: Unit): IsoDate {
  if (unit === 'day' || unit === 'week') return addDaysToDate(date, -count * (unit === 'week' ? 7 : 1));
  return addMonthsToDate(date, -count * (unit === 'year' ? 12 : 1));
}

/** The calendar day, week, month or year that contains `date`. */
function getCalendarPeriod(date: IsoDate, unit: Unit): Period {
  switch (unit) {
    case 'day':
      return { from: date, to: date, label: `on ${formatDate(date)}` };
    case 'week': {
      const from = toIsoDate(startOfISOWeek(parseISO(date)));
      return { from, to: addDaysToDate(from, 6), label: `in the week of ${formatDate(from)}` };
    }
    case 'month': {
      const from = `${date.slice(0, 7)}-01`;
      return { from, to: addDaysToDate(addMonthsToDate(from, 1), -1), label: `in ${formatMonth(from)}` };
    }
    case 'year': {
      const year = date.slice(0, 4);
      return { from: `${year}-01-01`, to: `${year}-12-31`, label: `in ${year}` };
    }
  }
}

function parseCount(word = ''): number | undefined {
  if (/^[1-9]\d{0,2}$/.test(word)) return Number(word);
  return NUMBER_NAMES.includes(word) ? NUMBER_NAMES.indexOf(word) + 1 : undefined;
}

/** Parses "this year", "two years ago" or "the last 6 months" around the unit at `index`. */
function parseRelativePeriod(words: string[], index: number, today: IsoDate): Period | undefined {
  const word = words[index];
  if (word === 'today') return getCalendarPeriod(today, 'day');
  if (word === 'yesterday') return getCalendarPeriod(addDaysToDate(today, -1), 'day');

  const unit = UNITS.find((name) => word === name || word === `${name}s`);
  if (!unit) return undefined;

  const previousWord = words[index - 1];
  const count = parseCount(previousWord);
  if (words[index + 1] === 'ago') return getCalendarPeriod(subtractUnits(today, count ?? 1, unit), unit);
  if (count || previousWord === 'past' || (previousWord === 'last' && words[index - 2] === 'the')) {
    const from = addDaysToDate(subtractUnits(today, count ?? 1, unit), 1);
    return {
      from,
      to: today,
      label: count && count > 1 ? `in the last ${count} ${unit}s` : `in the last ${unit}`,
    };
  }
  if (previousWord === 'last') return getCalendarPeriod(subtractUnits(today, 1, unit), unit);
  return previousWord === 'this' ? getCalendarPeriod(today, unit) : undefined;
}

/** Returns 1 to 12. "May" is a month only after a preposition or before a year. */
function parseMonth(words: string[], index: number): number | undefined {
  const word = words[index] ?? '';
  const hasDateContext =
    /^(in|since|for|from|to|about|and)$/.test(words[index - 1] ?? '') || isYear(words[index + 1] ?? '');
  if (word.length < 3 || (word === 'may' && !hasDateContext)) return undefined;
  return MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1 || undefined;
}

/** A month with no year is its most recent occurrence. */
function getMonthPeriod(month: number, year: string | undefined, today: IsoDate): Period {
  const date = `${year ?? today.slice(0, 4)}-${String(month).padStart(2, '0')}-01`;
  return getCalendarPeriod(year === undefined && date > today ? addMonthsToDate(date, -12) : date, 'month');
}

function listPeriods(words: string[], today: IsoDate): Period[] {
  const periodsByIndex = words.map((word, index) =>
    isYear(word) ? getCalendarPeriod(`${word}-01-01`, 'year') : parseRelativePeriod(words, index, today),
  );
  const monthPeriods = words.flatMap((_, index) => {
    const month = parseMonth(words, index);
    const year = periodsByIndex.slice(index).find(Boolean)?.from.slice(0, 4);
    return month ? getMonthPeriod(month, year, today) : [];
  });
  return monthPeriods.length > 0 ? monthPeriods : periodsByIndex.filter((period) => period !== undefined);
}

/** Several periods, as in "2023 to 2025", give the range that covers them. */
export function extractPeriod(words: string[], today: IsoDate): Period | undefined {
  const periods = listPeriods(words, today).sort((first, second) => first.from.localeCompare(second.from));
  const [firstPeriod] = periods;
  if (!firstPeriod) return undefined;

  const { from } = firstPeriod;
  if (words.includes('since')) return { from, to: today, label: `since ${formatDate(from)}` };

  const { to } = periods.at(-1) ?? firstPeriod;
  return to <= firstPeriod.to
    ? firstPeriod
    : { from, to, label: `from ${formatDate(from)} to ${formatDate(to)}` };
}

export function isInPeriod(date: IsoDate, period: Period | undefined): boolean {
  return period === undefined || (date >= period.from && date <= period.to);
}
