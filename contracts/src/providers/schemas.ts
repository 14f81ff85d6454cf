import { z } from 'zod';

import { instantSchema } from '../common';
import { coordinatesQuerySchema } from '../postcodes';

export const PROVIDER_KINDS = ['garage', 'fuel', 'charging', 'recovery'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const SERVICE_TYPES = [
  'mot',
  'service',
  'diagnostics',
  'repair',
  'brakes',
  'tyres',
  'airConditioning',
] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

/** Shared by the app and the booking emails. */
export const SERVICE_TYPE_LABELS: Record<ServiceType, string> = {
  mot: 'MOT',
  service: 'Service',
  diagnostics: 'Diagnostic check',
  repair: 'Repair',
  brakes: 'Brakes',
  tyres: 'Tyres',
  airConditioning: 'Air conditioning',
};

export const FUEL_GRADES = ['e10', 'e5', 'diesel', 'premiumDiesel'] as const;
export type FuelGrade = (typeof FUEL_GRADES)[number];

export const CONNECTOR_TYPES = ['ccs', 'type2', 'chademo', 'type1', 'threePin', 'other'] as const;
export type ConnectorType = (typeof CONNECTOR_TYPES)[number];

export const PROVIDER_SORTS = ['cheapest', 'nearest'] as const;

const garageServiceSchema = z.object({ type: z.enum(SERVICE_TYPES), priceGbpPence: z.int().nullable() });
export type GarageService = z.infer<typeof garageServiceSchema>;

const fuelPriceSchema = z.object({
  grade: z.enum(FUEL_GRADES),
  /** To a tenth of a penny. */
  pencePerLitre: z.number(),
  updatedAt: instantSchema,
});
export type FuelPrice = z.infer<typeof fuelPriceSchema>;

/** The connectors of one site that share a type, a power and a price. */
const connectorSchema = z.object({
  type: z.enum(CONNECTOR_TYPES),
  powerKw: z.number().nullable(),
  count: z.int(),
  /** Includes VAT. */
  pencePerKwh: z.number().nullable(),
});
export type Connector = z.infer<typeof connectorSchema>;

/** `HH:mm` in UK time. `closes` is `24:00` at midnight, and before `opens` when the period ends the next day. */
const openingPeriodSchema = z.object({ opens: z.string(), closes: z.string() });
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

/** Seven days, starting with Monday. Null is a closed day. */
export type OpeningHours = (OpeningPeriod | null)[];

const providerSchema = z.object({
  id: z.uuid(),
  kind: z.enum(PROVIDER_KINDS),
  name: z.string(),
  /** The fuel brand or the charging network. */
  brand: z.string().nullable(),
  address: z.string(),
  phone: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  /** True when the coordinates are the centre of the provider's postcode district. */
  isPositionApproximate: z.boolean(),
  /** Null when the opening hours are not recorded. */
  isOpenNow: z.boolean().nullable(),
  isBookable: z.boolean(),
  services: z.array(garageServiceSchema),
  fuelPrices: z.array(fuelPriceSchema),
  connectors: z.array(connectorSchema),
});
export type Provider = z.infer<typeof providerSchema>;

const nearbyProviderSchema = providerSchema.extend({ distanceMiles: z.number() });
export type NearbyProvider = z.infer<typeof nearbyProviderSchema>;

const nationwideProviderSchema = z.object({
  id: z.string(),
  kind: z.literal('recovery'),
  name: z.string(),
  phone: z.string(),
  distanceMiles: z.null(),
});
export type NationwideProvider = z.infer<typeof nationwideProviderSchema>;

/** An item of `GET /v1/providers`. Only `kind=recovery` returns nationwide providers, after the nearby ones. */
export const listedProviderSchema = z.union([nearbyProviderSchema, nationwideProviderSchema]);
export type ListedProvider = z.infer<typeof listedProviderSchema>;

/** `GET /v1/providers/:id` */
export const providerDetailSchema = providerSchema.extend({
  openingHours: z.array(openingPeriodSchema.nullable()).nullable(),
});
export type ProviderDetail = z.infer<typeof providerDetailSchema>;

/** Query of `GET /v1/providers`. `limit` bounds the list, so it is always a single page. */
export const providerSearchSchema = coordinatesQuerySchema
  .extend({
    kind: z.enum(PROVIDER_KINDS),
    sort: z.enum(PROVIDER_SORTS).optional(),
    radiusMiles: z.coerce.number().min(0.1).max(50).optional(),
    limit: z.coerce.number().int().min(1).max(100).optional(),
    serviceType: z.enum(SERVICE_TYPES).optional(),
    isBookable: z.stringbool().optional(),
    fuelGrade: z.enum(FUEL_GRADES).optional(),
    connectorType: z.enum(CONNECTOR_TYPES).optional(),
    minPowerKw: z.coerce.number().int().min(1).max(1000).optional(),
  })
  .refine((search) => search.sort !== 'cheapest' || (search.kind === 'fuel' && search.fuelGrade), {
    error: 'sort=cheapest requires kind=fuel and fuelGrade',
  });
export type ProviderSearch = z.infer<typeof providerSearchSchema>;
