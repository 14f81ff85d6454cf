import { countDaysBetween, type IsoDate } from '../common';
import type { MotTest } from './schemas';

export const DAYS_PER_YEAR = 365.25;
const MIN_DAYS_FOR_ANNUAL_MILEAGE = 90;
/** Tests this close together are a test and its retest, not separate years. */
const RETEST_WINDOW_DAYS = 60;
/** A section number and its optional clauses, such as `(1.1.13 (a) (ii))`, but not a measurement: `(2.5mm)`. */
const MANUAL_REFERENCE_PATTERN = /\s*\(\d+\.\d+(\.\w+)*(\s*\(\w+\))*\)\s*$/;

export interface MileageReading {
  date: IsoDate;
  mileage: number;
}

export interface RecurringAdvisory {
  text: string;
  /** How many MOTs noted it, counting a test and its retest once. */
  motCount: number;
}

/** Returns the readings oldest first. `motTests` must be newest first. */
export function getMotReadings(motTests: Pick<MotTest, 'date' | 'odometer'>[]): MileageReading[] {
  return motTests
    .flatMap(({ date, odometer }) => (odometer === null ? [] : [{ date, mileage: odometer }]))
    .reverse();
}

/** Returns the latest pair of consecutive readings in which the mileage fell. Same-day readings are ignored. */
export function findMileageDrop(
  readings: MileageReading[],
): { previous: MileageReading; current: MileageReading } | null {
  let mileageDrop = null;
  for (const [index, current] of readings.entries()) {
    const previous = readings[index - 1];
    if (previous && previous.date < current.date && previous.mileage > current.mileage) {
      mileageDrop = { previous, current };
    }
  }
  return mileageDrop;
}

/** Miles per year since the latest mileage drop, or over all `readings` (oldest first) when there is none. */
export function calculateAnnualMileage(readings: MileageReading[]): number | null {
  // The last reading of a day is used, because a retest can correct a mistyped one.
  const dailyReadings = readings.filter((reading, index) => reading.date !== readings[index + 1]?.date);
  const firstReading = findMileageDrop(dailyReadings)?.current ?? dailyReadings[0];
  const lastReading = dailyReadings.at(-1);
  if (!firstReading || !lastReading) return null;

  const elapsedDays = countDaysBetween(firstReading.date, lastReading.date);
  if (elapsedDays < MIN_DAYS_FOR_ANNUAL_MILEAGE) return null;
  return Math.round(((lastReading.mileage - firstReading.mileage) / elapsedDays) * DAYS_PER_YEAR);
}

/** Removes the trailing inspection manual reference: `Tyre worn (5.2.3 (e))` → `Tyre worn`. */
export function stripManualReference(defectText: string): string {
  return defectText.replace(MANUAL_REFERENCE_PATTERN, '');
}

function countMotsWithAdvisory(motTests: MotTest[], advisoryText: string): number {
  const isSameAdvisory = (text: string) =>
    stripManualReference(text).toLowerCase() === advisoryText.toLowerCase();
  const dates = motTests.filter((test) => test.advisories.some(isSameAdvisory)).map((test) => test.date);

  return dates.filter((date, index) => {
    const laterDate = dates[index - 1];
    return laterDate === undefined || countDaysBetween(date, laterDate) > RETEST_WINDOW_DAYS;
  }).length;
}

/** Returns the newest test's advisories that an earlier MOT also noted. `motTests` must be newest first. */
export function findRecurringAdvisories(motTests: MotTest[]): RecurringAdvisory[] {
  const newestAdvisories = new Set(motTests[0]?.advisories.map(stripManualReference));
  return [...newestAdvisories]
    .map((text) => ({ text, motCount: countMotsWithAdvisory(motTests, text) }))
    .filter((advisory) => advisory.motCount > 1);
}
