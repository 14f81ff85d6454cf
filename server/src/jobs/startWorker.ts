import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';

import type { ServerContext } from '../context';
import { serializeError } from '../logger';
import { serverModules } from '../modules';
import { deleteExhaustedJobsJob } from './deleteExhaustedJobs';
import { createLivenessEvents, releaseAbandonedJobsJob } from './releaseAbandonedJobs';

const JOB_CONCURRENCY = 8;
const PINO_LEVEL_BY_QUEUE_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

const jobs = serverModules.flatMap((serverModule) => serverModule.jobs ?? []);
const cronJobs = [
  deleteExhaustedJobsJob,
  releaseAbandonedJobsJob,
  ...serverModules.flatMap((serverModule) => serverModule.cronJobs ?? []),
];

function buildTaskList(context: ServerContext): TaskList {
  const taskList: TaskList = {};

  function addTask(jobName: string, runJob: (payload: unknown) => Promise<unknown>) {
    taskList[jobName] = async (payload) => {
      try {
        await runJob(payload);
      } catch (error) {
        context.logger.error({ err: error, jobName }, 'Job failed');
        // The queue logs and stores the message that it receives, so it gets the redacted one.
        throw new Error(serializeError(error).message, { cause: error });
      }
    };
  }

  for (const job of jobs) addTask(job.name, (payload) => job.run(context, job.payloadSchema.parse(payload)));
  for (const cronJob of cronJobs) addTask(cronJob.name, () => cronJob.run(context));
  return taskList;
}

export function buildRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.database.$client,
    taskList: buildTaskList(context),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[PINO_LEVEL_BY_QUEUE_LEVEL[level]](message)),
  };
}

export function startWorker(context: ServerContext): Promise<Runner> {
  return run({
    ...buildRunnerOptions(context),
    concurrency: Math.min(JOB_CONCURRENCY, context.config.databasePoolSize),
    events: createLivenessEvents(context.logger),
    // Without batching, an outcome that cannot be stored is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // No `queueName`: a crashed worker would keep a named queue locked for four hours.
    parsedCronItems: parseCronItems(
      cronJobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { jobKey: name, maxAttempts: 1 },
      })),
    ),
  });
}
