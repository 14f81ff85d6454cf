import type { BreakdownCover } from '@tickover/contracts/helpNow';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../database/preparedQuery';
import { breakdownCovers } from './tables';

const { providerName, phone, membershipNo } = breakdownCovers;

const getCoverQuery = definePreparedQuery((database) =>
  database
    .select({ providerName, phone, membershipNo })
    .from(breakdownCovers)
    .where(eq(breakdownCovers.userId, sql.placeholder('userId')))
    .prepare('find_breakdown_cover'),
);

export async function findBreakdownCover(
  { database }: ServerContext,
  userId: string,
): Promise<BreakdownCover | null> {
  const [cover] = await getCoverQuery(database).execute({ userId });
  return cover ?? null;
}

export async function saveBreakdownCover(
  { database }: ServerContext,
  userId: string,
  cover: BreakdownCover,
): Promise<void> {
  await database
    .insert(breakdownCovers)
    .values({ ...cover, userId })
    .onConflictDoUpdate({ target: breakdownCovers.userId, set: cover });
}

export async function deleteBreakdownCover({ database }: ServerContext, userId: string): Promise<void> {
  await database.delete(breakdownCovers).where(eq(breakdownCovers.userId, userId));
}
