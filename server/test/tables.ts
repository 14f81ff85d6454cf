import type { ServerContext } from '../src/context';

/** Sorted. A name outside the `public` schema is qualified. */
export async function listTableNames({ database }: ServerContext, schemaNames: string[]): Promise<string[]> {
  const { rows } = await database.$client.query(
    "select format('%I.%I', schemaname, tablename)::regclass as name from pg_tables where schemaname = any($1)",
    [schemaNames],
  );
  return rows.map((row) => row.name).sort();
}

/** Uses `delete`, which is much faster than `truncate` on small tables. */
export async function deleteAllRows(context: ServerContext): Promise<void> {
  const tableNames = ['users', ...(await listTableNames(context, ['public']))];
  await context.database.$client.query(`
    ${tableNames.map((tableName) => `delete from ${tableName};`).join('\n')}
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
  `);
}

/** Returns the names of the tables, the job queue's included, in which any column of any row contains `text`. */
export async function findTablesContaining(context: ServerContext, text: string): Promise<string[]> {
  const matchingTableNames = [];
  for (const tableName of await listTableNames(context, ['public', 'graphile_worker'])) {
    const query = `select from ${tableName} as candidate where strpos(candidate::text, $1) > 0`;
    const { rowCount } = await context.database.$client.query(query, [text]);
    if (rowCount) matchingTableNames.push(tableName);
  }
  return matchingTableNames;
}
