import type { CronJob } from '../../jobs/job';
import { deleteExpiredSignInCodes } from './queries';

export const deleteExpiredSignInCodesJob: CronJob = {
  name: 'deleteExpiredSignInCodes',
  schedule: '23 * * * *',
  run: ({ database, clock }) => deleteExpiredSignInCodes(database, clock.now()),
};
