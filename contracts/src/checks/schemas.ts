import { z } from 'zod';

import { CHECK_CODES, PURCHASE_CODES, STORES } from '../billing';
import { instantSchema } from '../common';
import { checkDataSchema } from './results';

/** `paid` lasts while any check is being fetched. A Passport is `fulfilled` if at least one check is. */
export const PURCHASE_STATES = ['pending', 'paid', 'fulfilled', 'failed', 'refunded'] as const;
export type PurchaseState = (typeof PURCHASE_STATES)[number];

export const FETCH_STATES = ['fetching', 'fulfilled', 'failed'] as const;

/** The response of every route that returns one purchase. */
export const checkPurchaseSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  code: z.enum(PURCHASE_CODES),
  state: z.enum(PURCHASE_STATES),
  /** Null while pending; the same for `paymentId`. */
  store: z.enum(STORES).nullable(),
  paymentId: z.string().nullable(),
  /** The checks that the payment granted: one, or for a Passport all that apply. */
  fetches: z.array(
    z.object({ code: z.enum(CHECK_CODES), state: z.enum(FETCH_STATES), failureCount: z.int() }),
  ),
});
export type CheckPurchase = z.infer<typeof checkPurchaseSchema>;

const ownedCheckSchema = z.intersection(checkDataSchema, z.object({ fetchedAt: instantSchema }));
export type OwnedCheck = z.infer<typeof ownedCheckSchema>;

/** `GET /v1/vehicles/:id/checks`. */
export const vehicleChecksSchema = z.object({
  /** The newest unrefunded result of each check, in the order of `CHECK_CODES`. */
  checks: z.array(ownedCheckSchema),
  /** Newest payment first, without pending purchases. */
  purchases: z.array(checkPurchaseSchema),
});
export type VehicleChecks = z.infer<typeof vehicleChecksSchema>;

/** Body of `POST /v1/vehicles/:id/purchases`. */
export const purchaseRequestSchema = z.object({
  code: z.enum(PURCHASE_CODES),
  /** The buyer has seen that they own the check. A phone with an outdated cache has not shown them that. */
  isRefresh: z.boolean().default(false),
});
export type CheckPurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export type CheckErrorCode =
  | 'check_not_applicable' // 409: EV range for a vehicle that cannot plug in
  | 'check_registration_outdated' // 409: the registration now belongs to another vehicle
  | 'check_already_owned' // 409: only without `isRefresh`
  | 'check_in_progress' // 409
  | 'free_retry_available' // 409
  | 'passport_already_owned' // 409
  | 'retry_not_available'; // 409
