import { z } from 'zod';

import { instantSchema } from '../common';

export const DEFAULT_REMINDER_LEAD_DAYS = [30, 7, 1];

/** `GET /v1/account` and the response of `PATCH /v1/account`. */
export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: instantSchema,
  /** Distinct and in descending order. */
  reminderLeadDays: z.array(z.int()),
  notificationsEnabled: z.boolean(),
  emailRemindersEnabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const userPatchSchema = z
  .strictObject({
    reminderLeadDays: z.array(z.int().min(0).max(90)).min(1).max(8),
    notificationsEnabled: z.boolean(),
    emailRemindersEnabled: z.boolean(),
  })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;
