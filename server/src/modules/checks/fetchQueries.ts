import { and, eq, lte } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import type { CheckRequest } from '../../services/checkProvider';
import { vehicles } from '../vehicles/tables';
import { checkFetches, checkPurchases, type CheckFetchRow } from './tables';

type FetchState = CheckFetchRow['state'];

export type ClaimedFetch = CheckRequest & Pick<CheckFetchRow, 'id' | 'purchaseId' | 'failureCount'>;

export async function insertFetches(
  transaction: Transaction,
  values: (typeof checkFetches.$inferInsert)[],
): Promise<void> {
  await transaction.insert(checkFetches).values(values);
}

export async function listFetchStates(transaction: Transaction, purchaseId: string): Promise<FetchState[]> {
  const rows = await transaction
    .select({ state: checkFetches.state })
    .from(checkFetches)
    .where(eq(checkFetches.purchaseId, purchaseId));
  return rows.map(({ state }) => state);
}

export async function updateFetchesInState(
  transaction: Transaction,
  purchaseId: string,
  state: FetchState,
  changes: Partial<CheckFetchRow>,
): Promise<void> {
  await transaction
    .update(checkFetches)
    .set(changes)
    .where(and(eq(checkFetches.purchaseId, purchaseId), eq(checkFetches.state, state)));
}

/** Returns false, and changes nothing, when the fetch has ended since it was claimed. */
export async function updateClaimedFetch(
  transaction: Transaction,
  fetchId: string,
  changes: Partial<CheckFetchRow>,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(checkFetches)
    .set(changes)
    .where(and(eq(checkFetches.id, fetchId), eq(checkFetches.state, 'fetching')));
  return rowCount === 1;
}

/** Moves `nextAttemptAt` to `leaseExpiresAt`, so a fetch whose worker crashes becomes due again then. */
export function claimDueFetches(
  database: Queryable,
  { now, leaseExpiresAt, limit }: { now: Date; leaseExpiresAt: Date; limit: number },
): Promise<ClaimedFetch[]> {
  const dueFetches = database.$with('due_fetches').as(
    database
      .select({ id: checkFetches.id, registration: vehicles.registration, mileage: vehicles.mileage })
      .from(checkFetches)
      .innerJoin(checkPurchases, eq(checkPurchases.id, checkFetches.purchaseId))
      .innerJoin(vehicles, eq(vehicles.id, checkPurchases.vehicleId))
      .where(and(eq(checkFetches.state, 'fetching'), lte(checkFetches.nextAttemptAt, now)))
      .orderBy(checkFetches.nextAttemptAt)
      .limit(limit)
      .for('no key update', { of: checkFetches, skipLocked: true }),
  );
  return database
    .with(dueFetches)
    .update(checkFetches)
    .set({ nextAttemptAt: leaseExpiresAt })
    .from(dueFetches)
    .where(eq(checkFetches.id, dueFetches.id))
    .returning({
      id: checkFetches.id,
      purchaseId: checkFetches.purchaseId,
      code: checkFetches.code,
      failureCount: checkFetches.failureCount,
      registration: dueFetches.registration,
      mileage: dueFetches.mileage,
    });
}
