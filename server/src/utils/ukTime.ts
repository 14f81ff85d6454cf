import { tzOffset } from '@date-fns/tz';
import { addDaysToDate, formatDate, type IsoDate } from '@tickover/contracts/common';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

const UK_TIME_ZONE = 'Europe/London';
const ukTimeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: UK_TIME_ZONE, timeStyle: 'short' });

export function toUkDate(instant: Date): IsoDate {
  const clockTimeAsUtc = addMinutes(instant, tzOffset(UK_TIME_ZONE, instant));
  return clockTimeAsUtc.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The instant at which UK clocks show `hour`:00 on `date`. */
export function toUkInstant(date: IsoDate, hour: number): Date {
  const clockTimeAsUtc = addHours(new Date(date), hour);
  // UK clocks change at 01:00 UTC, so this offset is right for every hour that occurs once on `date`.
  return addMinutes(clockTimeAsUtc, -tzOffset(UK_TIME_ZONE, clockTimeAsUtc));
}

/** The first instant after `now` at which UK clocks show `hour`:00. */
export function getNextUkInstant(now: Date, hour: number): Date {
  const today = toUkDate(now);
  const instantToday = toUkInstant(today, hour);
  return instantToday > now ? instantToday : toUkInstant(addDaysToDate(today, 1), hour);
}

/** `HH:mm`, as UK clocks show it at `instant`. */
export function toUkTime(instant: Date): string {
  return ukTimeFormat.format(instant);
}

/** `28 Jan 2027`, the UK date at `instant`. */
export function formatUkDate(instant: string | Date): string {
  return formatDate(toUkDate(new Date(instant)));
}
