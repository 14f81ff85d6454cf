import { TZDate } from '@date-fns/tz';
import { addDaysToDate, formatDate, toIsoDate, type IsoDate } from '@tickover/contracts/common';

const UK_TIME_ZONE = 'Europe/London';
const ukTimeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: UK_TIME_ZONE, timeStyle: 'short' });

export function toUkDate(instant: Date): IsoDate {
  return toIsoDate(new TZDate(instant, UK_TIME_ZONE));
}

/** The instant at which UK clocks show `hour`:00 on `date`. */
export function toUkInstant(date: IsoDate, hour: number): Date {
  const day = new Date(date);
  const ukTime = new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour, UK_TIME_ZONE);
  return new Date(ukTime.getTime());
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
