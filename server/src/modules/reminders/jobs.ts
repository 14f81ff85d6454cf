import type { CronJob } from '../../jobs/job';
import { dispatchDueReminders } from './dispatch';

export const dispatchDueRemindersJob: CronJob = {
  name: 'dispatchDueReminders',
  schedule: '* * * * *',
  run: dispatchDueReminders,
};
