import { describe, expect } from 'vitest';

import { createSignedInClient, it } from '../../../test';
import { setPlan } from '../../../test/billing';
import { requireEntitlement } from './entitlements';

const PLAN_REQUIRED = { status: 403, code: 'plan_required' };

describe('POST /v1/subscription/trial', () => {
  it.for([
    { when: 'while offline', startedAt: '2027-01-10T08:00:00Z', trialEndsAt: '2027-01-24T08:00:00.000Z' },
    { when: 'in the future', startedAt: '2030-01-01T00:00:00Z', trialEndsAt: '2027-01-26T12:00:00.000Z' },
    {
      when: 'before the account',
      startedAt: '1970-01-01T00:00:00Z',
      trialEndsAt: '2027-01-22T12:00:00.000Z',
    },
  ])(
    'ends a trial reported as started $when at $trialEndsAt',
    async ({ startedAt, trialEndsAt }, { context }) => {
      const client = await createSignedInClient(context);
      context.clock.setTime('2027-01-12T12:00:00Z');

      const response = await client.post('/v1/subscription/trial', { startedAt });

      expect(response.json()).toMatchObject({ state: 'trial', trialEndsAt });
    },
  );

  it('starts the trial only once', async ({ context }) => {
    const client = await createSignedInClient(context);
    await client.post('/v1/subscription/trial', { startedAt: '2027-01-08T12:00:00Z' });
    context.clock.setTime('2027-01-30T12:00:00Z');

    const response = await client.post('/v1/subscription/trial', { startedAt: '2027-01-30T12:00:00Z' });

    expect(response.json()).toMatchObject({ state: 'expired', trialEndsAt: '2027-01-22T12:00:00.000Z' });
  });
});

describe('requireEntitlement', () => {
  /** Premium from 8 to 20 January. */
  async function createFormerSubscriber(context) {
    const { userId } = await createSignedInClient(context);
    await setPlan(context, userId, 'premium');
    context.clock.setTime('2027-01-20T12:00:00Z');
    await setPlan(context, userId, 'free');
    context.clock.setTime('2027-09-01T12:00:00Z');
    return userId;
  }

  it('refuses Help Now 14 days after its first use', async ({ context }) => {
    const { userId } = await createSignedInClient(context);
    await requireEntitlement(context, userId, 'helpNow');

    context.clock.setTime('2027-01-22T12:00:00Z');

    await expect(requireEntitlement(context, userId, 'helpNow')).rejects.toMatchObject(PLAN_REQUIRED);
  });

  it('accepts work that started during a plan that has since ended', async ({ context }) => {
    const userId = await createFormerSubscriber(context);

    await expect(
      requireEntitlement(context, userId, 'diagnostics', new Date('2027-01-19')),
    ).resolves.toBeUndefined();
  });

  it.for(['2027-01-07', '2027-01-21'])(
    'refuses work that started on %s, outside the plan',
    async (date, { context }) => {
      const userId = await createFormerSubscriber(context);

      await expect(requireEntitlement(context, userId, 'diagnostics', new Date(date))).rejects.toMatchObject(
        PLAN_REQUIRED,
      );
    },
  );
});

it('lists each product with its price', async ({ context }) => {
  const client = await createSignedInClient(context);

  const { items } = (await client.get('/v1/products')).json();

  expect(Object.fromEntries(items.map(({ code, priceGbpPence }) => [code, priceGbpPence]))).toEqual({
    history: 999,
    service: 499,
    valuation: 299,
    runningCost: 299,
    evRange: 299,
    recall: 199,
    spec: 399,
    passport: 1999,
    basic: 199,
    plus: 499,
    premium: 799,
  });
});
