import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { ApiError } from '../../http/apiError';
import { tombstones } from './tables';

/** Call it even when no row has `entityId`: the request that creates the row can still be in transit. */
export async function insertTombstone(database: Queryable, userId: string, entityId: string): Promise<void> {
  await database.insert(tombstones).values({ userId, entityId }).onConflictDoNothing();
}

const getTombstoneQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.userId, sql.placeholder('userId')),
        eq(tombstones.entityId, sql.placeholder('entityId')),
      ),
    )
    .prepare('find_tombstone'),
);

/** Throws 410, on which the phone drops the upload. */
export async function assertNotDeleted(database: Queryable, userId: string, entityId: string): Promise<void> {
  const [tombstone] = await getTombstoneQuery(database).execute({ userId, entityId });
  if (tombstone) throw new ApiError(410, 'entity_deleted', `Entity was deleted: id=${entityId}`);
}
