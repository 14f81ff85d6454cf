import { z } from 'zod';

import { isoDateSchema } from '../common';
import { commonRecordInputSchema, FUEL_CATEGORIES } from '../records';
import { getFuelCategory } from './categories';

/** In litres or kWh. */
export const fuelQuantitySchema = z.number().min(0.01).max(1_000);

/** Body of `POST /v1/vehicles/:id/fuel-entries` and `PUT /v1/vehicles/:id/fuel-entries/:recordId`. */
export const fuelEntryInputSchema = commonRecordInputSchema
  .extend({
    /** Needed only for a charge with no `kwh`. */
    category: z.enum(FUEL_CATEGORIES).optional(),
    litres: fuelQuantitySchema.nullable().default(null),
    kwh: fuelQuantitySchema.nullable().default(null),
    isFullTank: z.boolean(),
    hasMissedFill: z.boolean().default(false),
  })
  .refine(
    (entry) => (getFuelCategory(entry) === 'fuel' ? entry.kwh === null : entry.litres === null),
    'Expected litres only for fuel, and kwh only for charging',
  )
  .refine(
    ({ litres, kwh, costGbpPence }) => (litres ?? kwh ?? costGbpPence) !== null,
    'Expected litres, kwh or costGbpPence',
  );
export type FuelEntryInput = z.infer<typeof fuelEntryInputSchema>;

/** The driving between two full fills. `recordId` and `date` are those of the second. */
const economyIntervalSchema = z.object({
  recordId: z.uuid(),
  date: isoDateSchema,
  distanceMiles: z.int(),
  /** In litres or kWh, including partial fills. */
  quantity: z.number(),
  /** In UK mpg or miles per kWh. */
  economy: z.number(),
  status: z.enum(['counted', 'missedFill', 'implausible']),
});
export type EconomyInterval = z.infer<typeof economyIntervalSchema>;

/** Every figure covers all counted intervals. Economies are in UK mpg or miles per kWh. */
const economySummarySchema = z.object({
  entryCount: z.int(),
  average: z.number().nullable(),
  best: z.number().nullable(),
  worst: z.number().nullable(),
  distanceMiles: z.int(),
  /** Per litre or kWh, over the entries that have a cost. */
  averageUnitPricePence: z.number().nullable(),
  costPerMilePence: z.number().nullable(),
  /** Newest first, at most `MAX_RECENT_INTERVALS`. */
  recentIntervals: z.array(economyIntervalSchema),
});
export type EconomySummary = z.infer<typeof economySummarySchema>;

/** `GET /v1/vehicles/:id/fuel-economy`. An average is null until there are two full fills. */
export const fuelEconomySchema = z.object({
  averageMpg: z.number().nullable(),
  averageMilesPerKwh: z.number().nullable(),
  fuel: economySummarySchema,
  charging: economySummarySchema,
});
export type FuelEconomy = z.infer<typeof fuelEconomySchema>;
