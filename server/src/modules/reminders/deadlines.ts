import type { IsoDate } from '@tickover/contracts/common';
import type { ReminderKind } from '@tickover/contracts/reminders';

import { toUkDate } from '../../utils/ukTime';
import type { VehicleRow } from '../vehicles/tables';

/** A vehicle can have several deadlines of one kind. Those that also share `dueDate` share their reminders. */
export interface Deadline {
  kind: ReminderKind;
  dueDate: IsoDate;
  /** True once the date is known to have passed without renewal. */
  isOverdue: boolean;
}

export function listVehicleDeadlines(vehicle: VehicleRow, now: Date): Deadline[] {
  const { motDue, taxDue, insuranceRenewal } = vehicle;
  // MOT and tax are judged at the last sync, because the owner may have renewed since.
  const syncDate = toUkDate(vehicle.lastSyncedAt);
  const deadlines: Deadline[] = [];

  if (motDue) {
    deadlines.push({ kind: 'mot', dueDate: motDue, isOverdue: motDue < syncDate });
  }
  if (taxDue && vehicle.taxStatus !== 'sorn') {
    // Unlike an MOT certificate, tax does not cover its due date.
    deadlines.push({ kind: 'tax', dueDate: taxDue, isOverdue: taxDue <= syncDate });
  }
  if (insuranceRenewal) {
    deadlines.push({
      kind: 'insurance',
      dueDate: insuranceRenewal,
      isOverdue: insuranceRenewal < toUkDate(now),
    });
  }
  for (const { dueDate } of vehicle.serviceDeadlines) {
    deadlines.push({ kind: 'service', dueDate, isOverdue: dueDate < toUkDate(now) });
  }
  return deadlines;
}
