import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from '../config';

const CONNECTION_TIMEOUT_MS = 10_000;
const CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The parameter type of a query that is correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/** Drizzle's own `transaction` never releases its connection if `begin` fails, so each outage would shrink the pool. */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  // Drizzle caches the column names per instance.
  const databaseByClient = new WeakMap<PoolClient, NodePgDatabase>();

  return async (runStatements, config) => {
    const client = await pool.connect();
    const database = databaseByClient.get(client) ?? drizzle({ client, casing: CASING });
    databaseByClient.set(client, database);
    return database.transaction(runStatements, config).finally(() => client.release());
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
