import { expect, vi } from 'vitest';

import { it } from '../../test';

it('returns the connection to the pool when a transaction fails to begin', async ({ context }) => {
  const pool = context.database.$client;
  pool.once('acquire', (client) =>
    vi.spyOn(client, 'query').mockRejectedValueOnce(new Error('Connection terminated')),
  );

  await expect(context.database.transaction(async () => undefined)).rejects.toThrow('begin');

  expect({ totalCount: pool.totalCount, idleCount: pool.idleCount }).toEqual({ totalCount: 1, idleCount: 1 });
});
