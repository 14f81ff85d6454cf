import { toNormalised, validOutcode } from 'postcode';
import { z } from 'zod';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `rg11aa` → `RG1 1AA`, and `rg1` → `RG1`. Returns null for text that is neither a postcode nor a district. */
export function normalizePostcode(text: string): string | null {
  // Without its space, the unfinished postcode `RG1 2` would become RG12, a different town.
  if (/\d\s+\d\s*$/.test(text)) return null;

  const compactText = text.replace(/\s/g, '').toUpperCase();
  return validOutcode(compactText) ? compactText : toNormalised(compactText);
}

/** A full postcode or a district, in any letter case and spacing. */
export const postcodeSchema = z.string().transform((text, context) => {
  const postcode = normalizePostcode(text);
  if (postcode !== null) return postcode;

  context.issues.push({ code: 'custom', input: text, params: { format: 'postcode' } });
  return z.NEVER;
});

export const postcodeRequestSchema = z.object({ postcode: postcodeSchema });

/** `GET /v1/postcodes/:postcode` */
export const postcodeLocationSchema = z.object({
  postcode: z.string(),
  district: z.string(),
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** True when the coordinates are the centre of the district. */
  isApproximate: z.boolean(),
});
export type PostcodeLocation = z.infer<typeof postcodeLocationSchema>;

/** Rounds to about a centimetre, because a value such as 1e-320 underflows in PostgreSQL's trigonometry. */
function createDegreesQuerySchema(maxDegrees: number) {
  const degreesSchema = z.coerce.number<string>().min(-maxDegrees).max(maxDegrees);
  return z
    .string()
    .trim()
    .min(1)
    .pipe(degreesSchema.overwrite((degrees) => Number(degrees.toFixed(7))));
}

/** `lat` and `lng` as query parameters. */
export const coordinatesQuerySchema = z.object({
  lat: createDegreesQuerySchema(90),
  lng: createDegreesQuerySchema(180),
});

export type PostcodeErrorCode = 'postcode_not_found'; // 404
