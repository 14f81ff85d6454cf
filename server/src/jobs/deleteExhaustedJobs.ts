import { sql } from 'drizzle-orm';

import type { CronJob } from './job';

/** graphile-worker keeps a job for ever after its last attempt, and a payload can hold personal data. */
export const deleteExhaustedJobsJob: CronJob = {
  name: 'deleteExhaustedJobs',
  schedule: '29 * * * *',
  run: ({ database }) =>
    database.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
      ))
    `),
};
