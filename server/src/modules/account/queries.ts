import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/apiError';
import { users, type UserRow } from './tables';

function selectUser(database: Queryable) {
  return database
    .select()
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)));
}

const getUserQuery = definePreparedQuery((database) => selectUser(database).prepare('get_user'));

/** The row is absent when the account was deleted after the request was authenticated. */
function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw new ApiError(401, 'unauthenticated', 'The account has been deleted');
  return user;
}

export async function getUser(database: Queryable, userId: string): Promise<UserRow> {
  return requireUser(await getUserQuery(database).execute({ userId }));
}

/** Serializes account-wide changes. To avoid deadlocks, lock the user before any of their vehicles. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  return requireUser(await selectUser(transaction).for('no key update').execute({ userId }));
}

export async function findUserByUnsubscribeToken(
  database: Queryable,
  token: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.unsubscribeToken, token), isNull(users.deletedAt)));
  return user;
}

export async function findOrCreateUser(database: Queryable, email: string, now: Date): Promise<UserRow> {
  const rows = await database
    .insert(users)
    .values({ email, createdAt: now })
    // The update changes nothing; it makes `returning` include an existing row.
    .onConflictDoUpdate({ target: users.email, targetWhere: isNull(users.deletedAt), set: { email } })
    .returning();
  return getOnlyRow(rows);
}

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return getOnlyRow(await database.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export async function purgeDeletedUser(database: Queryable, userId: string): Promise<void> {
  await database.delete(users).where(and(eq(users.id, userId), isNotNull(users.deletedAt)));
}
