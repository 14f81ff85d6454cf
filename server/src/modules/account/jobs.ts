import { z } from 'zod';

import type { Job } from '../../jobs/job';
import { getOwnerStorageKey } from '../files/storageKeys';
import { resetAllRateLimits } from '../rateLimits/service';
import { purgeDeletedUser } from './queries';

export const purgeAccountJob: Job<{ userId: string }> = {
  name: 'purgeAccount',
  payloadSchema: z.object({ userId: z.uuid() }),
  async run({ database, fileStorage }, { userId }) {
    // The rows go first, so that no upload can complete after the files have been deleted.
    await purgeDeletedUser(database, userId);
    await resetAllRateLimits(database, userId);
    await fileStorage.deleteFiles(getOwnerStorageKey(userId));
  },
};
