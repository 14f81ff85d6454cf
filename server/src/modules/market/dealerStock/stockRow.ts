import {
  createTextSchema,
  isoDateSchema,
  mileageSchema,
  notesSchema,
  parsePoundsToPence,
  parseUkDate,
  parseUkNumber,
} from '@tickover/contracts/common';
import { listingPriceSchema, saleListingRequestSchema, type Gearbox } from '@tickover/contracts/market';
import {
  editableVehicleSchema,
  registrationSchema,
  type BodyStyle,
  type FuelType,
} from '@tickover/contracts/vehicles';
import { z } from 'zod';

export const STOCK_FORMAT = {
  requiredColumns: ['registration', 'make', 'model', 'year', 'mileage', 'price', 'fuel', 'gearbox'],
  optionalColumns: ['variant', 'colour', 'body', 'engineCc', 'motDue', 'description', 'photos'],
} as const;

/** The first match wins, so "Petrol Hybrid" and "Petrol/Electric" are hybrids. */
const FUEL_PATTERNS: [FuelType, RegExp][] = [
  ['hybrid', /hybrid|^[pm]?hev$|(petrol|diesel)\W+electric/i],
  ['other', /lpg|bi.?fuel|hydrogen|^other$/i],
  ['petrol', /petrol|unleaded/i],
  ['diesel', /diesel/i],
  ['electric', /electric|^b?ev$/i],
];
const GEARBOX_PATTERNS: [Gearbox, RegExp][] = [
  ['automatic', /auto|cvt|dsg|dct/i],
  ['manual', /manual/i],
];
const BODY_PATTERNS: [BodyStyle, RegExp][] = [
  ['hatchback', /hatch/i],
  ['saloon', /saloon/i],
  ['estate', /estate/i],
  ['suv', /suv|4x4|crossover/i],
  ['van', /\bvan\b/i],
];

/** `45.000` is 45 in the UK and 45,000 in much of Europe. */
const AMBIGUOUS_NUMBER_PATTERN = /^\D*\d{1,3}\.\d{3}\D*$/;

function findChoice<Choice>(patterns: [Choice, RegExp][], text: string): Choice | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

function createCellSchema<Value>(parseText: (text: string) => Value | null, expectation: string) {
  return z.string().transform((text, context) => {
    const value = AMBIGUOUS_NUMBER_PATTERN.test(text) ? null : parseText(text.replace(/\s+/g, ' '));
    if (value !== null) return value;

    context.issues.push({ code: 'custom', input: text, message: `Expected ${expectation}` });
    return z.NEVER;
  });
}

function allowEmpty<Value>(schema: z.ZodType<Value, string>) {
  return z.preprocess((text) => text || null, schema.nullable());
}

const integerCell = createCellSchema(
  (text) => parseUkNumber(text.replace(/(miles|mi|cc)$/i, '')),
  'a whole number, such as 45200',
);

export const stockRowSchema = z
  .object({
    registration: registrationSchema,
    make: editableVehicleSchema.shape.make,
    model: editableVehicleSchema.shape.model,
    variant: saleListingRequestSchema.shape.variant,
    colour: createTextSchema(30),
    year: integerCell.pipe(z.int().min(1900).max(2099)),
    mileage: integerCell.pipe(mileageSchema),
    price: createCellSchema(parsePoundsToPence, 'pounds, such as 7995 or £7,995').pipe(listingPriceSchema),
    fuel: createCellSchema(
      (text) => findChoice(FUEL_PATTERNS, text),
      'petrol, diesel, hybrid, electric or other',
    ),
    gearbox: createCellSchema((text) => findChoice(GEARBOX_PATTERNS, text), 'manual or automatic'),
    body: z.string().transform((text) => findChoice(BODY_PATTERNS, text)),
    engineCc: allowEmpty(integerCell.pipe(z.int().min(0).max(20_000))),
    motDue: allowEmpty(
      createCellSchema(
        (text) => isoDateSchema.safeParse(text).data ?? parseUkDate(text),
        'a date, such as 28/01/2027',
      ),
    ),
    description: notesSchema,
    photos: z.string(),
  })
  .transform(({ price, fuel, body, engineCc, photos, ...sameNamedFields }) => ({
    ...sameNamedFields,
    priceGbpPence: price,
    fuelType: fuel,
    bodyStyle: body,
    engineCapacityCc: engineCc,
    photoNames: photos
      .split(/[|,;\n]/)
      .map((name) => name.trim())
      .filter(Boolean),
  }));

export type StockVehicle = z.infer<typeof stockRowSchema>;
