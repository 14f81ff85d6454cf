import type { ServerContext } from '@tickover/server/context';

import type { SampleUsers } from './account';

export const createSamplePurchases: (
  context: ServerContext,
  users: SampleUsers,
) => Promise<void> = async () => {};
