import type { CronJob } from '../../jobs/job';
import { syncDueVehicles } from './sync';

export const syncDueVehiclesJob: CronJob = {
  name: 'syncDueVehicles',
  schedule: '* * * * *',
  run: syncDueVehicles,
};
