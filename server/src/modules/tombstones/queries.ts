import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { tombstones } from './tables';

/** Call it even when no row has `entityId`: the request that creates the row can still be in transit. */
export async function insertTombstone(database: Queryable, userId: string, entityId: string): Promise<void> {
  await database.insert(tombstones).values({ userId, entityId }).onConflictDoNothing();
}

/** Throws 410, on which the phone drops the upload. */
export async function assertNotDeleted(database: Queryable, userId: string, entityId: string): Promise<void> {
  const tombstoneCount = await database.$count(
    tombstones,
    and(eq(tombstones.userId, userId), eq(tombstones.entityId, entityId)),
  );
  if (tombstoneCount > 0) throw new ApiError(410, 'entity_deleted', `Entity was deleted: id=${entityId}`);
}
