import { isoDateSchema } from '@tickover/contracts/common';
import { BODY_STYLES, MOT_RESULTS, TAX_STATUSES } from '@tickover/contracts/vehicles';
import { z } from 'zod';

const isoMonthSchema = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);

const registerMotTestSchema = z.object({
  completedAt: z.iso.datetime({ offset: true }),
  result: z.enum(MOT_RESULTS),
  expiryDate: isoDateSchema.nullish(),
  odometer: z.object({ value: z.int32().min(0), unit: z.enum(['mi', 'km']) }).nullish(),
  defects: z.array(z.object({ type: z.string(), text: z.string() })).nullish(),
});
export type RegisterMotTest = z.infer<typeof registerMotTestSchema>;

/** The contract in docs/vehicle-register.md. */
export const registerRecordSchema = z.object({
  make: z.string().trim().min(1),
  model: z.string().nullish(),
  colour: z.string().nullish(),
  year: z.int32(),
  fuel: z.string().nullish(),
  isPlugIn: z.boolean().nullish(),
  bodyStyle: z.enum(BODY_STYLES).nullish().catch(null),
  engineCapacityCc: z.int32().nullish(),
  euroStatus: z.string().nullish(),
  firstRegistered: z.union([isoDateSchema, isoMonthSchema]).nullish(),
  motDue: isoDateSchema.nullish(),
  taxStatus: z.enum(TAX_STATUSES),
  taxDue: isoDateSchema.nullish(),
  motTests: z.array(registerMotTestSchema),
});
export type RegisterRecord = z.infer<typeof registerRecordSchema>;

export interface VehicleRegister {
  /** Resolves to null only when the register states that it has no such vehicle. Rejects on any failure. */
  findVehicle(registration: string): Promise<RegisterRecord | null>;
}
