import { countDaysBetween } from '@tickover/contracts/common';

import type { Transaction } from '../../database/connection';
import { getUser } from '../account/queries';
import type { VehicleRow } from '../vehicles/tables';
import { listVehicleDeadlines, type Deadline } from './deadlines';
import { getReminderKey, planReminders } from './planReminders';
import { updateReminderStates, listUncancelledReminders, scheduleReminders } from './queries';
import type { PlannedReminder, ReminderRow } from './tables';

/** A service date that moves by at most this many days is still the same deadline. */
const MAX_PROJECTION_SHIFT_DAYS = 21;

function hasDeadline(reminder: ReminderRow, deadlines: Deadline[]): boolean {
  return deadlines.some(({ kind, dueDate }) => kind === reminder.kind && dueDate === reminder.dueDate);
}

/** A reminder whose time has passed is in no plan, but must still be delivered while its deadline stands. */
function isAwaitingDelivery(reminder: ReminderRow, deadlines: Deadline[], now: Date): boolean {
  return hasDeadline(reminder, deadlines) && reminder.sendAt <= now;
}

/** Each mileage reading moves a projected service date, which must not repeat a reminder that was sent. */
function isRepeatOfSentReminder(
  planned: PlannedReminder,
  storedReminders: ReminderRow[],
  deadlines: Deadline[],
): boolean {
  if (planned.kind !== 'service') return false;

  return storedReminders
    .filter(
      ({ kind, state, leadDays }) => kind === 'service' && state === 'sent' && leadDays === planned.leadDays,
    )
    .filter((reminder) => !hasDeadline(reminder, deadlines))
    .some(({ dueDate }) => Math.abs(countDaysBetween(dueDate, planned.dueDate)) <= MAX_PROJECTION_SHIFT_DAYS);
}

/**
 * Makes the stored reminders match the vehicle's deadlines. Idempotent. Call it in the transaction of any
 * change to a deadline, with the vehicle locked.
 */
export async function rescheduleReminders(
  transaction: Transaction,
  vehicle: VehicleRow,
  now: Date,
): Promise<void> {
  const { reminderLeadDays } = await getUser(transaction, vehicle.userId);
  const deadlines = listVehicleDeadlines(vehicle, now);
  const plannedByKey = new Map(
    planReminders(deadlines, reminderLeadDays, now).map((reminder) => [getReminderKey(reminder), reminder]),
  );

  const storedReminders = await listUncancelledReminders(transaction, vehicle.id);
  const storedKeys = new Set(storedReminders.map(getReminderKey));

  const missingReminders = [...plannedByKey.values()]
    .filter((reminder) => !storedKeys.has(getReminderKey(reminder)))
    .filter((reminder) => !isRepeatOfSentReminder(reminder, storedReminders, deadlines));
  const obsoleteIds = storedReminders
    .filter((reminder) => reminder.state === 'scheduled' && !plannedByKey.has(getReminderKey(reminder)))
    .filter((reminder) => !isAwaitingDelivery(reminder, deadlines, now))
    .map((reminder) => reminder.id);

  await updateReminderStates(transaction, obsoleteIds, 'cancelled');
  await scheduleReminders(transaction, vehicle.id, missingReminders);
}
