import type { ServerContext } from '../src/context';

/** Ends the other connections to this test file's own database, as a crash or a restart would. */
export async function terminateConnections({ database }: ServerContext): Promise<void> {
  await database.$client.query(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}
