import type { RecordCategory } from '@tickover/contracts/records';
import { and, desc, eq, getTableColumns, gt, ne, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { users } from '../account/tables';
import { providers } from '../providers/tables';
import { records } from '../records/tables';
import { vehicles } from '../vehicles/tables';
import { bookings, type NewBookingRow } from './tables';

function selectBookings(database: Queryable) {
  const sameDayCategories = database
    .select({ category: records.category })
    .from(records)
    .where(and(eq(records.vehicleId, bookings.vehicleId), eq(records.date, bookings.date)));

  return database
    .select({
      ...getTableColumns(bookings),
      ownerEmail: users.email,
      sameDayRecordCategories: sql<RecordCategory[]>`array${sameDayCategories}`,
      vehicle: { registration: vehicles.registration, make: vehicles.make, model: vehicles.model },
      provider: {
        name: providers.name,
        address: providers.address,
        phone: providers.phone,
        lat: providers.lat,
        lng: providers.lng,
        isPositionApproximate: providers.isPositionApproximate,
      },
    })
    .from(bookings)
    .innerJoin(vehicles, eq(vehicles.id, bookings.vehicleId))
    .innerJoin(users, eq(users.id, vehicles.userId))
    .innerJoin(providers, eq(providers.id, bookings.providerId));
}

/** A booking with its owner, vehicle and garage. */
export type JoinedBookingRow = Awaited<ReturnType<typeof selectBookings>>[number];

function buildUpcomingCondition(now: Date) {
  return and(ne(bookings.state, 'cancelled'), gt(bookings.slot, now));
}

const getUserBookingsQuery = definePreparedQuery((database) =>
  selectBookings(database)
    .where(eq(vehicles.userId, sql.placeholder('userId')))
    .orderBy(desc(bookings.slot), bookings.id)
    .limit(sql.placeholder('limit'))
    .prepare('list_user_bookings'),
);

/** Latest slot first. A `limit` of null returns every booking. */
export function listUserBookings(
  database: Queryable,
  userId: string,
  limit: number | null = null,
): Promise<JoinedBookingRow[]> {
  return getUserBookingsQuery(database).execute({ userId, limit });
}

export async function lockOwnedBooking(
  transaction: Transaction,
  userId: string,
  bookingId: string,
): Promise<JoinedBookingRow | undefined> {
  const [booking] = await selectBookings(transaction)
    .where(and(eq(bookings.id, bookingId), eq(vehicles.userId, userId)))
    .for('no key update', { of: bookings });
  return booking;
}

export async function lockBookingByToken(
  transaction: Transaction,
  tokenHash: string,
): Promise<JoinedBookingRow | undefined> {
  const [booking] = await selectBookings(transaction)
    .where(eq(bookings.tokenHash, tokenHash))
    .for('no key update', { of: bookings });
  return booking;
}

export async function findBookingByToken(
  database: Queryable,
  tokenHash: string,
): Promise<JoinedBookingRow | undefined> {
  const [booking] = await selectBookings(database).where(eq(bookings.tokenHash, tokenHash));
  return booking;
}

export function lockUpcomingBookings(
  transaction: Transaction,
  vehicleId: string,
  now: Date,
): Promise<JoinedBookingRow[]> {
  return selectBookings(transaction)
    .where(and(eq(bookings.vehicleId, vehicleId), buildUpcomingCondition(now)))
    .for('no key update', { of: bookings });
}

export async function listReservedSlots(database: Queryable, providerId: string, now: Date): Promise<Date[]> {
  const rows = await database
    .select({ slot: bookings.slot })
    .from(bookings)
    .where(and(eq(bookings.providerId, providerId), buildUpcomingCondition(now)));
  return rows.map(({ slot }) => slot);
}

/** Returns false, and stores nothing, when the slot is reserved or the ID exists. */
export async function insertBooking(transaction: Transaction, values: NewBookingRow): Promise<boolean> {
  const { rowCount } = await transaction.insert(bookings).values(values).onConflictDoNothing();
  return rowCount === 1;
}

/** The caller must have locked `booking`. */
export async function updateBookingState(
  transaction: Transaction,
  booking: JoinedBookingRow,
  changes: Pick<JoinedBookingRow, 'state' | 'cancelledBy'>,
): Promise<JoinedBookingRow> {
  await transaction.update(bookings).set(changes).where(eq(bookings.id, booking.id));
  return { ...booking, ...changes };
}
