import type { CronJob } from '../../jobs/job';
import { deleteExpiredCounters } from './queries';

export const deleteExpiredCountersJob: CronJob = {
  name: 'deleteExpiredRateLimitCounters',
  schedule: '17 * * * *',
  run: ({ database, clock }) => deleteExpiredCounters(database, clock.now()),
};
