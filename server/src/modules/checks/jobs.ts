import { z } from 'zod';

import type { CronJob, Job } from '../../jobs/job';
import { fetchCheckBatch, fetchDueChecks } from './fulfilment';
import { recordVoidedPayments, refundDuePayments } from './refunds';

/**
 * Starts the first attempt at once. It runs one batch, so that steady sales cannot occupy every job slot.
 * Retries, and anything that a crash left, belong to `fetchDueChecksJob`.
 */
export const startCheckFetchesJob: Job<object> = {
  name: 'startCheckFetches',
  payloadSchema: z.object({}),
  run: fetchCheckBatch,
};

export const fetchDueChecksJob: CronJob = {
  name: 'fetchDueChecks',
  schedule: '* * * * *',
  run: fetchDueChecks,
};

export const refundDuePaymentsJob: CronJob = {
  name: 'refundDuePayments',
  schedule: '* * * * *',
  run: refundDuePayments,
};

export const recordVoidedPaymentsJob: CronJob = {
  name: 'recordVoidedPayments',
  schedule: '40 3 * * *',
  run: recordVoidedPayments,
};
