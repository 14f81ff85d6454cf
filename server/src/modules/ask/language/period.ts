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

import { MONTH_NAMES } from '../../../utils/parseDate';
import { MONTH_SOURCE, MONTH_WORDS, YEAR_SOURCE } from './words';

/** Both dates are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
  /** Completes a sentence: `in 2026`, `since 1 Mar 2026`. */
  label: string;
}

const NUMBER_NAMES = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const UNITS = ['day', 'week', 'month', 'year'] as const;
type Unit = (typeof UNITS)[number];

/** Each names a time whose dates are not read. */
const VAGUE_TIME_WORDS = `springtime summer summertime autumn winter wintertime season christmas xmas easter
  holiday holidays lockdown quarter q1 q2 q3 q4 fortnight weekend decade
  monday tuesday wednesday thursday friday saturday sunday`.split(/\s+/);

export const PERIOD_WORDS = [
  ...MONTH_WORDS,
  ...NUMBER_NAMES,
  ...UNITS,
  ...VAGUE_TIME_WORDS,
  ...'last past since ago today yesterday before after until during over few couple'.split(' '),
];

const UNIT_SOURCE = `(${UNITS.join('|')})s?`;
const COUNT_SOURCE = `([1-9]\\d{0,2}|${NUMBER_NAMES.join('|')})`;

function buildPhrasePattern(sources: string[], flags?: string): RegExp {
  return new RegExp(`\\b(${sources.join('|')})\\b`, flags);
}

/** A span is one phrase with known dates. A period is a span, the time since one, or a range of two. */
const SPAN_PATTERN = buildPhrasePattern(
  [
    `(this |last )?${MONTH_SOURCE}( (of )?(${YEAR_SOURCE}|this year|last year))?`,
    YEAR_SOURCE,
    'today|yesterday',
    `(a|${COUNT_SOURCE}) ${UNIT_SOURCE} ago`,
    `(last|past|previous|in|over) ${COUNT_SOURCE} ${UNIT_SOURCE}(?!s? old)`,
    `(the last|past|this|current|last|previous) ${UNIT_SOURCE}`,
  ],
  'g',
);

// These three match a clause in which each span has been replaced by `SPAN`.
const RANGE_PATTERN = /SPAN ((up )?(to|until|till|through) )?SPAN/;
const OPEN_END_PATTERN = /since (the )?((start|beginning) of )?SPAN|SPAN (onwards|(to|until) (now|date))/;
const UNCLEAR_PATTERN = buildPhrasePattern([
  `(${VAGUE_TIME_WORDS.join('|')})(?! tyre)`,
  '(before|after|until|till|up to|prior to|by|early|mid|late|next) SPAN',
  '(start|beginning|middle|end|half|rest) of (the )?(SPAN|week|month|year)',
  // A day of the month, or a year of two digits.
  '\\d\\d?(st|nd|rd|th)? (of )?SPAN|SPAN \\d\\d?(st|nd|rd|th)?|in \\d\\d',
  '(last|past|first|next) (\\w+ ){0,3}(days|weeks|months|years)',
  `(first|next|calendar|financial) ${UNIT_SOURCE}|${UNIT_SOURCE} (ago|before)`,
  // An event other than buying the vehicle, which is the start of its data.
  'since(?! new| (i|ive|we|weve) (have )?(bought|got|had|owned|purchased))',
  '(before|after) (the|my|its)|first (mot|test)',
]);
const MODAL_MAY_PATTERN = /^may (?=i |we )|\b(i|we|you|it|that|what|much) may\b/g;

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

function parseCount(word: string): number | undefined {
  if (/^\d+$/.test(word)) return Number(word);
  return NUMBER_NAMES.includes(word) ? NUMBER_NAMES.indexOf(word) + 1 : undefined;
}

/** Parses "this year", "two years ago" or "the last 6 months". */
function parseRelativeSpan(span: string, unit: Unit, today: IsoDate): Period {
  if (/^(this|current) /.test(span)) return getCalendarPeriod(today, unit);

  const count = span.split(' ').map(parseCount).find(Boolean);
  const startDate = subtractUnits(today, count ?? 1, unit);
  const endsToday = !span.endsWith('ago') && (count !== undefined || /^(the last|past) /.test(span));
  if (!endsToday) return getCalendarPeriod(startDate, unit);

  const label = count && count > 1 ? `in the last ${count} ${unit}s` : `in the last ${unit}`;
  return { from: addDaysToDate(startDate, 1), to: today, label };
}

/** A month with no year is its last occurrence up to `maxDate`. */
function parseMonthSpan(span: string, monthIndex: number, today: IsoDate, maxDate: IsoDate): Period {
  const yearSpan = /\d{4}|(this|last) year/.exec(span)?.[0];
  let latestStart = maxDate;
  if (yearSpan) latestStart = parseSpan(yearSpan, today).to;
  else if (span.startsWith('last')) latestStart = addMonthsToDate(today, -1);

  const date = `${latestStart.slice(0, 4)}-${String(monthIndex + 1).padStart(2, '0')}-01`;
  return getCalendarPeriod(date > latestStart ? addMonthsToDate(date, -12) : date, 'month');
}

/** `span` must match `SPAN_PATTERN`. */
function parseSpan(span: string, today: IsoDate, maxDate = today): Period {
  if (span === 'today') return getCalendarPeriod(today, 'day');
  if (span === 'yesterday') return getCalendarPeriod(addDaysToDate(today, -1), 'day');

  const monthIndex = MONTH_NAMES.findIndex((name) => span.includes(name.slice(0, 3)));
  if (monthIndex !== -1) return parseMonthSpan(span, monthIndex, today, maxDate);

  const unit = UNITS.find((name) => span.includes(name));
  return unit ? parseRelativeSpan(span, unit, today) : getCalendarPeriod(`${span}-01-01`, 'year');
}

/** A month with no year takes it from the other end: "November to February 2026" starts in 2025. */
function parseRange(startSpan: string, endSpan: string, today: IsoDate): Period | 'unclear' {
  const { from } = parseSpan(startSpan, today, parseSpan(endSpan, today).to);
  const { to } = parseSpan(endSpan, today, addMonthsToDate(from, 11));
  return from <= to ? { from, to, label: `from ${formatDate(from)} to ${formatDate(to)}` } : 'unclear';
}

/** Returns `unclear` when `words` name a time, such as "last winter", whose dates would be a guess. */
export function extractPeriod(words: string[], today: IsoDate): Period | 'unclear' | undefined {
  const text = words
    .join(' ')
    .replace(MODAL_MAY_PATTERN, '')
    .replace(/\byr(?=s?\b)/g, 'year')
    .replace(/\b(?<!this )(year to date|ytd)\b/, 'this year');
  const [startSpan, endSpan, ...otherSpans] = text.match(SPAN_PATTERN) ?? [];
  const template = text.replace(SPAN_PATTERN, 'SPAN');
  const remainder = template.replace(RANGE_PATTERN, 'SPAN').replace(OPEN_END_PATTERN, 'SPAN');

  if (UNCLEAR_PATTERN.test(remainder) || otherSpans.length > 0) return 'unclear';
  if (startSpan === undefined) return undefined;
  if (endSpan) return RANGE_PATTERN.test(template) ? parseRange(startSpan, endSpan, today) : 'unclear';

  const period = parseSpan(startSpan, today);
  if (!OPEN_END_PATTERN.test(template)) return period;
  return { from: period.from, to: today, label: `since ${formatDate(period.from)}` };
}

export function isInPeriod(date: IsoDate, period: Period | undefined): boolean {
  return period === undefined || (date >= period.from && date <= period.to);
}
