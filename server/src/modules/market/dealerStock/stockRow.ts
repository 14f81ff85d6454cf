import { createTextSchema, mileageSchema, notesSchema } from '@tickover/contracts/common';
import {
  listingPriceSchema,
  MAX_LISTING_PHOTOS,
  saleListingRequestSchema,
  type Gearbox,
} from '@tickover/contracts/market';
import {
  editableVehicleSchema,
  registrationSchema,
  type BodyStyle,
  type FuelType,
} from '@tickover/contracts/vehicles';
import { z } from 'zod';

import { parseDate } from '../../../utils/parseDate';
import { parsePriceGbpPence, parseQuantity } from '../../../utils/parseNumber';

export const STOCK_FORMAT = {
  requiredColumns: ['registration', 'make', 'model', 'year', 'mileage', 'price', 'fuel', 'gearbox'],
  optionalColumns: ['variant', 'colour', 'body', 'engineCc', 'motDue', 'description', 'photos'],
} as const;

const MIN_ENGINE_CAPACITY_CC = 49;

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

function parseListingPrice(text: string): number | null {
  return listingPriceSchema.safeParse(parsePriceGbpPence(text)).data ?? null;
}

/** Refuses a size in litres, such as `2.0`. An electric vehicle's size can be 0. */
function parseEngineCapacity(text: string): number | null {
  const capacityCc = parseQuantity(text, ['cc']);
  return capacityCc && capacityCc < MIN_ENGINE_CAPACITY_CC ? null : capacityCc;
}

function findChoice<Choice>(patterns: [Choice, RegExp][], text: string): Choice | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

function createCellSchema<Value>(parseText: (text: string) => Value | null, expectation: string) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;

    context.issues.push({ code: 'custom', input: text, message: `Expected ${expectation}` });
    return z.NEVER;
  });
}

function allowEmpty<Value>(schema: z.ZodType<Value, string>) {
  return z.preprocess((text) => text || null, schema.nullable());
}

const integerCell = createCellSchema(
  (text) => parseQuantity(text, ['miles', 'mi']),
  'a whole number, such as 45200',
);

export const stockRowSchema = z
  .object({
    registration: createCellSchema(
      (text) => registrationSchema.safeParse(text).data ?? null,
      '2 to 8 letters or digits',
    ),
    make: editableVehicleSchema.shape.make,
    model: editableVehicleSchema.shape.model,
    variant: saleListingRequestSchema.shape.variant,
    colour: createTextSchema(30),
    year: integerCell.pipe(z.int().min(1900).max(2099)),
    mileage: integerCell.pipe(mileageSchema),
    price: createCellSchema(parseListingPrice, 'a price in pounds, such as £7,995'),
    fuel: createCellSchema(
      (text) => findChoice(FUEL_PATTERNS, text),
      'petrol, diesel, hybrid, electric or other',
    ),
    gearbox: createCellSchema((text) => findChoice(GEARBOX_PATTERNS, text), 'manual or automatic'),
    body: z.string().transform((text) => findChoice(BODY_PATTERNS, text)),
    engineCc: allowEmpty(
      createCellSchema(parseEngineCapacity, 'a size in cc, such as 1498').pipe(z.int().max(20_000)),
    ),
    motDue: allowEmpty(createCellSchema((text) => parseDate(text, 'dayFirst'), 'a date, such as 28/01/2027')),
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
      .filter(Boolean)
      .slice(0, MAX_LISTING_PHOTOS),
  }));

export type StockVehicle = z.infer<typeof stockRowSchema>;
