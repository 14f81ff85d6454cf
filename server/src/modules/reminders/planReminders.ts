import { addDaysToDate } from '@tickover/contracts/common';

import { getNextUkInstant, toUkInstant } from '../../utils/ukTime';
import type { Deadline } from './deadlines';
import { OVERDUE_LEAD_DAYS, type PlannedReminder } from './tables';

/** UK time. */
const REMINDER_HOUR = 9;

/** Unique among one vehicle's reminders. */
export function getReminderKey({ kind, dueDate, leadDays }: Omit<PlannedReminder, 'sendAt'>): string {
  return `${kind}:${dueDate}:${leadDays}`;
}

/** Returns the reminders that `deadlines` call for after `now`. */
export function planReminders(
  deadlines: Deadline[],
  reminderLeadDays: number[],
  now: Date,
): PlannedReminder[] {
  return deadlines.flatMap(({ kind, dueDate, isOverdue }) => {
    if (isOverdue) {
      return [{ kind, dueDate, leadDays: OVERDUE_LEAD_DAYS, sendAt: getNextUkInstant(now, REMINDER_HOUR) }];
    }
    return reminderLeadDays
      .map((leadDays) => {
        const sendAt = toUkInstant(addDaysToDate(dueDate, -leadDays), REMINDER_HOUR);
        return { kind, dueDate, leadDays, sendAt };
      })
      .filter(({ sendAt }) => sendAt > now);
  });
}
