import {
  countDaysBetween,
  countFullMonthsBetween,
  formatCount,
  formatDate,
  type IsoDate,
} from '@tickover/contracts/common';

const MAX_EXACT_DAY_COUNT = 90;
const MAX_LIST_LENGTH = 10;

const listFormat = new Intl.ListFormat('en-GB');

/** `fuel, tax and tyres` */
export function joinWithAnd(items: string[]): string {
  return listFormat.format(items);
}

/** Leaves out the sentences whose condition was not met. */
export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinParagraphs(...paragraphs: (string | false | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatList(introduction: string, items: string[]): string {
  const lines = items.slice(0, MAX_LIST_LENGTH).map((item) => `• ${item}`);
  if (items.length > MAX_LIST_LENGTH) lines.push(`• And ${items.length - MAX_LIST_LENGTH} more`);
  return [introduction, ...lines].join('\n');
}

/** `20 days`, `5 months` or `3 years`, rounded down. */
export function formatInterval(startDate: IsoDate, endDate: IsoDate): string {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount <= MAX_EXACT_DAY_COUNT) return formatCount(dayCount, 'day');

  const monthCount = countFullMonthsBetween(startDate, endDate);
  return monthCount < 24
    ? formatCount(monthCount, 'month')
    : formatCount(Math.floor(monthCount / 12), 'year');
}

/** `28 Jan 2027, in 20 days` or `3 Jan 2027, 5 days ago` */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return `${formatDate(date)}, which is today`;
  if (date > today) return `${formatDate(date)}, in ${formatInterval(today, date)}`;
  return `${formatDate(date)}, ${formatInterval(date, today)} ago`;
}
