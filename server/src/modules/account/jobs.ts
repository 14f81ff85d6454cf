import { z } from 'zod';

import type { Job } from '../../jobs/job';
import { purgeDeletedUser } from './queries';

export const purgeAccountJob: Job<{ userId: string }> = {
  name: 'purgeAccount',
  payloadSchema: z.object({ userId: z.uuid() }),
  run: ({ database }, { userId }) => purgeDeletedUser(database, userId),
};
