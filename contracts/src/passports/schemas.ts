import { z } from 'zod';

import { isoDateSchema } from '../common';
import { RECORD_CATEGORIES, WORK_ITEMS } from '../records';

const toneSchema = z.enum(['info', 'success', 'warning', 'error', 'neutral']);

const verdictSchema = z.object({ tone: toneSchema, headline: z.string(), detail: z.string() });

const findingSchema = z.object({ tone: toneSchema, label: z.string(), value: z.string() });
export type Finding = z.infer<typeof findingSchema>;

/** Worded by the server, so that the owner reads exactly what a buyer reads. */
const passportSummarySchema = z.object({ verdict: verdictSchema, findings: z.array(findingSchema) });
export type PassportSummary = z.infer<typeof passportSummarySchema>;

/** The public fields of an owner's record. None of them holds typed text. */
const passportRecordSchema = z.object({
  category: z.enum(RECORD_CATEGORIES),
  date: isoDateSchema,
  mileage: z.int().nullable(),
  workItems: z.array(z.enum(WORK_ITEMS)),
});
export type PassportRecord = z.infer<typeof passportRecordSchema>;

/** `GET /v1/vehicles/:id/passport`, and the response of `PUT` and `DELETE` on its `/share`. */
export const passportSchema = z.object({
  /** The ID of the Passport's purchase. */
  id: z.uuid(),
  vehicleId: z.uuid(),
  shared: z.boolean(),
  /** Ends with the share token. Null unless `shared`. */
  shareUrl: z.string().nullable(),
  summary: passportSummarySchema,
  /** The records that the public page lists, newest first. */
  records: z.array(passportRecordSchema),
});
export type Passport = z.infer<typeof passportSchema>;

/** `GET /v1/vehicles/:id/passport/document`: the public page, for the owner's preview and PDF. */
export const passportDocumentSchema = z.object({ html: z.string() });
export type PassportDocument = z.infer<typeof passportDocumentSchema>;

export type PassportErrorCode = 'passport_not_owned'; // 404: never bought, or refunded
