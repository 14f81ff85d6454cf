import { isDeepStrictEqual } from 'node:util';

import type { ScheduleItem } from '@tickover/contracts/schedule';

import type { Transaction } from '../../database/connection';
import { toUkDate } from '../../utils/ukTime';
import { rescheduleReminders } from '../reminders/scheduler';
import { updateVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { loadSchedule } from './loadSchedule';

/** Stores the deadlines of `items` on the vehicle, where the Garage reads them, and reschedules its reminders. */
export async function applySchedule(
  transaction: Transaction,
  stored: VehicleRow,
  items: ScheduleItem[],
  now: Date,
): Promise<VehicleRow> {
  const serviceDeadlines = items.map(({ task, dueDate, dueMileage, isDueByMileage }) => ({
    task,
    dueDate,
    dueMileage,
    isDueByMileage,
  }));
  const isUnchanged = isDeepStrictEqual(serviceDeadlines, stored.serviceDeadlines);
  const vehicle = isUnchanged ? stored : await updateVehicle(transaction, stored.id, { serviceDeadlines });
  await rescheduleReminders(transaction, vehicle, now);
  return vehicle;
}

/** Call it in the transaction of any change to a vehicle or its records, with the vehicle locked. */
export async function refreshDeadlines(
  transaction: Transaction,
  vehicle: VehicleRow,
  now: Date,
): Promise<VehicleRow> {
  const hasSchedule = vehicle.serviceDeadlines.length > 0;
  const items = hasSchedule ? await loadSchedule(transaction, vehicle, toUkDate(now)) : [];
  return applySchedule(transaction, vehicle, items, now);
}
