import { subMinutes } from 'date-fns/subMinutes';
import { expect } from 'vitest';

import { it } from '../../test';
import { releaseAbandonedJobsJob } from './releaseAbandonedJobs';

it.for([
  { lockAgeMinutes: 2, expectedHolder: 'killed-worker' },
  { lockAgeMinutes: 4, expectedHolder: null },
])('leaves a lock of $lockAgeMinutes minutes held by $expectedHolder', async (testCase, { context }) => {
  const pool = context.database.$client;
  const addedJobs = await pool.query("select id from graphile_worker.add_job('purgeAccount')");
  await pool.query("update graphile_worker._private_jobs set locked_by = 'killed-worker', locked_at = $1", [
    subMinutes(context.clock.now(), testCase.lockAgeMinutes),
  ]);

  await releaseAbandonedJobsJob.run(context);

  const { rows } = await pool.query('select locked_by from graphile_worker.jobs where id = $1', [
    addedJobs.rows[0].id,
  ]);
  expect(rows).toEqual([{ locked_by: testCase.expectedHolder }]);
});
