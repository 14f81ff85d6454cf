import { desc, eq, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { users } from '../account/tables';
import { subscriptionPeriods, trials, type SubscriptionPeriodRow } from './tables';

export interface BillingHistory {
  userId: string;
  trialStartedAt: Date | null;
  /** Newest first. */
  periods: SubscriptionPeriodRow[];
}

const getBillingHistoryQuery = definePreparedQuery((database) =>
  database
    .select({ trialStartedAt: trials.startedAt, period: subscriptionPeriods })
    .from(users)
    .leftJoin(trials, eq(trials.userId, users.id))
    .leftJoin(subscriptionPeriods, eq(subscriptionPeriods.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .orderBy(desc(subscriptionPeriods.startsAt), desc(subscriptionPeriods.expiresAt))
    .prepare('get_billing_history'),
);

export async function getBillingHistory(database: Database, userId: string): Promise<BillingHistory> {
  const rows = await getBillingHistoryQuery(database).execute({ userId });
  return {
    userId,
    trialStartedAt: rows[0]?.trialStartedAt ?? null,
    periods: rows.flatMap(({ period }) => period ?? []),
  };
}

/** Does nothing when the user already has a trial. */
export async function insertTrial(database: Queryable, userId: string, startedAt: Date): Promise<void> {
  await database.insert(trials).values({ userId, startedAt }).onConflictDoNothing();
}
