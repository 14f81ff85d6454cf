// To avoid deadlocks, rows are locked in this order: vehicle, purchase, then its fetches and its payment.
import type { PurchaseCode } from '@tickover/contracts/billing';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/rows';
import { users } from '../account/tables';
import { vehicles, type VehicleRow } from '../vehicles/tables';
import { isPaidBy } from './queries';
import { checkPurchases, type CheckPurchaseRow, type PaymentKey } from './tables';

export async function findOrCreatePendingPurchase(
  database: Queryable,
  vehicleId: string,
  code: PurchaseCode,
): Promise<CheckPurchaseRow> {
  const rows = await database
    .insert(checkPurchases)
    .values({ vehicleId, code })
    // The update changes nothing; it makes `returning` include an existing row.
    .onConflictDoUpdate({
      target: [checkPurchases.vehicleId, checkPurchases.code],
      targetWhere: sql`state = 'pending'`,
      set: { code },
    })
    .returning();
  return getOnlyRow(rows);
}

export async function insertPurchase(
  transaction: Transaction,
  values: Omit<CheckPurchaseRow, 'id'>,
): Promise<CheckPurchaseRow> {
  return getOnlyRow(await transaction.insert(checkPurchases).values(values).returning());
}

export async function updatePurchase(
  transaction: Transaction,
  purchaseId: string,
  changes: Partial<CheckPurchaseRow>,
): Promise<CheckPurchaseRow> {
  return getOnlyRow(
    await transaction
      .update(checkPurchases)
      .set(changes)
      .where(eq(checkPurchases.id, purchaseId))
      .returning(),
  );
}

/** Includes a removed vehicle, but not one of a deleted account. */
export async function lockVehicleOfPurchase(
  transaction: Transaction,
  purchaseId: string,
): Promise<VehicleRow | undefined> {
  const [row] = await transaction
    .select({ vehicle: vehicles })
    .from(checkPurchases)
    .innerJoin(vehicles, eq(vehicles.id, checkPurchases.vehicleId))
    .innerJoin(users, eq(users.id, vehicles.userId))
    .where(and(eq(checkPurchases.id, purchaseId), isNull(users.deletedAt)))
    .for('no key update', { of: vehicles });
  return row?.vehicle;
}

export async function lockPurchase(
  transaction: Transaction,
  purchaseId: string,
): Promise<CheckPurchaseRow | undefined> {
  const [purchase] = await transaction
    .select()
    .from(checkPurchases)
    .where(eq(checkPurchases.id, purchaseId))
    .for('no key update');
  return purchase;
}

export async function lockPurchaseByPayment(
  transaction: Transaction,
  payment: PaymentKey,
): Promise<CheckPurchaseRow | undefined> {
  const [purchase] = await transaction
    .select()
    .from(checkPurchases)
    .where(isPaidBy(payment))
    .for('no key update');
  return purchase;
}

export function lockUnsettledPurchases(
  transaction: Transaction,
  vehicleId: string,
): Promise<CheckPurchaseRow[]> {
  return transaction
    .select()
    .from(checkPurchases)
    .where(and(eq(checkPurchases.vehicleId, vehicleId), eq(checkPurchases.state, 'paid')))
    .for('no key update');
}
