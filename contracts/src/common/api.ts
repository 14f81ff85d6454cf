import { z } from 'zod';

/** Error codes that any route can return. Each feature's contract lists its own additional codes. */
export type CommonErrorCode =
  | 'validation_failed'
  | 'unauthenticated'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error';

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export const idParamsSchema = z.object({ id: z.uuid() });

/** A UTC instant, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `cursor` is the `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({ cursor: z.string().optional() });

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
