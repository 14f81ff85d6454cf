import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { ServerContext } from '../context';
import { startWorker } from './startWorker';

const RESTART_DELAY_MS = 1_000;

/** Runs jobs until `signal` aborts. graphile-worker stops when it cannot store a job's outcome, so it is restarted. */
export async function runWorker(context: ServerContext, signal: AbortSignal): Promise<void> {
  const abortEvent = once(signal, 'abort');

  while (!signal.aborted) {
    try {
      const worker = await startWorker(context);
      context.logger.info('Worker started');
      await Promise.race([worker.promise, abortEvent]);
      if (signal.aborted) return await worker.stop();
    } catch (error) {
      context.logger.error({ err: error }, 'Worker failed');
    }
    await setTimeout(RESTART_DELAY_MS);
  }
}
