// The result of each check, as docs/check-provider.md describes it. Null always means "not recorded".
// A null list is unknown, and an empty list was searched and holds nothing.
import { z } from 'zod';

import type { CheckCode } from '../billing';
import { createTextSchema, isoDateSchema, mileageSchema } from '../common';

function allowMissing<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

const textSchema = createTextSchema(2_000).min(1);
const optionalText = allowMissing(textSchema);
const optionalDate = allowMissing(isoDateSchema);
const optionalInteger = allowMissing(z.int32().min(0));
const optionalNumber = allowMissing(z.number().min(0));

const WRITE_OFF_CATEGORIES = ['A', 'B', 'S', 'N', 'C', 'D'] as const;
export type WriteOffCategory = (typeof WRITE_OFF_CATEGORIES)[number];

const historyResultSchema = z.object({
  writeOffs: allowMissing(
    z.array(
      z.object({
        category: allowMissing(z.enum(WRITE_OFF_CATEGORIES)),
        date: optionalDate,
        damage: optionalText,
      }),
    ),
  ),
  thefts: allowMissing(z.array(z.object({ date: optionalDate, policeForce: optionalText }))),
  financeAgreements: allowMissing(
    z.array(
      z.object({
        type: optionalText,
        lender: optionalText,
        date: optionalDate,
        agreementNumber: optionalText,
      }),
    ),
  ),
  imports: allowMissing(z.array(z.object({ date: optionalDate, country: optionalText }))),
});

const serviceResultSchema = z.object({
  services: allowMissing(
    z.array(
      z.object({
        date: isoDateSchema,
        mileage: allowMissing(mileageSchema),
        garage: optionalText,
        work: z.array(textSchema).default([]),
      }),
    ),
  ),
});

const valuationResultSchema = z.object({
  mileage: allowMissing(mileageSchema),
  tradeGbpPence: optionalInteger,
  privateGbpPence: optionalInteger,
  dealerGbpPence: optionalInteger,
  similarListingCount: optionalInteger,
  averageDaysToSell: optionalInteger,
  /** Negative when prices fell over the last 12 months. */
  annualChangePercent: allowMissing(z.number()),
});

const runningCostResultSchema = z.object({
  annualMileage: allowMissing(mileageSchema),
  years: allowMissing(
    z
      .array(
        z.object({
          year: z.int32(),
          costsGbpPence: z.object({
            depreciation: optionalInteger,
            energy: optionalInteger,
            insurance: optionalInteger,
            maintenance: optionalInteger,
            tax: optionalInteger,
          }),
        }),
      )
      .max(30),
  ),
});

const rangeMilesSchema = allowMissing(
  z.object({ city: optionalInteger, mixed: optionalInteger, motorway: optionalInteger }),
);

const evRangeResultSchema = z.object({
  officialRangeMiles: optionalInteger,
  usableBatteryKwh: optionalNumber,
  batteryHealthPercent: allowMissing(z.int().min(0).max(100)),
  summerRangeMiles: rangeMilesSchema,
  winterRangeMiles: rangeMilesSchema,
});

const recallResultSchema = z.object({
  recalls: allowMissing(
    z.array(
      z.object({
        title: textSchema,
        isFixed: z.boolean(),
        reference: optionalText,
        date: optionalDate,
        defect: optionalText,
        remedy: optionalText,
      }),
    ),
  ),
});

const specResultSchema = z.object({
  vin: optionalText,
  trim: optionalText,
  engine: optionalText,
  gearbox: optionalText,
  drive: optionalText,
  powerBhp: optionalInteger,
  torqueNm: optionalInteger,
  zeroTo62Seconds: optionalNumber,
  topSpeedMph: optionalInteger,
  co2GramsPerKm: optionalInteger,
  lengthMm: optionalInteger,
  widthMm: optionalInteger,
  heightMm: optionalInteger,
  kerbWeightKg: optionalInteger,
  bootLitres: optionalInteger,
  seatCount: optionalInteger,
  standardEquipment: allowMissing(z.array(textSchema)),
  factoryOptions: allowMissing(z.array(textSchema)),
});

export const checkDataSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('history'), result: historyResultSchema }),
  z.object({ code: z.literal('service'), result: serviceResultSchema }),
  z.object({ code: z.literal('valuation'), result: valuationResultSchema }),
  z.object({ code: z.literal('runningCost'), result: runningCostResultSchema }),
  z.object({ code: z.literal('evRange'), result: evRangeResultSchema }),
  z.object({ code: z.literal('recall'), result: recallResultSchema }),
  z.object({ code: z.literal('spec'), result: specResultSchema }),
]);
/** A result with the code that determines its type. */
export type CheckData = z.infer<typeof checkDataSchema>;
export type CheckResult<Code extends CheckCode> = Extract<CheckData, { code: Code }>['result'];
