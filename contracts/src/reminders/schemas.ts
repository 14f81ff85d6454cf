import { z } from 'zod';

import { instantSchema, isoDateSchema } from '../common';

/** iOS keeps at most 64 pending local notifications. */
export const MAX_UPCOMING_REMINDERS = 60;

export const REMINDER_KINDS = ['mot', 'tax', 'insurance', 'service'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_STATES = ['scheduled', 'sent', 'cancelled'] as const;

/** An item of `GET /v1/vehicles/:id/reminders`. */
export const reminderSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  kind: z.enum(REMINDER_KINDS),
  dueDate: isoDateSchema,
  sendAt: instantSchema,
  state: z.enum(REMINDER_STATES),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** An item of `GET /v1/reminders`: the account's earliest future reminders, with their notification text. */
export const upcomingReminderSchema = reminderSchema.extend({ title: z.string(), body: z.string() });
export type UpcomingReminder = z.infer<typeof upcomingReminderSchema>;
