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
      // In graphile-worker 0.17, `worker.promise` never settles once several outcomes could not be stored.
      await Promise.race([worker.promise, once(worker.events, 'pool:gracefulShutdown'), abortEvent]);
      await worker.stop();
      if (signal.aborted) return;
    } catch (error) {
      context.logger.error({ err: error }, 'Worker failed');
    }
    await setTimeout(RESTART_DELAY_MS);
  }
}
