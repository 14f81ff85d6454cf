import { z } from 'zod';

import {
  createTextSchema,
  instantSchema,
  isoDateSchema,
  mileageSchema,
  notesSchema,
  phoneNumberSchema,
} from '../common';
import { serviceDeadlineSchema } from '../schedule';
import { registrationSchema } from './registration';

export const MAX_VEHICLES_PER_USER = 100;

export const FUEL_TYPES = ['petrol', 'diesel', 'electric', 'hybrid', 'other'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const TAX_STATUSES = ['taxed', 'untaxed', 'sorn', 'unknown'] as const;

export const BODY_STYLES = ['hatchback', 'saloon', 'estate', 'suv', 'van'] as const;
export type BodyStyle = (typeof BODY_STYLES)[number];

/** `firstTestEstimate`: only the month of first registration is known, so the day is approximate. */
export const MOT_DUE_SOURCES = ['certificate', 'firstTest', 'firstTestEstimate'] as const;

/** In descending order of severity. */
export const DEFECT_SEVERITIES = ['dangerous', 'major', 'minor', 'advisory', 'other'] as const;
export type DefectSeverity = (typeof DEFECT_SEVERITIES)[number];

export const MOT_RESULTS = ['pass', 'fail'] as const;

const motDefectSchema = z.object({ severity: z.enum(DEFECT_SEVERITIES), text: z.string() });
export type MotDefect = z.infer<typeof motDefectSchema>;

export const motTestSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  date: isoDateSchema,
  result: z.enum(MOT_RESULTS),
  expiryDate: isoDateSchema.nullable(),
  /** In miles, converted where the test recorded kilometres. Null when the odometer was not read. */
  odometer: z.int().nullable(),
  /** The original reading, when the test recorded kilometres. */
  odometerKilometres: z.int().nullable(),
  advisories: z.array(z.string()),
  /** Every defect, advisories included. */
  defects: z.array(motDefectSchema),
});
export type MotTest = z.infer<typeof motTestSchema>;

/** `GET /v1/vehicle-lookups/:registration`: what the register holds, with nothing stored. */
export const vehicleLookupSchema = z.object({
  registration: z.string(),
  make: z.string(),
  /** Empty when the register holds none; the same for `colour`. */
  model: z.string(),
  colour: z.string(),
  year: z.int(),
  fuelType: z.enum(FUEL_TYPES),
  /** True for an electric vehicle and a plug-in hybrid. */
  isPlugIn: z.boolean(),
  /** Selects the drawing. Null when the register holds none. */
  bodyStyle: z.enum(BODY_STYLES).nullable(),
  engineCapacityCc: z.int().nullable(),
  /** The number of the Euro emission standard: 6 for "EURO 6d". */
  euroStandard: z.int().nullable(),
  /** The first day of the month when the register holds only the month. */
  firstRegistered: isoDateSchema.nullable(),
  motDue: isoDateSchema.nullable(),
  motDueSource: z.enum(MOT_DUE_SOURCES).nullable(),
  lastMotResult: z.enum(MOT_RESULTS).nullable(),
  taxStatus: z.enum(TAX_STATUSES),
  /** The first day that the current tax does not cover. */
  taxDue: isoDateSchema.nullable(),
});
export type VehicleLookup = z.infer<typeof vehicleLookupSchema>;

/** An item of `GET /v1/vehicles`. */
export const vehicleSchema = vehicleLookupSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  mileage: z.int().nullable(),
  mileageIsEstimate: z.boolean(),
  /** The date on which the owner set `mileage`. Null while it is an estimate. */
  mileageDate: isoDateSchema.nullable(),
  insuranceRenewal: isoDateSchema.nullable(),
  insurancePolicyNo: z.string().nullable(),
  insurerName: z.string().nullable(),
  insurerPhone: z.string().nullable(),
  notes: z.string(),
  /** One for each item of the service schedule, earliest first. */
  serviceDeadlines: z.array(serviceDeadlineSchema),
  /** True when the register no longer describes this vehicle under `registration` (a plate transfer). */
  hasRegisterMismatch: z.boolean(),
  lastSyncedAt: instantSchema,
  status: z.enum(['active', 'removed']),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** The response of every route that returns one vehicle. `motTests` is newest first. */
export const vehicleDetailSchema = vehicleSchema.extend({ motTests: z.array(motTestSchema) });
export type VehicleDetail = z.infer<typeof vehicleDetailSchema>;

/** Body of `POST /v1/vehicles` and `PUT /v1/vehicles/:id/registration`, and the lookup's path parameter. */
export const registrationRequestSchema = z.object({ registration: registrationSchema });

/** The fields that an owner can edit. None has a default, which would overwrite an untouched field. */
export const editableVehicleSchema = z.strictObject({
  make: createTextSchema(60).min(1),
  model: createTextSchema(60).min(1),
  colour: createTextSchema(30).min(1),
  bodyStyle: z.enum(BODY_STYLES),
  mileage: mileageSchema,
  insuranceRenewal: isoDateSchema.nullable(),
  insurancePolicyNo: createTextSchema(60).nullable(),
  insurerName: createTextSchema(80).nullable(),
  insurerPhone: phoneNumberSchema.nullable(),
  notes: notesSchema,
});

/** Body of `PATCH /v1/vehicles/:id`. */
export const vehiclePatchSchema = editableVehicleSchema.partial();
export type VehiclePatch = z.infer<typeof vehiclePatchSchema>;

export type VehicleErrorCode =
  | 'vehicle_not_found' // 404: the register has no such registration
  | 'vehicle_already_added' // 409
  | 'vehicle_limit_reached' // 409
  | 'registration_mismatch' // 409: the new registration belongs to a different vehicle
  | 'register_unreachable'; // 503
