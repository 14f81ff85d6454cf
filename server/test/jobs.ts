import { runOnce } from 'graphile-worker';

import type { ServerContext } from '../src/context';
import { buildRunnerOptions } from '../src/jobs/startWorker';

/** Runs the queued jobs through the real queue, including those that are waiting to be retried. */
export async function runJobs(context: ServerContext): Promise<void> {
  await context.database.$client.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await runOnce(buildRunnerOptions(context));
}
