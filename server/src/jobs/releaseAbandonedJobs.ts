import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'drizzle-orm';

import type { CronJob } from './job';

/** No enqueued job runs this long. If one did it would run twice, which jobs must tolerate anyway. */
const MAX_JOB_DURATION_MINUTES = 3;

/** graphile-worker keeps a killed worker's jobs locked for four hours. Cron runs, with one attempt, are ignored. */
export const releaseAbandonedJobsJob: CronJob = {
  name: 'releaseAbandonedJobs',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where max_attempts > 1 and locked_at < ${subMinutes(clock.now(), MAX_JOB_DURATION_MINUTES)}
      ))
    `),
};
