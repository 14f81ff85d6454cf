import { sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { postcodes, type PostcodeRow } from './tables';

export function listPostcodeRows(database: Queryable, postcodeList: string[]): Promise<PostcodeRow[]> {
  return database
    .select()
    .from(postcodes)
    .where(sql`${postcodes.postcode} = any(${sql.param(postcodeList)})`);
}
