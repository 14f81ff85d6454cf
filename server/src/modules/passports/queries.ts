import type { PassportRecord } from '@tickover/contracts/passports';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { checkPurchases } from '../checks/tables';
import { NEWEST_FIRST } from '../records/queries';
import { records } from '../records/tables';
import { vehicles, type VehicleRow } from '../vehicles/tables';
import { passportShares, type PassportShareRow } from './tables';

/** The register's values, not the owner's overrides, which are typed text. */
const publicVehicleColumns = {
  id: vehicles.id,
  registration: vehicles.registration,
  registerMake: vehicles.registerMake,
  registerModel: vehicles.registerModel,
  registerColour: vehicles.registerColour,
  bodyStyle: vehicles.bodyStyle,
  year: vehicles.year,
  fuelType: vehicles.fuelType,
  isPlugIn: vehicles.isPlugIn,
  engineCapacityCc: vehicles.engineCapacityCc,
  euroStandard: vehicles.euroStandard,
  firstRegistered: vehicles.firstRegistered,
  motDue: vehicles.motDue,
  motDueSource: vehicles.motDueSource,
  lastMotResult: vehicles.lastMotResult,
  taxStatus: vehicles.taxStatus,
  taxDue: vehicles.taxDue,
  hasRegisterMismatch: vehicles.hasRegisterMismatch,
  lastSyncedAt: vehicles.lastSyncedAt,
  ownerMileage: vehicles.ownerMileage,
  mileageDate: vehicles.mileageDate,
};

export type PassportVehicle = Pick<VehicleRow, keyof typeof publicVehicleColumns>;

const isUnrefundedPurchase = and(
  eq(checkPurchases.id, passportShares.purchaseId),
  ne(checkPurchases.state, 'refunded'),
);

const getSharedVehicleQuery = definePreparedQuery((database) =>
  database
    .select(publicVehicleColumns)
    .from(passportShares)
    .innerJoin(checkPurchases, isUnrefundedPurchase)
    .innerJoin(vehicles, eq(vehicles.id, passportShares.vehicleId))
    .where(eq(passportShares.shareToken, sql.placeholder('shareToken')))
    .prepare('find_shared_vehicle'),
);

export async function findSharedVehicle(
  database: Queryable,
  shareToken: string,
): Promise<PassportVehicle | undefined> {
  const [vehicle] = await getSharedVehicleQuery(database).execute({ shareToken });
  return vehicle;
}

export async function findShareToken(database: Queryable, vehicleId: string): Promise<string | undefined> {
  const [share] = await database
    .select({ shareToken: passportShares.shareToken })
    .from(passportShares)
    .innerJoin(checkPurchases, isUnrefundedPurchase)
    .where(eq(passportShares.vehicleId, vehicleId));
  return share?.shareToken;
}

/** Replaces the vehicle's share, if it has one. */
export async function saveShare(transaction: Transaction, share: PassportShareRow): Promise<void> {
  await transaction
    .insert(passportShares)
    .values(share)
    .onConflictDoUpdate({ target: passportShares.vehicleId, set: share });
}

export async function deleteShare(database: Queryable, vehicleId: string): Promise<void> {
  await database.delete(passportShares).where(eq(passportShares.vehicleId, vehicleId));
}

export async function deletePurchaseShare(transaction: Transaction, purchaseId: string): Promise<void> {
  await transaction.delete(passportShares).where(eq(passportShares.purchaseId, purchaseId));
}

/** Omits the tokens, so that an account export holds no working link. */
export function listUserShares(database: Queryable, userId: string) {
  return database
    .select({ vehicleId: passportShares.vehicleId, createdAt: passportShares.createdAt })
    .from(passportShares)
    .innerJoin(vehicles, eq(vehicles.id, passportShares.vehicleId))
    .where(eq(vehicles.userId, userId));
}

/** Literals rather than parameters, so that the partial index applies. */
const isMaintenance = sql`${records.category} in ('service', 'repair', 'tyres')`;

const getMaintenanceRecordsQuery = definePreparedQuery((database) =>
  database
    .select({
      category: records.category,
      date: records.date,
      mileage: records.mileage,
      workItems: records.workItems,
    })
    .from(records)
    .where(and(eq(records.vehicleId, sql.placeholder('vehicleId')), isMaintenance))
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('limit'))
    .prepare('list_maintenance_records'),
);

/** The public columns of the newest services, repairs and tyre records. */
export function listMaintenanceRecords(
  database: Queryable,
  vehicleId: string,
  limit: number,
): Promise<PassportRecord[]> {
  return getMaintenanceRecordsQuery(database).execute({ vehicleId, limit });
}
