import { expect, onTestFinished } from 'vitest';

import { dropDatabase, ensureDatabase, generateDatabaseName } from '../../../dev/server/databases';
import { it } from '../../test';
import { createLogger } from '../logger';
import { users } from '../modules/account/tables';
import { connectDatabase } from './connection';
import { migrateDatabase } from './migrate';

it('migrates an empty database when two processes start together', async () => {
  const databaseName = generateDatabaseName('test');
  const config = { databaseUrl: await ensureDatabase({ databaseName }), databasePoolSize: 2 };
  const databases = [1, 2].map(() => connectDatabase(config, createLogger('silent')));
  onTestFinished(async () => {
    await Promise.all(databases.map((database) => database.$client.end()));
    await dropDatabase(databaseName);
  });

  await Promise.all(databases.map(migrateDatabase));

  expect(await databases[0].$count(users)).toBe(0);
});
