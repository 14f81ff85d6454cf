import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, findTablesContaining, it, runJobs } from '../../../test';
import {
  buyCheck,
  createCheckBuyer,
  refundPurchase,
  sendPurchaseReceipt,
  startPurchase,
} from '../../../test/billing';
import { findPassportPurchase } from './queries';
import { exportChecks } from './service';

describe('POST /v1/vehicles/:id/purchases', () => {
  it('fetches nothing before the payment', async ({ context }) => {
    const { client, vehicle, getChecks } = await createCheckBuyer(context);
    await startPurchase(client, vehicle.id, 'history');

    await runJobs(context);

    expect(await getChecks()).toEqual({ checks: [], purchases: [] });
  });

  it('reuses the pending purchase after a cancelled payment', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const first = await startPurchase(client, vehicle.id, 'history');

    const second = await startPurchase(client, vehicle.id, 'history');

    expect(second.referenceId).toBe(first.referenceId);
  });

  it('refuses EV range for a vehicle that cannot plug in', async ({ context }) => {
    const { requestPurchase } = await createCheckBuyer(context);

    expectError(await requestPurchase('evRange'), 409, 'check_not_applicable');
  });

  it('refuses a vehicle whose registration has moved', async ({ context }) => {
    const { client, vehicle, requestPurchase } = await createCheckBuyer(context);
    context.vehicleRegister.moveRecord('AB12CDE', 'A1');
    await client.post(`/v1/vehicles/${vehicle.id}/sync`);

    expectError(await requestPurchase('history'), 409, 'check_registration_outdated');
  });

  it('refuses a check that a Passport is still fetching', async ({ context }) => {
    const { client, vehicle, requestPurchase } = await createCheckBuyer(context);
    await sendPurchaseReceipt(client, await startPurchase(client, vehicle.id, 'passport'));

    expectError(await requestPurchase('history'), 409, 'check_in_progress');
  });

  it('refuses a check that can be retried free', async ({ context }) => {
    const { vehicle, requestPurchase } = await createCheckBuyer(context);
    context.checkProvider.behaviours.set('AB12CDE', { failingCodes: ['history'] });
    await buyCheck(context, vehicle, 'history');

    expectError(await requestPurchase('history'), 409, 'free_retry_available');
  });

  it('refuses an owned check unless the buyer asks for a refresh', async ({ context }) => {
    const { vehicle, requestPurchase } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'history');

    expectError(await requestPurchase('history'), 409, 'check_already_owned');
  });

  it('accepts a refresh of an owned check', async ({ context }) => {
    const { vehicle, requestPurchase } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'history');

    expect((await requestPurchase('history', { isRefresh: true })).statusCode).toBe(201);
  });

  it('refuses a refresh while an older purchase can be retried free', async ({ context }) => {
    const { vehicle, requestPurchase } = await createCheckBuyer(context);
    context.checkProvider.behaviours.set('AB12CDE', { failingCodes: ['history'] });
    await buyCheck(context, vehicle, 'history');
    context.checkProvider.behaviours.delete('AB12CDE');
    context.clock.advanceMinutes(60);
    await buyCheck(context, vehicle, 'passport');

    expectError(await requestPurchase('history', { isRefresh: true }), 409, 'free_retry_available');
  });

  it('refuses a check that is still being fetched after a duplicate payment', async ({ context }) => {
    const { client, vehicle, requestPurchase } = await createCheckBuyer(context);
    const transaction = await startPurchase(client, vehicle.id, 'history');
    await sendPurchaseReceipt(client, transaction, 'googlePlay');
    context.clock.advanceMinutes(1);
    await sendPurchaseReceipt(client, { ...transaction, transactionId: 'second-order' }, 'googlePlay');

    expectError(await requestPurchase('history'), 409, 'check_in_progress');
  });

  it('refuses a second Passport', async ({ context }) => {
    const { vehicle, requestPurchase } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'passport');

    expectError(await requestPurchase('passport'), 409, 'passport_already_owned');
  });
});

describe('GET /v1/vehicles/:id/checks', () => {
  it('returns only the newer result of a check that was bought again', async ({ context }) => {
    const { vehicle, getChecks } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'valuation');
    context.clock.advanceMinutes(60);

    await buyCheck(context, vehicle, 'valuation');

    expect((await getChecks()).checks).toMatchObject([{ fetchedAt: '2027-01-08T13:00:00.000Z' }]);
  });
});

describe('a Passport', () => {
  it.for([
    { registration: 'AB12CDE', codes: ['history', 'service', 'valuation', 'runningCost', 'recall', 'spec'] },
    {
      registration: 'PH69EVV',
      codes: ['history', 'service', 'valuation', 'runningCost', 'evRange', 'recall', 'spec'],
    },
  ])('grants every check that applies to $registration', async ({ registration, codes }, { context }) => {
    const { vehicle, getChecks } = await createCheckBuyer(context, registration);

    await buyCheck(context, vehicle, 'passport');

    expect((await getChecks()).checks.map(({ code }) => code)).toEqual(codes);
  });

  it('fetches an owned check afresh', async ({ context }) => {
    const { vehicle, getChecks } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'history');
    context.clock.advanceMinutes(60);

    await buyCheck(context, vehicle, 'passport');

    expect((await getChecks()).checks[0]).toMatchObject({
      code: 'history',
      fetchedAt: '2027-01-08T13:00:00.000Z',
    });
  });

  it('is no longer owned after a refund', async ({ context }) => {
    const { vehicle } = await createCheckBuyer(context);
    const purchase = await buyCheck(context, vehicle, 'passport');

    await refundPurchase(context, purchase.id);

    expect(await findPassportPurchase(context.database, vehicle.id)).toBeUndefined();
  });
});

describe('ownership', () => {
  it("responds 404 to another user's vehicle and purchase", async ({ context }) => {
    const { vehicle } = await createCheckBuyer(context);
    const purchase = await buyCheck(context, vehicle, 'history');
    const otherClient = await createSignedInClient(context);

    const responses = await Promise.all([
      otherClient.get(`/v1/vehicles/${vehicle.id}/checks`),
      otherClient.post(`/v1/vehicles/${vehicle.id}/purchases`, { code: 'history' }),
      otherClient.post(`/v1/purchases/${purchase.id}/retry`),
    ]);

    for (const response of responses) expectError(response, 404, 'not_found');
  });

  it("exports only the user's own purchases and results", async ({ context }) => {
    const { vehicle } = await createCheckBuyer(context);
    await buyCheck(context, vehicle, 'recall');
    await buyCheck(context, (await createCheckBuyer(context)).vehicle, 'history');

    expect(await exportChecks(context, vehicle.userId)).toMatchObject({
      checkPurchases: [{ code: 'recall' }],
      checkResults: [{ code: 'recall', vehicleId: vehicle.id }],
    });
  });

  it('deletes the purchases with the account', async ({ context }) => {
    const { client, vehicle } = await createCheckBuyer(context);
    const purchase = await buyCheck(context, vehicle, 'history');

    await client.delete('/v1/account');
    await runJobs(context);

    expect(await findTablesContaining(context, purchase.id)).toEqual([]);
  });
});
