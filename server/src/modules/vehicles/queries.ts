import type { ServiceDeadline } from '@tickover/contracts/schedule';
import { and, desc, eq, getTableColumns, inArray, lte, sql } from 'drizzle-orm';

import type { Database, Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/apiError';
import {
  motTests,
  vehicles,
  type MotTestRow,
  type MotTestValues,
  type NewVehicleRow,
  type VehicleRow,
} from './tables';

/** A literal rather than a parameter, so that prepared statements can use the partial indexes. */
const isActive = sql`${vehicles.status} = 'active'`;

const isOwnedAndActive = and(eq(vehicles.userId, sql.placeholder('userId')), isActive);

/** For a query that is executed with the placeholders `userId` and `vehicleId`. */
export const isRequestedVehicle = and(eq(vehicles.id, sql.placeholder('vehicleId')), isOwnedAndActive);

function selectOwnedVehicle(database: Queryable) {
  return database.select().from(vehicles).where(isRequestedVehicle);
}

const getOwnedVehicleQuery = definePreparedQuery((database) =>
  selectOwnedVehicle(database).prepare('get_owned_vehicle'),
);

const getVehicleLockQuery = definePreparedQuery((database) =>
  selectOwnedVehicle(database).for('no key update').prepare('lock_owned_vehicle'),
);

/** Returns the row of a query filtered by `isRequestedVehicle`, or throws 404. */
export function requireVehicle<Row>([vehicle]: Row[], vehicleId: string): Row {
  if (!vehicle) throw new ApiError(404, 'not_found', `Vehicle not found: id=${vehicleId}`);
  return vehicle;
}

/** Throws 404 when the vehicle does not exist, was removed or belongs to another user. */
export async function getOwnedVehicle(
  database: Queryable,
  userId: string,
  vehicleId: string,
): Promise<VehicleRow> {
  return requireVehicle(await getOwnedVehicleQuery(database).execute({ userId, vehicleId }), vehicleId);
}

/** As `getOwnedVehicle`, and blocks edits, syncs and removal of the vehicle until `transaction` ends. */
export async function lockOwnedVehicle(
  transaction: Transaction,
  userId: string,
  vehicleId: string,
): Promise<VehicleRow> {
  return requireVehicle(await getVehicleLockQuery(transaction).execute({ userId, vehicleId }), vehicleId);
}

// The Garage is the most frequent request, and its cost grows with the number of columns parsed.
const {
  createdAt,
  nextSyncAt,
  registerMake,
  registerModel,
  registerColour,
  registerBodyStyle,
  estimatedMileage,
  ownerMake,
  ownerModel,
  ownerColour,
  ownerBodyStyle,
  ownerMileage,
  mileageRecordId,
  ...listedColumns
} = getTableColumns(vehicles);

export type ListedVehicleRow = Pick<VehicleRow, keyof typeof listedColumns>;

const getActiveVehiclesQuery = definePreparedQuery((database) =>
  database
    .select(listedColumns)
    .from(vehicles)
    .where(isOwnedAndActive)
    .orderBy(vehicles.createdAt, vehicles.registration)
    .prepare('list_active_vehicles'),
);

export function listActiveVehicles(database: Database, userId: string): Promise<ListedVehicleRow[]> {
  return getActiveVehiclesQuery(database).execute({ userId });
}

export function lockActiveVehicles(transaction: Transaction, userId: string): Promise<VehicleRow[]> {
  return transaction
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), isActive))
    .for('no key update');
}

export function countActiveVehicles(database: Queryable, userId: string): Promise<number> {
  return database.$count(vehicles, and(eq(vehicles.userId, userId), isActive));
}

/** Includes removed vehicles. The most recently synced comes first. */
export function listVehiclesByRegistration(
  database: Queryable,
  userId: string,
  registration: string,
): Promise<VehicleRow[]> {
  return database
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), eq(vehicles.registration, registration)))
    .orderBy(desc(vehicles.lastSyncedAt));
}

/** Includes removed vehicles. */
export function listAllVehicles(database: Queryable, userId: string): Promise<VehicleRow[]> {
  return database
    .select()
    .from(vehicles)
    .where(eq(vehicles.userId, userId))
    .orderBy(vehicles.createdAt, vehicles.registration);
}

export async function insertVehicle(transaction: Transaction, values: NewVehicleRow): Promise<VehicleRow> {
  return getOnlyRow(await transaction.insert(vehicles).values(values).returning());
}

/** The caller must have locked the vehicle, which also checks its owner. */
export async function updateVehicle(
  transaction: Transaction,
  vehicleId: string,
  changes: Partial<NewVehicleRow>,
): Promise<VehicleRow> {
  return getOnlyRow(
    await transaction.update(vehicles).set(changes).where(eq(vehicles.id, vehicleId)).returning(),
  );
}

const getDeadlinesUpdateQuery = definePreparedQuery((database) =>
  database
    .update(vehicles)
    .set({ serviceDeadlines: sql`${sql.placeholder('deadlinesJson')}` })
    .where(eq(vehicles.id, sql.placeholder('vehicleId')))
    .prepare('update_service_deadlines'),
);

/** The caller must have locked `vehicle`. */
export async function updateServiceDeadlines(
  transaction: Transaction,
  vehicle: VehicleRow,
  serviceDeadlines: ServiceDeadline[],
): Promise<VehicleRow> {
  const deadlinesJson = JSON.stringify(serviceDeadlines);
  await getDeadlinesUpdateQuery(transaction).execute({ vehicleId: vehicle.id, deadlinesJson });
  return { ...vehicle, serviceDeadlines };
}

/** Moves `nextSyncAt` to `leaseExpiresAt`, so a vehicle whose sync fails or crashes becomes due again then. */
export function claimVehiclesDueForSync(
  database: Queryable,
  { now, leaseExpiresAt, limit }: { now: Date; leaseExpiresAt: Date; limit: number },
): Promise<VehicleRow[]> {
  const dueVehicles = database.$with('due_vehicles').as(
    database
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(and(isActive, lte(vehicles.nextSyncAt, now)))
      .orderBy(vehicles.nextSyncAt)
      .limit(limit)
      .for('no key update', { skipLocked: true }),
  );
  return database
    .with(dueVehicles)
    .update(vehicles)
    .set({ nextSyncAt: leaseExpiresAt })
    .where(inArray(vehicles.id, database.select().from(dueVehicles)))
    .returning();
}

const getMotTestsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(motTests)
    .where(eq(motTests.vehicleId, sql.placeholder('vehicleId')))
    .orderBy(desc(motTests.completedAt), desc(motTests.result))
    .prepare('list_mot_tests'),
);

/** Newest first, with a pass before a fail that has the same timestamp. */
export function listMotTests(database: Queryable, vehicleId: string): Promise<MotTestRow[]> {
  return getMotTestsQuery(database).execute({ vehicleId });
}

/** Adds new tests and applies corrections. A stored test keeps its ID and is never deleted. */
export async function saveMotTests(
  transaction: Transaction,
  vehicleId: string,
  tests: MotTestValues[],
): Promise<void> {
  if (tests.length === 0) return;

  await transaction
    .insert(motTests)
    .values(tests.map((test) => ({ ...test, vehicleId })))
    .onConflictDoUpdate({
      target: [motTests.vehicleId, motTests.completedAt, motTests.result],
      set: {
        result: sql`excluded.result`,
        expiryDate: sql`excluded.expiry_date`,
        odometer: sql`excluded.odometer`,
        odometerKilometres: sql`excluded.odometer_kilometres`,
        defects: sql`excluded.defects`,
      },
      // Without this the daily sync would rewrite every row.
      setWhere: sql`(${motTests.result}, ${motTests.expiryDate}, ${motTests.odometer}, ${motTests.defects})
        is distinct from (excluded.result, excluded.expiry_date, excluded.odometer, excluded.defects)`,
    });
}
