import { EventEmitter } from 'node:events';

import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';

import type { CronJob } from './job';

/** No enqueued job runs this long. If one did it would run twice, which jobs must tolerate anyway. */
const MAX_JOB_DURATION_MINUTES = 3;

/** Names the worker's listening connection after the ID in its job locks, which shows that the worker is alive. */
export function createLivenessEvents(logger: Logger): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // Waits for graphile-worker's LISTEN, because pg deprecates overlapping queries on one client.
    client.once('drain', () => {
      client
        .query("select set_config('application_name', $1, false)", [workerPool.id])
        .catch((error: unknown) => logger.warn({ err: error }, 'Setting application_name failed'));
    });
  });
  return events;
}

/**
 * graphile-worker keeps a killed worker's jobs locked for four hours. The age condition covers a lost host,
 * whose connection stays open. Cron runs, with one attempt, are ignored.
 */
export const releaseAbandonedJobsJob: CronJob = {
  name: 'releaseAbandonedJobs',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where max_attempts > 1 and locked_by is not null and (
          not exists (select from pg_stat_activity where application_name = locked_by)
          or locked_at < ${subMinutes(clock.now(), MAX_JOB_DURATION_MINUTES)}
        )
      ))
    `),
};
