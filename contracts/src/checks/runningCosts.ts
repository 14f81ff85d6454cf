import type { CheckResult } from './results';

type ForecastYear = NonNullable<CheckResult<'runningCost'>['years']>[number];
type ForecastCategory = keyof ForecastYear['costsGbpPence'];

const FORECAST_CATEGORY_LABELS = new Map<ForecastCategory, string>([
  ['depreciation', 'Loss in value'],
  ['energy', 'Fuel or charging'],
  ['insurance', 'Insurance'],
  ['maintenance', 'Servicing and repairs'],
  ['tax', 'Tax'],
]);

/** Null when no amount is recorded. */
function sumRecorded(amounts: (number | null)[]): number | null {
  const recordedAmounts = amounts.filter((amount) => amount !== null);
  return recordedAmounts.length === 0 ? null : recordedAmounts.reduce((sum, amount) => sum + amount);
}

/** Null when the forecast holds no amount at all. */
export function summarizeForecast(result: CheckResult<'runningCost'>) {
  const years = [...(result.years ?? [])].sort((first, second) => first.year - second.year);
  const amounts = years.flatMap(({ costsGbpPence }) => Object.values(costsGbpPence));
  const totalGbpPence = sumRecorded(amounts);
  if (totalGbpPence === null) return null;

  return {
    years: years.map((year) => ({ ...year, totalGbpPence: sumRecorded(Object.values(year.costsGbpPence)) })),
    totalGbpPence,
    annualGbpPence: Math.round(totalGbpPence / years.length),
    /** False when some amount is not recorded, which makes every total a minimum. */
    isComplete: !amounts.includes(null),
    categories: [...FORECAST_CATEGORY_LABELS].map(([category, label]) => ({
      category,
      label,
      totalGbpPence: sumRecorded(years.map(({ costsGbpPence }) => costsGbpPence[category])),
    })),
  };
}
