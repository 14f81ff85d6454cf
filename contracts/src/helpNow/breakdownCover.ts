import { z } from 'zod';

import { createTextSchema, phoneNumberSchema } from '../common';

/** Body of `PUT /v1/breakdown-cover`. */
export const breakdownCoverSchema = z.strictObject({
  providerName: createTextSchema(80).min(1),
  phone: phoneNumberSchema,
  membershipNo: createTextSchema(60),
});
export type BreakdownCover = z.infer<typeof breakdownCoverSchema>;

/** `GET /v1/breakdown-cover`. `cover` is null when the user has saved none. */
export const breakdownCoverResponseSchema = z.object({
  cover: z.object({ providerName: z.string(), phone: z.string(), membershipNo: z.string() }).nullable(),
});
export type BreakdownCoverResponse = z.infer<typeof breakdownCoverResponseSchema>;
