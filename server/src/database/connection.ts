import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from '../config';

const CONNECTION_TIMEOUT_MS = 10_000;
export const CASING = 'snake_case';

type DrizzleTransaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
type RunTransaction = <Value>(runStatements: (transaction: Transaction) => Promise<Value>) => Promise<Value>;

export type Database = { $client: Pool; transaction: RunTransaction } & NodePgDatabase;
export type Transaction = { $client: PoolClient } & DrizzleTransaction;
/** The parameter type of a query that is correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/** Drizzle's own `transaction` never releases its connection if `begin` fails, so each outage would shrink the pool. */
function createTransactionRunner(pool: Pool): RunTransaction {
  // Drizzle caches the column names per instance.
  const databaseByClient = new WeakMap<PoolClient, NodePgDatabase>();

  return async (runStatements) => {
    const client = await pool.connect();
    const database = databaseByClient.get(client) ?? drizzle({ client, casing: CASING });
    databaseByClient.set(client, database);
    return database
      .transaction((transaction) => runStatements(Object.assign(transaction, { $client: client })))
      .finally(() => client.release());
  };
}

export function connectDatabase(
  config: Pick<ServerConfig, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
): Database {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // Without these listeners a PostgreSQL restart ends the process. The pool replaces the connections itself.
  const logError = (error: Error) => logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  return Object.assign(drizzle({ client: pool, casing: CASING }), {
    transaction: createTransactionRunner(pool),
  });
}
