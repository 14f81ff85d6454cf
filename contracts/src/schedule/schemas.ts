import { z } from 'zod';

import { idParamsSchema, isoDateSchema, mileageSchema } from '../common';
import { SCHEDULE_TASKS } from './tasks';

export const intervalMonthsSchema = z.int().min(1).max(240);
export const intervalMilesSchema = z.int().min(100).max(300_000);

/** An item of a vehicle's `serviceDeadlines`. */
export const serviceDeadlineSchema = z.object({
  task: z.enum(SCHEDULE_TASKS),
  /** The earlier of the date by months and the date by miles. */
  dueDate: isoDateSchema,
  dueMileage: z.int().nullable(),
  /** True when `dueDate` comes from `dueMileage`, and is therefore approximate. */
  isDueByMileage: z.boolean(),
});
export type ServiceDeadline = z.infer<typeof serviceDeadlineSchema>;

/** An item of `GET /v1/vehicles/:id/schedule-items`, which lists the earliest deadline first. */
export const scheduleItemSchema = serviceDeadlineSchema.extend({
  intervalMonths: z.int().nullable(),
  intervalMiles: z.int().nullable(),
  baselineDate: isoDateSchema.nullable(),
  baselineMileage: z.int().nullable(),
  /** Where the current interval starts. `registration` means that the task was never done. */
  lastDoneSource: z.enum(['record', 'baseline', 'registration']),
  lastDoneDate: isoDateSchema,
  lastDoneMileage: z.int().nullable(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

/** Body of `PUT /v1/vehicles/:id/schedule-items/:task`. */
export const scheduleItemInputSchema = z
  .strictObject({
    intervalMonths: intervalMonthsSchema.nullable().default(null),
    intervalMiles: intervalMilesSchema.nullable().default(null),
    /** When the owner says that the task was last done. A record of that date or later takes precedence. */
    baselineDate: isoDateSchema.nullable().default(null),
    baselineMileage: mileageSchema.nullable().default(null),
  })
  .refine((input) => input.intervalMonths !== null || input.intervalMiles !== null, {
    path: ['intervalMonths'],
    error: 'Expected intervalMonths, intervalMiles or both',
  })
  .refine((input) => input.baselineMileage === null || input.baselineDate !== null, {
    path: ['baselineDate'],
    error: 'baselineMileage requires baselineDate',
  });
export type ScheduleItemInput = z.infer<typeof scheduleItemInputSchema>;

export const scheduleItemParamsSchema = idParamsSchema.extend({ task: z.enum(SCHEDULE_TASKS) });
