import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './dates';

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });
const poundsFormat = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });

/** `2027-01-28` → `28 Jan 2027` */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** `2027-01-28` → `28 Jan` */
export function formatDayAndMonth(date: IsoDate): string {
  return format(parseISO(date), 'd MMM');
}

/** `2027-01-28` → `28/01/2027`, the inverse of `parseUkDate`. */
export function formatNumericDate(date: IsoDate): string {
  return format(parseISO(date), 'dd/MM/yyyy');
}

/** `54200` → `54,200` */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `54200` → `54,200 miles` */
export function formatMiles(miles: number): string {
  return miles === 1 ? '1 mile' : `${formatInteger(miles)} miles`;
}

/** `2, 'day'` → `2 days` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `799500` → `£7,995`, rounded to the pound. */
export function formatWholePounds(amountGbpPence: number): string {
  return `£${formatInteger(amountGbpPence / 100)}`;
}

/** `28 Jan 2027, 14:05`, in the time zone of `instant` (the process's, for a string or a plain Date). */
export function formatDateTime(instant: string | Date): string {
  return format(instant, 'd MMM yyyy, HH:mm');
}

/** `999` → `£9.99` */
export function formatPounds(amountGbpPence: number): string {
  return poundsFormat.format(amountGbpPence / 100);
}

/** `139.9` → `139.9p` */
export function formatPence(amountPence: number): string {
  return `${amountPence.toFixed(1)}p`;
}

/** `2027-01-28` → `January 2027` */
export function formatMonth(date: IsoDate): string {
  return format(parseISO(date), 'MMMM yyyy');
}
