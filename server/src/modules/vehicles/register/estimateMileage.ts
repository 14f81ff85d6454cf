import { countDaysBetween, type IsoDate } from '@tickover/contracts/common';
import { calculateAnnualMileage, getMotReadings } from '@tickover/contracts/vehicles';

import type { MotTestValues } from '../tables';

const DAYS_PER_YEAR = 365;
const ROUNDING_MILES = 100;

/**
 * Projects the newest reading to `today` at the vehicle's annual mileage, for at most a year: a vehicle with
 * no later test is probably off the road. `motTests` must be newest first.
 */
export function estimateMileage(
  motTests: Pick<MotTestValues, 'date' | 'odometer'>[],
  today: IsoDate,
): number | null {
  const readings = getMotReadings(motTests);
  const newestReading = readings.at(-1);
  if (!newestReading) return null;

  const annualMileage = calculateAnnualMileage(readings);
  if (annualMileage === null) return newestReading.mileage;

  const elapsedYears = Math.min(countDaysBetween(newestReading.date, today) / DAYS_PER_YEAR, 1);
  const projectedMileage = newestReading.mileage + annualMileage * elapsedYears;
  return Math.max(newestReading.mileage, Math.round(projectedMileage / ROUNDING_MILES) * ROUNDING_MILES);
}
