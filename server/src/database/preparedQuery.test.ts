import { expect, vi } from 'vitest';

import { it } from '../../test';
import { findOrCreateUser } from '../modules/account/queries';
import { users } from '../modules/account/tables';
import { definePreparedQuery } from './preparedQuery';

function prepareEmailsQuery(database) {
  return database.select({ email: users.email }).from(users).prepare('list_emails');
}

it('prepares a query once for consecutive transactions on one connection', async ({ context }) => {
  const prepareQuery = vi.fn(prepareEmailsQuery);
  const getQuery = definePreparedQuery(prepareQuery);

  await context.database.transaction((transaction) => getQuery(transaction).execute());
  await context.database.transaction((transaction) => getQuery(transaction).execute());

  expect(prepareQuery).toHaveBeenCalledTimes(1);
});

it('runs a query inside a transaction after the pool has prepared it', async ({ context }) => {
  const getQuery = definePreparedQuery(prepareEmailsQuery);
  await getQuery(context.database).execute();

  const rows = await context.database.transaction(async (transaction) => {
    await findOrCreateUser(transaction, 'uncommitted@example.com', context.clock.now());
    return getQuery(transaction).execute();
  });

  expect(rows).toEqual([{ email: 'uncommitted@example.com' }]);
});
