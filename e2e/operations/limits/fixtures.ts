import { expect, test } from 'vitest';

import { APP_STORE_VARIABLES, signReceipt } from '../support/appStore';
import { createOwner } from '../support/client';
import { API_COMMAND } from '../support/deploymentGuide';
import { startInfrastructure } from '../support/infrastructure';

/** The memory that the deployment guide allows an API process, less a margin. */
const MAX_RSS_MB = 900;

/** Gives a file one API process, and each test a Premium user. A test fails if the process exceeds `MAX_RSS_MB`. */
export const it = test
  .extend('infrastructure', { scope: 'file' }, async ({}, { onCleanup }) => {
    const infrastructure = await startInfrastructure();
    onCleanup(() => infrastructure.stopInfrastructure());
    return infrastructure;
  })
  .extend('api', { scope: 'file' }, async ({ infrastructure }, { onCleanup }) => {
    const variables = { ...infrastructure.variables, ...APP_STORE_VARIABLES };
    const api = await infrastructure.startProcess(API_COMMAND, variables);
    onCleanup(async () => {
      if (api.isRunning) console.log(`peakRssMb=${await api.readPeakRssMb()}, maxRssMb=${MAX_RSS_MB}`);
    });
    return api;
  })
  .extend('owner', async ({ infrastructure, api }, { onCleanup }) => {
    const owner = await createOwner(infrastructure, api);
    const planReceipt = await signReceipt('premium', owner.vehicle.userId, new Date('2099-01-01'));
    await owner.client.post('/v1/subscription/receipts', planReceipt);

    onCleanup(async () => {
      await infrastructure.queryDatabase('delete from rate_limit_counters');
      expect(await api.readPeakRssMb(), 'peakRssMb').toBeLessThan(MAX_RSS_MB);
    });
    return { ...owner, planReceipt };
  });
