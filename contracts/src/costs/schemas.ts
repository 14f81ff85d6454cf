import { z } from 'zod';

import { isoDateSchema } from '../common';
import { RECORD_CATEGORIES } from '../records';

/** Query of `GET /v1/vehicles/:id/costs`. Both dates are inclusive, and a missing one sets no bound. */
export const costPeriodSchema = z.object({ from: isoDateSchema.optional(), to: isoDateSchema.optional() });
export type CostPeriod = z.infer<typeof costPeriodSchema>;

const categoryCostSchema = z.object({
  category: z.enum(RECORD_CATEGORIES),
  totalGbpPence: z.int(),
  recordCount: z.int(),
});
export type CategoryCost = z.infer<typeof categoryCostSchema>;

/** `month` is the first day of the month. */
const monthlyCostSchema = z.object({ month: isoDateSchema, totalGbpPence: z.int() });
export type MonthlyCost = z.infer<typeof monthlyCostSchema>;

/** Covers the period's records that have a cost. */
export const costSummarySchema = z.object({
  totalGbpPence: z.int(),
  /** Highest total first. */
  categories: z.array(categoryCostSchema),
  /** Oldest first, without the months that have no cost. */
  months: z.array(monthlyCostSchema),
  /** The averages start no earlier than the vehicle's first cost, and are null until they span four weeks. */
  monthlyAverageGbpPence: z.int().nullable(),
  /** Estimated from the mileage readings. */
  distanceMiles: z.int().nullable(),
  costPerMilePence: z.number().nullable(),
});
export type CostSummary = z.infer<typeof costSummarySchema>;
