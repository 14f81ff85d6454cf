import type { CronJob } from '../../jobs/job';
import { refreshDueSubscriptions } from './refreshSubscriptions';

export const refreshDueSubscriptionsJob: CronJob = {
  name: 'refreshDueSubscriptions',
  schedule: '* * * * *',
  run: refreshDueSubscriptions,
};
