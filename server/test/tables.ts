import type { ServerContext } from '../src/context';

async function listTableNames({ database }: ServerContext): Promise<string[]> {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return rows.map((row) => row.tablename);
}

/** Uses `delete`, which is much faster than `truncate` on small tables. */
export async function deleteAllRows(context: ServerContext): Promise<void> {
  const tableNames = ['users', ...(await listTableNames(context))];
  await context.database.$client.query(`
    ${tableNames.map((tableName) => `delete from "${tableName}";`).join('\n')}
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
  `);
}

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(context: ServerContext, text: string): Promise<string[]> {
  const matchingTableNames = [];
  for (const tableName of await listTableNames(context)) {
    const query = `select from "${tableName}" as candidate where strpos(candidate::text, $1) > 0`;
    const { rowCount } = await context.database.$client.query(query, [text]);
    if (rowCount) matchingTableNames.push(tableName);
  }
  return matchingTableNames;
}
