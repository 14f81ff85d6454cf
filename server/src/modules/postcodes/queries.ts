import { sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import { postcodes, type PostcodeRow } from './tables';

export function listPostcodeRows(database: Queryable, postcodeList: string[]): Promise<PostcodeRow[]> {
  return database
    .select()
    .from(postcodes)
    .where(sql`${postcodes.postcode} = any(${sql.param(postcodeList)})`);
}

/** Not `truncate`, which would block every lookup until `transaction` ends. */
export async function deleteAllPostcodes(transaction: Transaction): Promise<void> {
  await transaction.delete(postcodes);
}

export async function insertPostcodes(transaction: Transaction, rows: PostcodeRow[]): Promise<void> {
  await transaction.execute(sql`
    insert into ${postcodes}
    select * from json_populate_recordset(null::${postcodes}, ${JSON.stringify(rows)})
    on conflict do nothing
  `);
}
