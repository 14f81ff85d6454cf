import type { Store } from '@tickover/contracts/billing';
import { and, desc, eq, inArray, isNull, lte, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { users } from '../account/tables';
import { subscriptionPeriods, type SubscriptionPeriodRow } from './tables';

function isInSubscriptions(store: Store, subscriptionIds: string[]) {
  return and(
    eq(subscriptionPeriods.store, store),
    inArray(subscriptionPeriods.subscriptionId, subscriptionIds),
  );
}

/** Serializes the changes to one subscription, including its first period, which has no row to lock. */
export async function lockSubscription(transaction: Transaction, subscriptionId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subscriptionId}, 0))`);
}

/** Newest first. */
export function listSubscriptionPeriods(
  transaction: Transaction,
  store: Store,
  subscriptionIds: string[],
): Promise<SubscriptionPeriodRow[]> {
  return transaction
    .select()
    .from(subscriptionPeriods)
    .where(isInSubscriptions(store, subscriptionIds))
    .orderBy(desc(subscriptionPeriods.startsAt));
}

/** Returns the first of `userIds` whose account has not been deleted. */
export async function findFirstActiveUserId(
  transaction: Transaction,
  userIds: string[],
): Promise<string | undefined> {
  const activeUsers = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), isNull(users.deletedAt)));
  return userIds.find((userId) => activeUsers.some(({ id }) => id === userId));
}

export async function upsertPeriod(transaction: Transaction, period: SubscriptionPeriodRow): Promise<void> {
  await transaction
    .insert(subscriptionPeriods)
    .values(period)
    .onConflictDoUpdate({
      target: [subscriptionPeriods.store, subscriptionPeriods.transactionId],
      set: period,
    });
}

/** Ends every period of the subscription by `endsAt`, and stops reading it from the store. */
export async function endSubscription(
  database: Queryable,
  store: Store,
  subscriptionId: string,
  endsAt: Date,
): Promise<void> {
  await database
    .update(subscriptionPeriods)
    .set({
      expiresAt: sql`least(coalesce(${subscriptionPeriods.graceEndsAt}, ${subscriptionPeriods.expiresAt}), ${endsAt})`,
      renewalPlan: null,
      graceEndsAt: null,
      nextRefreshAt: null,
    })
    .where(isInSubscriptions(store, [subscriptionId]));
}

/** Moves `nextRefreshAt` to `leaseExpiresAt`, so a refresh that fails or crashes becomes due again then. */
export function claimPeriodsDueForRefresh(
  database: Queryable,
  { now, leaseExpiresAt, limit }: { now: Date; leaseExpiresAt: Date; limit: number },
): Promise<SubscriptionPeriodRow[]> {
  const duePeriods = database
    .$with('due_periods')
    .as(
      database
        .select({ transactionId: subscriptionPeriods.transactionId })
        .from(subscriptionPeriods)
        .where(lte(subscriptionPeriods.nextRefreshAt, now))
        .orderBy(subscriptionPeriods.nextRefreshAt)
        .limit(limit)
        .for('no key update', { skipLocked: true }),
    );
  return database
    .with(duePeriods)
    .update(subscriptionPeriods)
    .set({ nextRefreshAt: leaseExpiresAt })
    .where(
      and(
        eq(subscriptionPeriods.store, 'googlePlay'),
        inArray(subscriptionPeriods.transactionId, database.select().from(duePeriods)),
      ),
    )
    .returning();
}
