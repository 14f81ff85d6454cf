import { z } from 'zod';

import type { Job } from '../../jobs/job';
import { getOwnerStorageKey } from '../files/storageKeys';
import { purgeDeletedUser } from './queries';

export const purgeAccountJob: Job<{ userId: string }> = {
  name: 'purgeAccount',
  payloadSchema: z.object({ userId: z.uuid() }),
  async run({ database, fileStorage }, { userId }) {
    await fileStorage.deleteFiles(getOwnerStorageKey(userId));
    await purgeDeletedUser(database, userId);
  },
};
