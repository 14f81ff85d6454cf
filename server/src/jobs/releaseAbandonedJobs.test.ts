import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';
import { expect } from 'vitest';

import { it } from '../../test';
import { releaseAbandonedJobsJob } from './releaseAbandonedJobs';

it.for([
  { isConnected: true, lockAgeMinutes: 2, isReleased: false },
  { isConnected: true, lockAgeMinutes: 4, isReleased: true },
  { isConnected: false, lockAgeMinutes: 0, isReleased: true },
])('releases a lock by its age and its worker: %j', async (testCase, { context }) => {
  const pool = context.database.$client;
  const workerId = randomUUID();
  const addedJobs = await pool.query("select id from graphile_worker.add_job('purgeAccount')");
  await pool.query('update graphile_worker._private_jobs set locked_by = $1, locked_at = $2', [
    workerId,
    subMinutes(context.clock.now(), testCase.lockAgeMinutes),
  ]);
  if (testCase.isConnected) await pool.query("select set_config('application_name', $1, false)", [workerId]);

  await releaseAbandonedJobsJob.run(context);

  const { rows } = await pool.query('select locked_by from graphile_worker.jobs where id = $1', [
    addedJobs.rows[0].id,
  ]);
  expect(rows).toEqual([{ locked_by: testCase.isReleased ? null : workerId }]);
});
