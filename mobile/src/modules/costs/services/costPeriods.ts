import { addMonthsToDate, formatMonth, type IsoDate } from '@tickover/contracts/common';
import type { CostPeriod, MonthlyCost } from '@tickover/contracts/costs';

import { i18n } from '../../../i18n/i18n';

const MONTHS_PER_YEAR = 12;

const t = i18n.getFixedT(null, 'costs');

export interface PeriodOption {
  /** Identifies the period in the cache. Its dates cannot, because they move while the phone is offline. */
  value: string;
  label: string;
  heading: string;
  period: CostPeriod;
}

/** The total of one month or one year. */
export interface CostBucket {
  name: string;
  shortName: string;
  totalGbpPence: number;
}

/** The current month and the eleven before it. */
export function getRecentPeriod(today: IsoDate): PeriodOption {
  const from = addMonthsToDate(`${today.slice(0, 7)}-01`, 1 - MONTHS_PER_YEAR);
  return {
    value: 'recent',
    label: t('periods.recent'),
    heading: t('headings.recent', { month: formatMonth(from) }),
    period: { from, to: today },
  };
}

function getYearPeriod(year: number): PeriodOption {
  const period = { from: `${year}-01-01`, to: `${year}-12-31` };
  return { value: String(year), label: String(year), heading: t('headings.year', { year }), period };
}

export function listPeriodOptions(today: IsoDate): PeriodOption[] {
  const year = Number(today.slice(0, 4));
  const allTime = { value: 'all', label: t('periods.all'), heading: t('headings.all'), period: {} };
  return [getRecentPeriod(today), getYearPeriod(year), getYearPeriod(year - 1), allTime];
}

function sumMonths(months: MonthlyCost[], datePrefix: string): number {
  return months
    .filter(({ month }) => month.startsWith(datePrefix))
    .reduce((total, { totalGbpPence }) => total + totalGbpPence, 0);
}

/** Oldest first and with no gaps: twelve months from `period.from`, or each year when it has no start. */
export function listCostBuckets(months: MonthlyCost[], { from }: CostPeriod): CostBucket[] {
  if (from !== undefined) {
    return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
      const month = addMonthsToDate(from, index);
      const name = formatMonth(month);
      return { name, shortName: name.charAt(0), totalGbpPence: sumMonths(months, month) };
    });
  }

  const years = months.map(({ month }) => Number(month.slice(0, 4)));
  const firstYear = Math.min(...years);
  return Array.from({ length: Math.max(...years) - firstYear + 1 }, (_, index) => {
    const name = String(firstYear + index);
    return { name, shortName: `'${name.slice(2)}`, totalGbpPence: sumMonths(months, name) };
  });
}
