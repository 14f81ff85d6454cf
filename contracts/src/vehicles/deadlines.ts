import {
  addDaysToDate,
  addMonthsToDate,
  getDueStatus,
  MS_PER_DAY,
  type DueStatus,
  type IsoDate,
} from '../common';
import type { Vehicle } from './schemas';

const STALE_AFTER_DAYS = 7;
const HISTORIC_VEHICLE_AGE_YEARS = 40;

/** Tax due on a date does not cover that date, whereas an MOT certificate covers its expiry date. */
export function getTaxDueStatus(
  vehicle: Pick<Vehicle, 'taxStatus' | 'taxDue'>,
  today: IsoDate,
): DueStatus | 'sorn' {
  if (vehicle.taxStatus === 'sorn') return 'sorn';
  if (vehicle.taxStatus === 'untaxed' || vehicle.taxDue === today) return 'overdue';
  if (vehicle.taxStatus === 'taxed' && vehicle.taxDue === null) return 'valid';
  return getDueStatus(vehicle.taxDue, today);
}

/** The first test date that keeps the renewal date: a month less a day before `motDue`. */
export function getEarliestMotDate(motDue: IsoDate): IsoDate {
  return addDaysToDate(addMonthsToDate(motDue, -1), 1);
}

/** Age alone does not decide the exemption, so callers must present this as a possibility. */
export function isPossiblyMotExempt(vehicle: Pick<Vehicle, 'year'>, today: IsoDate): boolean {
  return Number(today.slice(0, 4)) - vehicle.year > HISTORIC_VEHICLE_AGE_YEARS;
}

export function isSyncStale(lastSyncedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(lastSyncedAt) > STALE_AFTER_DAYS * MS_PER_DAY;
}
