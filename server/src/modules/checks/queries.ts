import { CHECK_CODES } from '@tickover/contracts/billing';
import { findOwnedPassport, type CheckPurchase, type OwnedCheck } from '@tickover/contracts/checks';
import { and, desc, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';

import type { Database, Queryable } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { vehicles } from '../vehicles/tables';
import { checkFetches, checkPurchases, type PaymentKey } from './tables';

/** A pending purchase has no fetches, so the join leaves it out. */
function selectPaidPurchases(database: Queryable, condition: SQL | undefined) {
  const fetches = sql<CheckPurchase['fetches']>`json_agg(
    json_build_object('code', ${checkFetches.code}, 'state', ${checkFetches.state}, 'failureCount', ${checkFetches.failureCount})
    order by ${checkFetches.code}
  )`;
  return database
    .select({ ...getTableColumns(checkPurchases), fetches })
    .from(checkPurchases)
    .innerJoin(checkFetches, eq(checkFetches.purchaseId, checkPurchases.id))
    .where(condition)
    .groupBy(checkPurchases.id)
    .orderBy(desc(checkPurchases.paidAt));
}

const getPaidPurchasesQuery = definePreparedQuery((database) =>
  selectPaidPurchases(database, eq(checkPurchases.vehicleId, sql.placeholder('vehicleId'))).prepare(
    'list_paid_purchases',
  ),
);

/** Newest first, refunded ones included. */
export function listPaidPurchases(database: Database, vehicleId: string): Promise<CheckPurchase[]> {
  return getPaidPurchasesQuery(database).execute({ vehicleId });
}

/** The vehicle's paid, unrefunded Passport purchase. The caller checks who owns the vehicle. */
export async function findPassportPurchase(
  database: Database,
  vehicleId: string,
): Promise<CheckPurchase | undefined> {
  return findOwnedPassport(await listPaidPurchases(database, vehicleId));
}

export async function findPaidPurchase(
  database: Queryable,
  purchaseId: string,
): Promise<CheckPurchase | undefined> {
  const [purchase] = await selectPaidPurchases(database, eq(checkPurchases.id, purchaseId));
  return purchase;
}

export function isPaidBy({ store, paymentId }: PaymentKey): SQL | undefined {
  return and(eq(checkPurchases.store, store), eq(checkPurchases.paymentId, paymentId));
}

export async function findPurchaseByPayment(
  database: Queryable,
  payment: PaymentKey,
): Promise<CheckPurchase | undefined> {
  const [purchase] = await selectPaidPurchases(database, isPaidBy(payment));
  return purchase;
}

export type FetchedCheck = OwnedCheck & { registration: string };

const getNewestResultsQuery = definePreparedQuery((database) =>
  database
    .selectDistinctOn([checkFetches.code], {
      resultJson: checkFetches.resultJson,
      fetchedAt: checkFetches.fetchedAt,
      registration: checkFetches.registration,
    })
    .from(checkFetches)
    .innerJoin(checkPurchases, eq(checkPurchases.id, checkFetches.purchaseId))
    .where(
      and(
        eq(checkPurchases.vehicleId, sql.placeholder('vehicleId')),
        ne(checkPurchases.state, 'refunded'),
        eq(checkFetches.state, 'fulfilled'),
      ),
    )
    .orderBy(checkFetches.code, desc(checkFetches.fetchedAt))
    .prepare('list_newest_check_results'),
);

/** The newest fulfilled, unrefunded result of each check. The caller checks who owns the vehicle. */
export async function listOwnedChecks(database: Database, vehicleId: string): Promise<FetchedCheck[]> {
  const rows = await getNewestResultsQuery(database).execute({ vehicleId });
  return rows
    .flatMap(({ resultJson, fetchedAt, registration }) =>
      resultJson && fetchedAt && registration
        ? { ...resultJson, registration, fetchedAt: fetchedAt.toISOString() }
        : [],
    )
    .sort((first, second) => CHECK_CODES.indexOf(first.code) - CHECK_CODES.indexOf(second.code));
}

/** Includes the purchases of removed vehicles. */
export function listUserPurchases(database: Database, userId: string): Promise<CheckPurchase[]> {
  const vehicleIds = database.select({ id: vehicles.id }).from(vehicles).where(eq(vehicles.userId, userId));
  return selectPaidPurchases(database, inArray(checkPurchases.vehicleId, vehicleIds));
}
