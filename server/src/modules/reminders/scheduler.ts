import type { Transaction } from '../../database/connection';
import { getUser } from '../account/queries';
import type { VehicleRow } from '../vehicles/tables';
import { listVehicleDeadlines, type Deadline } from './deadlines';
import { getReminderKey, planReminders } from './planReminders';
import { finishReminders, listUncancelledReminders, scheduleReminders } from './queries';
import type { ReminderRow } from './tables';

/** A reminder whose time has passed is in no plan, but must still be delivered while its deadline stands. */
function isAwaitingDelivery(reminder: ReminderRow, deadlines: Deadline[], now: Date): boolean {
  const hasDeadline = deadlines.some(
    ({ kind, dueDate }) => kind === reminder.kind && dueDate === reminder.dueDate,
  );
  return hasDeadline && reminder.sendAt <= now;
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

  const missingReminders = [...plannedByKey.values()].filter(
    (reminder) => !storedKeys.has(getReminderKey(reminder)),
  );
  const obsoleteIds = storedReminders
    .filter((reminder) => reminder.state === 'scheduled' && !plannedByKey.has(getReminderKey(reminder)))
    .filter((reminder) => !isAwaitingDelivery(reminder, deadlines, now))
    .map((reminder) => reminder.id);

  await finishReminders(transaction, obsoleteIds, 'cancelled');
  await scheduleReminders(transaction, vehicle.id, missingReminders);
}
