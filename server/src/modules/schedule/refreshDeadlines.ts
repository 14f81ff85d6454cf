import { isDeepStrictEqual } from 'node:util';

import type { ScheduleItem } from '@tickover/contracts/schedule';

import type { Transaction } from '../../database/connection';
import { toUkDate } from '../../utils/ukTime';
import { rescheduleReminders } from '../reminders/scheduler';
import { updateServiceDeadlines } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { loadSchedule } from './loadSchedule';

/**
 * Stores the deadlines of `items` on the vehicle, where the Garage reads them, and reschedules its reminders.
 * Does nothing, and returns undefined, when the deadlines are unchanged.
 */
export async function applySchedule(
  transaction: Transaction,
  stored: VehicleRow,
  items: ScheduleItem[],
  now: Date,
): Promise<VehicleRow | undefined> {
  const serviceDeadlines = items.map(({ task, dueDate, dueMileage, isDueByMileage }) => ({
    task,
    dueDate,
    dueMileage,
    isDueByMileage,
  }));
  if (isDeepStrictEqual(serviceDeadlines, stored.serviceDeadlines)) return undefined;

  const vehicle = await updateServiceDeadlines(transaction, stored, serviceDeadlines);
  await rescheduleReminders(transaction, vehicle, now);
  return vehicle;
}

/** `applySchedule` for the stored schedule. Call it in the transaction of any change to a locked vehicle's records. */
export async function refreshServiceDeadlines(
  transaction: Transaction,
  vehicle: VehicleRow,
  now: Date,
): Promise<VehicleRow | undefined> {
  const hasSchedule = vehicle.serviceDeadlines.length > 0;
  if (!hasSchedule) return undefined;
  return applySchedule(transaction, vehicle, await loadSchedule(transaction, vehicle, toUkDate(now)), now);
}

/** Call it in the transaction of any change to a locked vehicle, which can also move its other deadlines. */
export async function refreshDeadlines(
  transaction: Transaction,
  vehicle: VehicleRow,
  now: Date,
): Promise<VehicleRow> {
  const rescheduledVehicle = await refreshServiceDeadlines(transaction, vehicle, now);
  if (rescheduledVehicle) return rescheduledVehicle;

  await rescheduleReminders(transaction, vehicle, now);
  return vehicle;
}
