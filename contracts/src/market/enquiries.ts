import { z } from 'zod';

import { createTextSchema, phoneNumberSchema } from '../common';

/** Body of `POST /v1/listings/:id/enquiries`. */
export const enquiryRequestSchema = z.object({
  /** Client-generated, so that a retry sends no second email. */
  id: z.uuid().optional(),
  name: createTextSchema(80).min(1),
  phone: phoneNumberSchema.nullable().default(null),
  message: createTextSchema(2_000).min(1),
  /** A vehicle of the sender's that has a live part-exchange listing. For dealer stock only. */
  partExchangeVehicleId: z.uuid().nullable().default(null),
});
export type EnquiryRequest = z.infer<typeof enquiryRequestSchema>;

export const REPORT_REASONS = ['scam', 'misleading', 'sold', 'offensive', 'other'] as const;

/** Body of `POST /v1/listings/:id/reports`. */
export const reportRequestSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(1_000).default(''),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
