import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './connection';

/** Applies the application's and the job queue's migrations. Safe when several processes start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const lockConnection = await database.$client.connect();
  try {
    await lockConnection.query("select pg_advisory_lock(hashtext('tickover_migrations'))");
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Destroying the connection releases its advisory lock.
    lockConnection.release(true);
  }
}
