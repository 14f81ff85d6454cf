import { CATALOGUE } from '@tickover/contracts/billing';
import {
  canRetryPurchase,
  findCurrentFetch,
  findOwnedCheck,
  findOwnedPassport,
  listApplicableChecks,
  type CheckErrorCode,
  type CheckPurchase,
  type CheckPurchaseRequest,
  type VehicleChecks,
} from '@tickover/contracts/checks';

import type { ServerContext } from '../../context';
import type { Database, Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/job';
import { assertOnSale } from '../billing/availability';
import { enforceRateLimit, type RateLimit } from '../rateLimits/service';
import { getOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { updateFetchesInState } from './fetchQueries';
import { startCheckFetchesJob } from './jobs';
import { findOrCreatePendingPurchase, lockPurchase, lockVehicleOfPurchase } from './purchaseQueries';
import { findPaidPurchase, listOwnedChecks, listPaidPurchases, listUserPurchases } from './queries';
import { settlePurchase } from './settlement';

const RETRIES_PER_USER_LIMIT: RateLimit = { name: 'checkRetries', maxRequests: 20, windowMinutes: 60 };

async function loadVehicleChecks(database: Database, vehicleId: string): Promise<VehicleChecks> {
  // Read in this order, so that a purchase is never reported as fulfilled without its result.
  const purchases = await listPaidPurchases(database, vehicleId);
  const checks = await listOwnedChecks(database, vehicleId);
  return { checks, purchases };
}

export async function getVehicleChecks(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<VehicleChecks> {
  await getOwnedVehicle(database, userId, vehicleId);
  return loadVehicleChecks(database, vehicleId);
}

/** Returns why the owner would be paying for nothing, or for what they have already paid for. */
function findPurchaseConflict(
  vehicle: VehicleRow,
  { checks, purchases }: VehicleChecks,
  { code, isRefresh }: CheckPurchaseRequest,
): CheckErrorCode | undefined {
  if (vehicle.hasRegisterMismatch) return 'check_registration_outdated';
  if (code === 'passport') return findOwnedPassport(purchases) && 'passport_already_owned';
  if (!listApplicableChecks(vehicle).includes(code)) return 'check_not_applicable';

  const currentFetch = findCurrentFetch(purchases, code);
  if (currentFetch?.state === 'fetching') return 'check_in_progress';
  if (currentFetch?.state === 'failed' && canRetryPurchase(currentFetch.purchase)) {
    return 'free_retry_available';
  }
  if (findOwnedCheck(checks, code) && !isRefresh) return 'check_already_owned';
  return undefined;
}

/** Returns the pending purchase whose ID the phone gives to the store's payment sheet. */
export async function createPurchase(
  { config, database }: ServerContext,
  userId: string,
  vehicleId: string,
  request: CheckPurchaseRequest,
): Promise<CheckPurchase> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  assertOnSale(config, CATALOGUE[request.code].productId);
  const conflict = findPurchaseConflict(vehicle, await loadVehicleChecks(database, vehicleId), request);
  if (conflict) {
    throw new ApiError(409, conflict, `Purchase refused: code=${request.code}, vehicleId=${vehicleId}`);
  }

  return { ...(await findOrCreatePendingPurchase(database, vehicleId, request.code)), fetches: [] };
}

function createNotFoundError(purchaseId: string): ApiError {
  return new ApiError(404, 'not_found', `Paid purchase not found: id=${purchaseId}`);
}

async function getPaidPurchase(database: Queryable, purchaseId: string): Promise<CheckPurchase> {
  const purchase = await findPaidPurchase(database, purchaseId);
  if (!purchase) throw createNotFoundError(purchaseId);
  return purchase;
}

/** Fetches the purchase's failed checks again, free of charge. */
export async function retryPurchase(
  context: ServerContext,
  userId: string,
  purchaseId: string,
): Promise<CheckPurchase> {
  await enforceRateLimit(context, RETRIES_PER_USER_LIMIT, userId);

  return context.database.transaction(async (transaction) => {
    const vehicle = await lockVehicleOfPurchase(transaction, purchaseId);
    if (vehicle?.userId !== userId || vehicle.status !== 'active') throw createNotFoundError(purchaseId);
    if (vehicle.hasRegisterMismatch) {
      throw new ApiError(
        409,
        'check_registration_outdated',
        `The registration has moved: vehicleId=${vehicle.id}`,
      );
    }

    await lockPurchase(transaction, purchaseId);
    const purchase = await getPaidPurchase(transaction, purchaseId);
    if (!canRetryPurchase(purchase)) {
      throw new ApiError(
        409,
        'retry_not_available',
        `Nothing to retry: id=${purchaseId}, state=${purchase.state}`,
      );
    }

    const nextAttemptAt = context.clock.now();
    await updateFetchesInState(transaction, purchaseId, 'failed', {
      state: 'fetching',
      failureCount: 0,
      nextAttemptAt,
    });
    await settlePurchase(transaction, purchaseId);
    await enqueueJob(transaction, startCheckFetchesJob, {});
    return getPaidPurchase(transaction, purchaseId);
  });
}

export async function exportChecks({ database }: ServerContext, userId: string) {
  const checkPurchases = await listUserPurchases(database, userId);
  const checkResults = [];
  for (const vehicleId of new Set(checkPurchases.map((purchase) => purchase.vehicleId))) {
    const checks = await listOwnedChecks(database, vehicleId);
    checkResults.push(...checks.map((check) => ({ vehicleId, ...check })));
  }
  return { checkPurchases, checkResults };
}
