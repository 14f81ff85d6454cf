import { z } from 'zod';

import { createTextSchema, instantSchema, MAX_NOTES_LENGTH } from '../common';
import { fileUploadQuerySchema, storedFileSchema } from '../files';
import { normalizeRegistration } from '../vehicles';

export const MAX_INCIDENT_PHOTOS = 24;
export const MAX_WITNESSES = 10;
export const MAX_INCIDENT_LINE_LENGTH = 200;

export const INCIDENT_KINDS = ['breakdown', 'accident'] as const;
export type IncidentKind = (typeof INCIDENT_KINDS)[number];

/** In the order in which the camera asks for them. */
export const PHOTO_SUBJECTS = ['scene', 'ownDamage', 'otherDamage', 'otherPlate', 'road', 'other'] as const;
export type PhotoSubject = (typeof PHOTO_SUBJECTS)[number];

/** Accepts any format, so that half a phone number or a foreign address is still recorded. */
const lineSchema = createTextSchema(MAX_INCIDENT_LINE_LENGTH);
const paragraphSchema = createTextSchema(MAX_NOTES_LENGTH);

export const incidentInstantSchema = instantSchema.regex(/^(19|20)/, 'Expected a year between 1900 and 2099');

/** A vehicle as it was at the time of the incident. */
export const incidentVehicleSchema = z.object({
  registration: lineSchema,
  make: lineSchema,
  model: lineSchema,
  colour: lineSchema,
  year: z.int(),
});
export type IncidentVehicle = z.infer<typeof incidentVehicleSchema>;

const witnessSchema = z.object({ name: lineSchema, phone: lineSchema });
export type Witness = z.infer<typeof witnessSchema>;

const incidentDetailsSchema = z.strictObject({
  /** From the phone's own position, never from the centroid of `postcode`. */
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyMetres: z.number().nullable(),
  postcode: lineSchema.nullable(),
  locationNote: lineSchema,
  /** False until the user has typed or accepted the time of `occurredAt`, which starts as the phone's. */
  isTimeConfirmed: z.boolean(),
  /** False until the user has given or accepted the position or postcode as where the incident happened. */
  isLocationConfirmed: z.boolean(),
  hasInjuries: z.boolean().nullable(),
  injuryDetails: paragraphSchema,
  driverName: lineSchema,
  driverPhone: lineSchema,
  insurerName: lineSchema,
  policyNo: lineSchema,
  /** Can be partial or foreign. */
  otherRegistration: createTextSchema(20).overwrite(normalizeRegistration).nullable(),
  otherDriverName: lineSchema,
  otherDriverPhone: lineSchema,
  otherDriverAddress: lineSchema,
  otherInsurerName: lineSchema,
  otherPolicyNo: lineSchema,
  witnesses: z.array(witnessSchema).max(MAX_WITNESSES),
  policeReference: lineSchema,
  notes: paragraphSchema,
  /** When the phone confirmed that the message to the contacts was sent. */
  notifiedAt: incidentInstantSchema.nullable(),
  /** When the message composer was opened on a phone that does not report the result. */
  composerOpenedAt: incidentInstantSchema.nullable(),
});
export type IncidentDetails = z.infer<typeof incidentDetailsSchema>;

export const EMPTY_INCIDENT_DETAILS: IncidentDetails = {
  lat: null,
  lng: null,
  accuracyMetres: null,
  postcode: null,
  locationNote: '',
  isTimeConfirmed: false,
  isLocationConfirmed: false,
  hasInjuries: null,
  injuryDetails: '',
  driverName: '',
  driverPhone: '',
  insurerName: '',
  policyNo: '',
  otherRegistration: null,
  otherDriverName: '',
  otherDriverPhone: '',
  otherDriverAddress: '',
  otherInsurerName: '',
  otherPolicyNo: '',
  witnesses: [],
  policeReference: '',
  notes: '',
  notifiedAt: null,
  composerOpenedAt: null,
};

const amendableRequiredFields = {
  /** Null when the garage held no vehicle; the same for `vehicle`. */
  vehicleId: z.uuid().nullable(),
  vehicle: incidentVehicleSchema.nullable(),
  occurredAt: incidentInstantSchema,
};

const requiredFields = {
  ...amendableRequiredFields,
  id: z.uuid(),
  kind: z.enum(INCIDENT_KINDS),
  /** When the user opened the flow. The plan is checked at this instant. */
  startedAt: incidentInstantSchema,
};

/** Body of `PATCH /v1/incidents/:id`. */
export const incidentPatchSchema = incidentDetailsSchema.extend(amendableRequiredFields).partial();
export type IncidentPatch = z.infer<typeof incidentPatchSchema>;

/** Body of `POST /v1/incidents`. */
export const newIncidentSchema = incidentPatchSchema.extend(requiredFields).partial({ id: true });
export type NewIncident = z.infer<typeof newIncidentSchema>;

export const incidentPhotoSchema = storedFileSchema.extend({ subject: z.enum(PHOTO_SUBJECTS) });
export type IncidentPhoto = z.infer<typeof incidentPhotoSchema>;

export const incidentSchema = z.object({
  ...incidentDetailsSchema.shape,
  ...requiredFields,
  /** What the register holds for `otherRegistration`. Null until the worker has found it. */
  otherVehicle: incidentVehicleSchema.nullable(),
  photos: z.array(incidentPhotoSchema),
});
export type Incident = z.infer<typeof incidentSchema>;

/** Path and query string of `PUT /v1/incidents/:id/photos/:fileId`. */
export const incidentPhotoParamsSchema = z.object({ id: z.uuid(), fileId: z.uuid() });
export const incidentPhotoQuerySchema = fileUploadQuerySchema.extend({
  subject: z.enum(PHOTO_SUBJECTS).default('other'),
});
