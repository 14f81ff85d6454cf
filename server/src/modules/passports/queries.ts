import type { PassportRecord } from '@tickover/contracts/passports';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { checkFetches, checkPurchases } from '../checks/tables';
import { NEWEST_FIRST } from '../records/queries';
import { records } from '../records/tables';
import { motTests, vehicles, type VehicleRow } from '../vehicles/tables';
import { passportShares, type PassportShareRow } from './tables';

export const MAX_LISTED_RECORDS = 30;
/** The extra row reveals whether older records exist. */
const RECORD_QUERY_LIMIT = MAX_LISTED_RECORDS + 1;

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

/** Literals rather than parameters, so that the partial index applies. */
const isMaintenance = sql`${records.category} in ('service', 'repair', 'tyres')`;

/**
 * Changes whenever a row that the page reads is added, changed or deleted. `xmin` is the system column
 * that holds the ID of the transaction that last wrote the row. The limit is a literal because PostgreSQL
 * would otherwise plan the statement again on each call.
 */
const contentVersion = sql<string>`md5(concat(
  (${vehicles.id}, ${vehicles}.xmin),
  array(
    select (${checkPurchases}.xmin, ${checkFetches}.xmin) from ${checkPurchases}
    join ${checkFetches} on ${checkFetches.purchaseId} = ${checkPurchases.id}
    where ${checkPurchases.vehicleId} = ${vehicles.id}
  ),
  array(select xmin from ${motTests} where ${motTests.vehicleId} = ${vehicles.id}),
  array(
    select (${records.sequenceNumber}, xmin) from ${records}
    where ${records.vehicleId} = ${vehicles.id} and ${isMaintenance}
    order by ${sql.join(NEWEST_FIRST, sql`, `)} limit ${sql.raw(String(RECORD_QUERY_LIMIT))}
  )
))`;

const getShareQuery = definePreparedQuery((database) =>
  database
    .select({ vehicle: publicVehicleColumns, contentVersion })
    .from(passportShares)
    .innerJoin(checkPurchases, isUnrefundedPurchase)
    .innerJoin(vehicles, eq(vehicles.id, passportShares.vehicleId))
    .where(eq(passportShares.shareToken, sql.placeholder('shareToken')))
    .prepare('find_passport_share'),
);

export async function findShare(
  database: Queryable,
  shareToken: string,
): Promise<{ vehicle: PassportVehicle; contentVersion: string } | undefined> {
  const [share] = await getShareQuery(database).execute({ shareToken });
  return share;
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
    .limit(RECORD_QUERY_LIMIT)
    .prepare('list_maintenance_records'),
);

/** The public columns of the newest services, repairs and tyre records. */
export function listMaintenanceRecords(database: Queryable, vehicleId: string): Promise<PassportRecord[]> {
  return getMaintenanceRecordsQuery(database).execute({ vehicleId });
}
