import { MAX_UPCOMING_REMINDERS } from '@tickover/contracts/reminders';
import { and, eq, exists, gt, lt, lte, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { users } from '../account/tables';
import { vehicles } from '../vehicles/tables';
import { OVERDUE_LEAD_DAYS, reminders, type PlannedReminder, type ReminderRow } from './tables';

const isScheduled = eq(reminders.state, 'scheduled');
const vehicleWordingColumns = {
  registration: vehicles.registration,
  make: vehicles.make,
  model: vehicles.model,
  serviceDeadlines: vehicles.serviceDeadlines,
};

const getUncancelledRemindersQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(reminders)
    .where(and(eq(reminders.vehicleId, sql.placeholder('vehicleId')), ne(reminders.state, 'cancelled')))
    .orderBy(reminders.sendAt, reminders.id)
    .prepare('list_uncancelled_reminders'),
);

export function listUncancelledReminders(database: Queryable, vehicleId: string): Promise<ReminderRow[]> {
  return getUncancelledRemindersQuery(database).execute({ vehicleId });
}

export function listFutureReminders(database: Queryable, userId: string, now: Date) {
  return database
    .select({ reminder: reminders, vehicle: vehicleWordingColumns })
    .from(reminders)
    .innerJoin(vehicles, eq(vehicles.id, reminders.vehicleId))
    .where(and(eq(vehicles.userId, userId), isScheduled, gt(reminders.sendAt, now)))
    .orderBy(reminders.sendAt, reminders.id)
    .limit(MAX_UPCOMING_REMINDERS);
}

/** Inserts the reminders, or schedules them again where they exist as cancelled. */
export async function scheduleReminders(
  transaction: Transaction,
  vehicleId: string,
  plannedReminders: PlannedReminder[],
): Promise<void> {
  if (plannedReminders.length === 0) return;

  await transaction
    .insert(reminders)
    .values(plannedReminders.map((reminder) => ({ ...reminder, vehicleId, nextAttemptAt: reminder.sendAt })))
    .onConflictDoUpdate({
      target: [reminders.vehicleId, reminders.kind, reminders.dueDate, reminders.leadDays],
      set: {
        state: 'scheduled',
        sendAt: sql`excluded.send_at`,
        nextAttemptAt: sql`excluded.send_at`,
        failedAttemptCount: 0,
      },
      setWhere: eq(reminders.state, 'cancelled'),
    });
}

/** Moves scheduled reminders to a final state. */
export async function updateReminderStates(
  transaction: Transaction,
  reminderIds: string[],
  state: 'sent' | 'cancelled',
): Promise<void> {
  if (reminderIds.length === 0) return;

  await transaction
    .update(reminders)
    .set({ state })
    .where(and(sql`${reminders.id} = any(${sql.param(reminderIds)})`, ne(reminders.state, 'sent')));
}

export async function cancelVehicleReminders(transaction: Transaction, vehicleId: string): Promise<void> {
  await transaction
    .update(reminders)
    .set({ state: 'cancelled' })
    .where(and(eq(reminders.vehicleId, vehicleId), isScheduled));
}

export async function recordFailedAttempt(
  transaction: Transaction,
  reminderId: string,
  nextAttemptAt: Date,
): Promise<void> {
  await transaction
    .update(reminders)
    .set({ nextAttemptAt, failedAttemptCount: sql`${reminders.failedAttemptCount} + 1` })
    .where(eq(reminders.id, reminderId));
}

/** Locks up to `limit` due reminders until `transaction` ends, skipping those that another worker holds. */
export function claimDueReminders(transaction: Transaction, now: Date, limit: number) {
  const due = transaction
    .select()
    .from(reminders)
    .where(and(isScheduled, lte(reminders.nextAttemptAt, now)))
    .orderBy(reminders.nextAttemptAt)
    .limit(limit)
    .for('update', { skipLocked: true })
    .as('due');

  const later = alias(reminders, 'later');
  const laterRemindersForSameDeadline = transaction
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.vehicleId, due.vehicleId),
        eq(later.kind, due.kind),
        eq(later.dueDate, due.dueDate),
        lt(later.leadDays, due.leadDays),
        ne(later.state, 'cancelled'),
        or(lte(later.sendAt, now), eq(later.leadDays, OVERDUE_LEAD_DAYS)),
      ),
    );

  return transaction
    .select({
      id: due.id,
      kind: due.kind,
      dueDate: due.dueDate,
      leadDays: due.leadDays,
      failedAttemptCount: due.failedAttemptCount,
      isSuperseded: exists(laterRemindersForSameDeadline).mapWith(Boolean),
      ...vehicleWordingColumns,
      email: users.email,
      emailRemindersEnabled: users.emailRemindersEnabled,
      unsubscribeToken: users.unsubscribeToken,
    })
    .from(due)
    .innerJoin(vehicles, eq(vehicles.id, due.vehicleId))
    .innerJoin(users, eq(users.id, vehicles.userId));
}

export type DueReminder = Awaited<ReturnType<typeof claimDueReminders>>[number];
