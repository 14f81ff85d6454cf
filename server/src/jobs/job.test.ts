import { expect, vi } from 'vitest';

import { it, runJobs } from '../../test';
import { purgeAccountJob } from '../modules/account/jobs';
import { enqueueJob } from './job';

const PAYLOAD = { userId: '3f0c1c1e-6a55-4f0b-9d53-0c6f2f6f7a10' };

it('discards a job when its transaction rolls back', async ({ context }) => {
  const runJob = vi.spyOn(purgeAccountJob, 'run');
  const transactionResult = context.database.transaction(async (transaction) => {
    await enqueueJob(transaction, purgeAccountJob, PAYLOAD);
    transaction.rollback();
  });
  await expect(transactionResult).rejects.toThrow('Rollback');

  await runJobs(context);

  expect(runJob).not.toHaveBeenCalled();
});

it('retries a failed job until it succeeds', async ({ context }) => {
  const runJob = vi.spyOn(purgeAccountJob, 'run').mockRejectedValueOnce(new Error('Job failed'));
  await context.database.transaction((transaction) => enqueueJob(transaction, purgeAccountJob, PAYLOAD));

  await runJobs(context);
  await runJobs(context);
  await runJobs(context);

  expect(runJob.mock.calls.map(([, payload]) => payload)).toEqual([PAYLOAD, PAYLOAD]);
});
