import { countDaysBetween, countFullMonthsBetween, type IsoDate } from '@tickover/contracts/common';

import { i18n } from '../i18n/i18n';

const MAX_DAYS_SHOWN = 62;
const MAX_MONTHS_SHOWN = 23;

/** `20 days`, `4 months` or `2 years`, rounded down. `startDate` must not be after `endDate`. */
export function formatDateInterval(startDate: IsoDate, endDate: IsoDate): string {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount <= MAX_DAYS_SHOWN) return i18n.t('duration.days', { count: dayCount });

  const monthCount = countFullMonthsBetween(startDate, endDate);
  if (monthCount <= MAX_MONTHS_SHOWN) return i18n.t('duration.months', { count: monthCount });
  return i18n.t('duration.years', { count: Math.floor(monthCount / 12) });
}

/** `just now`, `5 minutes ago`, `3 hours ago` or `9 days ago`. */
export function formatTimeAgo(instant: string, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - Date.parse(instant)) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);

  if (minuteCount < 1) return i18n.t('timeAgo.justNow');
  if (hourCount < 1) return i18n.t('timeAgo.minutes', { count: minuteCount });
  if (hourCount < 24) return i18n.t('timeAgo.hours', { count: hourCount });
  return i18n.t('timeAgo.days', { count: Math.floor(hourCount / 24) });
}
