import { z } from 'zod';

import { createTextSchema, phoneNumberSchema } from '../common';

export const MAX_EMERGENCY_CONTACTS = 50;

/** No field has a default, which would overwrite an untouched field in a patch. */
export const emergencyContactFieldsSchema = z.strictObject({
  name: createTextSchema(80).min(1),
  phone: phoneNumberSchema,
  relation: createTextSchema(40),
});
export type EmergencyContactFields = z.infer<typeof emergencyContactFieldsSchema>;

/** Body of `POST /v1/emergency-contacts`. */
export const newEmergencyContactSchema = emergencyContactFieldsSchema.extend({
  relation: emergencyContactFieldsSchema.shape.relation.default(''),
});

/** Body of `PATCH /v1/emergency-contacts/:id`. */
export const emergencyContactPatchSchema = emergencyContactFieldsSchema.partial();

export const emergencyContactSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  name: z.string(),
  /** As the user typed it. */
  phone: z.string(),
  relation: z.string(),
});
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

export type EmergencyContactErrorCode = 'emergency_contact_limit_reached'; // 409
