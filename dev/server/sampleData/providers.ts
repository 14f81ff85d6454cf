import type { ServerContext } from '@tickover/server/context';

import type { SampleUsers } from './account';

export const createSampleProviders: (
  context: ServerContext,
  users: SampleUsers,
) => Promise<void> = async () => {};
