import { it as baseIt } from '../fixtures';
import { closeTestContext, createTestContext, type TestContext } from '../testContext';
import { createPopulatedAccount } from './populatedAccount';
import type { Account } from './validRequests';

interface Fixtures {
  sharedContext: TestContext;
  account: Account;
  otherAccount: Account;
}

/** One app and two populated accounts for a whole file, which keeps a test per route cheap. */
export const it = baseIt.extend<Fixtures>({
  sharedContext: [
    async ({ databaseUrl }, provide) => {
      const context = await createTestContext(databaseUrl);
      await provide(context);
      await closeTestContext(context);
    },
    { scope: 'file' },
  ],
  account: [
    async ({ sharedContext }, provide) => provide(await createPopulatedAccount(sharedContext)),
    { scope: 'file' },
  ],
  otherAccount: [
    async ({ sharedContext }, provide) => provide(await createPopulatedAccount(sharedContext)),
    { scope: 'file' },
  ],
});
