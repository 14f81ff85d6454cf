import { eq, lte, sql } from 'drizzle-orm';

import type { Database, Queryable, Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { sessions, signInCodes, type SessionRow, type SignInCodeRow } from './tables';

export async function saveSignInCode(database: Queryable, row: SignInCodeRow): Promise<void> {
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });
}

export async function lockSignInCode(
  transaction: Transaction,
  email: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.email, email))
    .for('update');
  return row;
}

export async function deleteSignInCode(database: Queryable, email: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpiredSignInCodes(database: Queryable, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

export async function insertSession(database: Queryable, row: SessionRow): Promise<void> {
  await database.insert(sessions).values(row);
}

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export async function findSessionUserId(database: Database, tokenHash: string): Promise<string | undefined> {
  const [session] = await getSessionQuery(database).execute({ tokenHash });
  return session?.userId;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}
