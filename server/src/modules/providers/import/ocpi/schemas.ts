import { createTextSchema } from '@tickover/contracts/common';
import { z } from 'zod';

import { parseDecimal } from '../parseFields';

/** Some feeds quote their numbers. */
const numberSchema = z.union([z.number(), z.string().transform(parseDecimal).pipe(z.number())]);
const textSchema = createTextSchema(255);
const identitySchema = z.object({ country_code: textSchema, party_id: textSchema, id: textSchema.min(1) });

const connectorSchema = z.object({
  standard: z.string(),
  power_type: z.string(),
  max_voltage: numberSchema.nullish(),
  max_amperage: numberSchema.nullish(),
  /** In watts. */
  max_electric_power: numberSchema.nullish(),
  tariff_ids: z.array(z.string()).nullish(),
});
export type OcpiConnector = z.infer<typeof connectorSchema>;

/** `weekday` is 1 for a Monday. */
const regularHoursSchema = z.object({ weekday: z.int(), period_begin: z.string(), period_end: z.string() });

/** The fields of an OCPI 2.2.1 Location that the directory uses. */
export const locationSchema = identitySchema.extend({
  publish: z.boolean(),
  name: textSchema.nullish(),
  address: textSchema,
  city: textSchema,
  postal_code: textSchema.nullish(),
  country: z.string(),
  coordinates: z.object({ latitude: z.coerce.string(), longitude: z.coerce.string() }),
  evses: z.array(z.object({ status: z.string(), connectors: z.array(connectorSchema) })).nullish(),
  operator: z.object({ name: textSchema }).nullish(),
  opening_times: z
    .object({ twentyfourseven: z.boolean(), regular_hours: z.array(regularHoursSchema).nullish() })
    .nullish(),
});
export type OcpiLocation = z.infer<typeof locationSchema>;

/** `price` excludes VAT, and `vat` is a percentage. */
const priceComponentSchema = z.object({ type: z.string(), price: numberSchema, vat: numberSchema.nullish() });

export const tariffSchema = identitySchema.extend({
  currency: z.string(),
  type: z.string().nullish(),
  elements: z.array(z.object({ price_components: z.array(priceComponentSchema) })),
  /** In UTC, with or without the `Z`; the same for `end_date_time`. */
  start_date_time: z.string().nullish(),
  end_date_time: z.string().nullish(),
});
export type OcpiTariff = z.infer<typeof tariffSchema>;

/** An ID is case-insensitive, and unique only within its operator. */
export function buildOcpiKey({ country_code, party_id, id }: z.infer<typeof identitySchema>): string {
  return `${country_code}*${party_id}*${id}`.toUpperCase();
}

export function describeInvalidObject({ issues: [issue] }: z.ZodError): string {
  return `missing or invalid ${issue?.path.filter((key) => typeof key === 'string').join('.') || 'object'}`;
}
