import { generateKeyPairSync } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';

import { startHttpServer } from '../../../test/httpServer';
import { TestClock } from '../../../test/testClock';
import { InvalidReceiptError, PendingPaymentError } from '../receiptVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';

const APPLICATION_PATH = '/androidpublisher/v3/applications/uk.co.tickover.app/';
const REFERENCE_ID = '00000000-0000-4000-8000-000000000001';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Serves the token endpoint, and `responses`: a body or a status by "METHOD path". Anything else is a 404. */
async function startGoogle(responses) {
  const assertions = [];
  const apiRequests = [];
  const url = await startHttpServer(async (request, response) => {
    if (request.url === '/token') {
      assertions.push(new URLSearchParams(await text(request)).get('assertion'));
      return response.end(JSON.stringify({ access_token: 'access-token', expires_in: 3599 }));
    }
    if (request.headers.authorization !== 'Bearer access-token') return response.writeHead(401).end();

    const route = `${request.method} ${request.url.replace(APPLICATION_PATH, '')}`;
    apiRequests.push(route);
    const scripted = responses[route] ?? 404;
    return typeof scripted === 'number'
      ? response.writeHead(scripted).end()
      : response.end(JSON.stringify(scripted));
  });

  const clock = new TestClock();
  const tokenUrl = `${url}/token`;
  const verifier = createGooglePlayVerifier({
    apiUrl: url,
    tokenUrl,
    packageName: 'uk.co.tickover.app',
    clientEmail: 'billing@example.com',
    privateKey,
    clock,
  });
  return { verifier, clock, tokenUrl, assertions, apiRequests };
}

describe('authentication', () => {
  it('signs an assertion as the service account', async () => {
    const { verifier, assertions, clock, tokenUrl } = await startGoogle({
      'GET purchases/voidedpurchases': {},
    });

    await verifier.listVoidedOrderIds();

    const { payload } = await jwtVerify(assertions[0], publicKey, { currentDate: clock.now() });
    expect(payload).toMatchObject({
      iss: 'billing@example.com',
      aud: tokenUrl,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  it.each([
    [58, 1],
    [59, 2],
  ])('after %i minutes has requested %i access tokens', async (minuteCount, tokenCount) => {
    const { verifier, assertions, clock } = await startGoogle({ 'GET purchases/voidedpurchases': {} });
    await verifier.listVoidedOrderIds();
    clock.advanceMinutes(minuteCount);

    await verifier.listVoidedOrderIds();

    expect(assertions).toHaveLength(tokenCount);
  });
});

describe('a one-time product', () => {
  const PATH = 'purchases/productsv2/tokens/token.1';
  const ACKNOWLEDGEMENT_ROUTE = 'POST purchases/products/tickover.check.history/tokens/token.1:acknowledge';
  const RECEIPT = { productId: 'tickover.check.history', token: 'token.1' };
  const PURCHASE = {
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    productLineItem: [{ productId: 'tickover.check.history' }],
    orderId: 'GPA.1',
    obfuscatedExternalProfileId: REFERENCE_ID,
  };

  it('is identified by its order and reference', async () => {
    const { verifier } = await startGoogle({ [`GET ${PATH}`]: PURCHASE });

    expect(await verifier.verifyReceipt(RECEIPT)).toMatchObject({
      transactionId: 'GPA.1',
      referenceId: REFERENCE_ID,
      isRefunded: false,
    });
  });

  it("takes its product from Google, not from the phone's claim", async () => {
    const { verifier } = await startGoogle({ [`GET ${PATH}`]: PURCHASE });

    const transaction = await verifier.verifyReceipt({ ...RECEIPT, productId: 'tickover.passport' });

    expect(transaction.productId).toBe('tickover.check.history');
  });

  it('is acknowledged on request', async () => {
    const { verifier, apiRequests } = await startGoogle({
      [`GET ${PATH}`]: PURCHASE,
      [ACKNOWLEDGEMENT_ROUTE]: 204,
    });
    const transaction = await verifier.verifyReceipt(RECEIPT);

    await transaction.acknowledgePurchase();

    expect(apiRequests).toEqual([`GET ${PATH}`, ACKNOWLEDGEMENT_ROUTE]);
  });

  it('counts as refunded when cancelled', async () => {
    const { verifier } = await startGoogle({
      [`GET ${PATH}`]: { ...PURCHASE, purchaseStateContext: { purchaseState: 'CANCELLED' } },
    });

    expect((await verifier.verifyReceipt(RECEIPT)).isRefunded).toBe(true);
  });

  it.each([
    [{ ...PURCHASE, purchaseStateContext: { purchaseState: 'PENDING' } }, PendingPaymentError],
    [400, InvalidReceiptError],
    [503, Error],
  ])('rejects the response %j', async (scriptedResponse, ErrorClass) => {
    const { verifier } = await startGoogle({ [`GET ${PATH}`]: scriptedResponse });

    const rejection = await verifier.verifyReceipt(RECEIPT).catch((error) => error);

    expect(rejection.constructor).toBe(ErrorClass);
  });

  it.each(['..', 'a/b', 'a?b'])('makes no request for the token %s', async (token) => {
    const { verifier, apiRequests } = await startGoogle({});

    await expect(verifier.verifyReceipt({ ...RECEIPT, token })).rejects.toThrow(InvalidReceiptError);
    expect(apiRequests).toEqual([]);
  });
});

describe('a subscription', () => {
  const PLUS = 'tickover.plan.plus';
  const BASIC = 'tickover.plan.basic';
  const NOW = new Date('2027-01-08T12:00:00Z');
  const EXPIRY = new Date('2027-01-15T12:00:00Z');
  const LINE_ITEM = { productId: PLUS, expiryTime: EXPIRY, autoRenewingPlan: { autoRenewEnabled: true } };

  async function verifySubscription(changes) {
    const { verifier, apiRequests } = await startGoogle({
      [`POST purchases/subscriptions/${PLUS}/tokens/token.1:acknowledge`]: 204,
      'GET purchases/subscriptionsv2/tokens/token.1': {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        startTime: '2026-12-15T12:00:00Z',
        externalAccountIdentifiers: { obfuscatedExternalProfileId: REFERENCE_ID },
        lineItems: [LINE_ITEM],
        ...changes,
      },
    });
    const transaction = await verifier.verifyReceipt({
      productId: 'tickover.plan.premium',
      token: 'token.1',
    });
    return { transaction, apiRequests };
  }

  it("takes its product and reference from Google, not from the phone's claim", async () => {
    const { transaction } = await verifySubscription({});

    expect(transaction).toMatchObject({ productId: PLUS, referenceId: REFERENCE_ID });
  });

  it.each([
    ['ACTIVE', EXPIRY, PLUS, null],
    ['CANCELED', EXPIRY, null, null],
    ['IN_GRACE_PERIOD', NOW, PLUS, EXPIRY],
    ['ON_HOLD', NOW, PLUS, null],
    ['EXPIRED', NOW, null, null],
  ])('maps the state %s', async (state, expiresAt, productId, graceEndsAt) => {
    const { transaction } = await verifySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    expect(transaction.period).toMatchObject({ expiresAt, renewal: { productId, graceEndsAt } });
  });

  it('keeps the old plan during a deferred downgrade', async () => {
    const lineItems = [{ productId: BASIC }, { ...LINE_ITEM, deferredItemReplacement: { productId: BASIC } }];

    const { transaction } = await verifySubscription({ lineItems, linkedPurchaseToken: 'token.0' });

    expect(transaction).toMatchObject({
      productId: PLUS,
      period: { replacedSubscriptionId: 'token.0', renewal: { productId: BASIC } },
    });
  });

  it('is acknowledged on request', async () => {
    const { transaction, apiRequests } = await verifySubscription({});

    await transaction.acknowledgePurchase();

    expect(apiRequests).toContain(`POST purchases/subscriptions/${PLUS}/tokens/token.1:acknowledge`);
  });
});

it('refunds and revokes an order', async () => {
  const { verifier, apiRequests } = await startGoogle({ 'POST orders/GPA.1:refund?revoke=true': 204 });

  await verifier.refundOrder('GPA.1');

  expect(apiRequests).toEqual(['POST orders/GPA.1:refund?revoke=true']);
});

it('reads every page of voided purchases', async () => {
  const { verifier } = await startGoogle({
    'GET purchases/voidedpurchases': {
      voidedPurchases: [{ orderId: 'GPA.1' }],
      tokenPagination: { nextPageToken: 'page-2' },
    },
    'GET purchases/voidedpurchases?token=page-2': { voidedPurchases: [{ orderId: 'GPA.2' }] },
  });

  expect(await verifier.listVoidedOrderIds()).toEqual(['GPA.1', 'GPA.2']);
});
