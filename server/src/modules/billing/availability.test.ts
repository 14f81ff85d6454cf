import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import { createCheckBuyer } from '../../../test/billing';

async function requestAvailability(context, store, productId) {
  const client = await createSignedInClient(context);
  return client.get(`/v1/products/availability?store=${store}&productId=${productId}`);
}

describe('with the App Store alone and no check provider', () => {
  it.override({ configOverrides: { stores: ['appStore'], hasCheckProvider: false } });

  it('sells a plan in the App Store', async ({ context }) => {
    expect((await requestAvailability(context, 'appStore', 'tickover.plan.plus')).statusCode).toBe(204);
  });

  it('sells no plan in Google Play', async ({ context }) => {
    expectError(await requestAvailability(context, 'googlePlay', 'tickover.plan.plus'), 409, 'not_on_sale');
  });

  it('sells no Passport', async ({ context }) => {
    expectError(await requestAvailability(context, 'appStore', 'tickover.passport'), 409, 'not_on_sale');
  });
});

describe('with no store', () => {
  it.override({ configOverrides: { stores: [] } });

  it('creates no pending purchase', async ({ context }) => {
    const { requestPurchase } = await createCheckBuyer(context);

    expectError(await requestPurchase('history'), 409, 'not_on_sale');
  });
});
