import { createClient } from '../client';
import { it as baseIt } from '../fixtures';
import { closeTestContext, createTestContext, type TestContext } from '../testContext';
import { createPopulatedAccount } from './populatedAccount';
import type { Account } from './validRequests';

interface Fixtures {
  sharedContext: TestContext;
  account: Account;
  /** Its listing is withdrawn, so none of its data is public. */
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
    async ({ sharedContext }, provide) => {
      const account = await createPopulatedAccount(sharedContext);
      const client = createClient(sharedContext, account.token);
      await client.put(`/v1/vehicles/${account.ids.vehicleId}/listing/state`, { state: 'withdrawn' });
      await provide(account);
    },
    { scope: 'file' },
  ],
});
