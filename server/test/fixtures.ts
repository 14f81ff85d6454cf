import { inject, test } from 'vitest';

import { dropDatabase, ensureDatabase, generateDatabaseName } from '../../dev/server/databases';
import type { ServerConfig } from '../src/config';
import { closeTestContext, createTestContext, type TestContext } from './testContext';
import { deleteAllRows } from './tables';

interface Fixtures {
  templateName: string;
  databaseUrl: string;
  /** Set it for a `describe` block with `it.override({ configOverrides })`. */
  configOverrides: Partial<ServerConfig>;
  context: TestContext;
}

/** vitest's `it`, with a database per file, and an empty database and a new `context` for each test. */
export const it = test.extend<Fixtures>({
  templateName: [inject('templateDatabaseName'), { scope: 'file' }],
  databaseUrl: [
    async ({ templateName }, provide) => {
      const databaseName = generateDatabaseName('test');
      await provide(await ensureDatabase({ databaseName }, templateName));
      await dropDatabase(databaseName);
    },
    { scope: 'file' },
  ],
  configOverrides: {},
  context: async ({ databaseUrl, configOverrides }, provide) => {
    const context = await createTestContext(databaseUrl, configOverrides);
    await provide(context);
    await deleteAllRows(context).finally(() => closeTestContext(context));
  },
});
