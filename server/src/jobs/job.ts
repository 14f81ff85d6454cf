import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';

/** A cron job that runs every minute stops taking work after this long, so its runs cannot fill every slot. */
export const MAX_CRON_RUN_DURATION_MS = 55_000;

/** Background work triggered by `enqueueJob`. A job that throws is retried, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  run(context: ServerContext, payload: Payload): Promise<unknown>;
}

/** Recurring work. A failed run is not retried, and runs can overlap: keep the progress in a table. */
export interface CronJob {
  name: string;
  /** A crontab pattern, in UTC. */
  schedule: string;
  run(context: ServerContext): Promise<unknown>;
}

/** The job becomes visible to workers only if `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}
