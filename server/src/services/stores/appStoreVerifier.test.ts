import { describe, expect, it } from 'vitest';

import { createAppleChain } from '../../../test/appleCertificates';
import { InvalidReceiptError } from '../receiptVerifier';
import { createAppStoreVerifier } from './appStoreVerifier';

const SIGNED_AT = new Date('2027-01-08T12:00:00Z');
const EXPIRES_AT = new Date('2027-02-08T12:00:00Z');
const TRANSACTION = {
  bundleId: 'uk.co.tickover.app',
  environment: 'Production',
  transactionId: '2000000002',
  originalTransactionId: '2000000001',
  productId: 'tickover.check.history',
  appAccountToken: '00000000-0000-4000-8000-000000000001',
  purchaseDate: SIGNED_AT.getTime(),
  signedDate: SIGNED_AT.getTime(),
};
const SUBSCRIPTION = { ...TRANSACTION, productId: 'tickover.plan.plus', expiresDate: EXPIRES_AT.getTime() };

const apple = await createAppleChain();
const forgedChain = await createAppleChain();

function createVerifier(overrides = {}) {
  return createAppStoreVerifier({
    rootCertificate: apple.rootCertificate,
    bundleId: 'uk.co.tickover.app',
    acceptsSandbox: false,
    ...overrides,
  });
}

async function expectInvalidReceipt(token, verifier = createVerifier()) {
  await expect(verifier.verifyReceipt({ token })).rejects.toThrow(InvalidReceiptError);
}

describe('verifyReceipt', () => {
  it('returns a signed transaction', async () => {
    const token = await apple.signPayload(TRANSACTION);

    expect(await createVerifier().verifyReceipt({ token })).toEqual({
      store: 'appStore',
      transactionId: '2000000002',
      productId: 'tickover.check.history',
      referenceId: '00000000-0000-4000-8000-000000000001',
      signedAt: SIGNED_AT,
      isRefunded: false,
    });
  });

  it('refuses a chain that brings its own root', async () => {
    await expectInvalidReceipt(await forgedChain.signPayload(TRANSACTION));
  });

  it('refuses a leaf that the intermediate did not issue', async () => {
    await expectInvalidReceipt(
      await forgedChain.signPayload(TRANSACTION, [
        forgedChain.certificates[0],
        ...apple.certificates.slice(1),
      ]),
    );
  });

  it("refuses another key's signature under the genuine chain", async () => {
    await expectInvalidReceipt(await forgedChain.signPayload(TRANSACTION, apple.certificates));
  });

  it.each(['leafOid', 'intermediateOid'])('refuses a trusted chain with another %s', async (name) => {
    const { signPayload, rootCertificate } = await createAppleChain({ [name]: '1.2.3.4' });

    await expectInvalidReceipt(await signPayload(TRANSACTION), createVerifier({ rootCertificate }));
  });

  it.each([
    { bundleId: 'com.example.other' },
    { environment: 'Sandbox' },
    { signedDate: Date.parse('2028-06-01') },
  ])('refuses a transaction with %j', async (changes) => {
    await expectInvalidReceipt(await apple.signPayload({ ...TRANSACTION, ...changes }));
  });

  it('refuses text that is not a JWS', async () => {
    await expectInvalidReceipt('a.b.c');
  });

  it('accepts the sandbox when configured to', async () => {
    const token = await apple.signPayload({ ...TRANSACTION, environment: 'Sandbox' });

    const transaction = await createVerifier({ acceptsSandbox: true }).verifyReceipt({ token });

    expect(transaction.transactionId).toBe('2000000002');
  });

  it.each([{ revocationDate: SIGNED_AT.getTime() }, { isUpgraded: true }])(
    'ends a period with %j',
    async (changes) => {
      const token = await apple.signPayload({ ...SUBSCRIPTION, ...changes });

      const { period } = await createVerifier().verifyReceipt({ token });

      expect(period).toMatchObject({ expiresAt: SIGNED_AT, renewal: { productId: null } });
    },
  );
});

describe('verifyNotification', () => {
  async function verifyNotification(notificationType, data) {
    return createVerifier().verifyNotification(
      await apple.signPayload({ notificationType, signedDate: SIGNED_AT.getTime(), data }),
    );
  }

  it.each([
    [{}, { productId: 'tickover.plan.basic', graceEndsAt: null }],
    [{ autoRenewStatus: 0 }, { productId: null, graceEndsAt: null }],
    [{ isInBillingRetryPeriod: true }, { productId: null, graceEndsAt: null }],
    [
      { isInBillingRetryPeriod: true, gracePeriodExpiresDate: EXPIRES_AT.getTime() },
      { productId: 'tickover.plan.basic', graceEndsAt: EXPIRES_AT },
    ],
  ])('reads the renewal info %j', async (changes, expectedRenewal) => {
    const renewalInfo = {
      autoRenewStatus: 1,
      autoRenewProductId: 'tickover.plan.basic',
      signedDate: SIGNED_AT.getTime(),
    };

    const { transaction } = await verifyNotification('DID_CHANGE_RENEWAL_PREF', {
      signedTransactionInfo: await apple.signPayload(SUBSCRIPTION),
      signedRenewalInfo: await apple.signPayload({ ...renewalInfo, ...changes }),
    });

    expect(transaction.period.renewal).toEqual(expectedRenewal);
  });

  it('reads a refund', async () => {
    const signedTransactionInfo = await apple.signPayload({
      ...TRANSACTION,
      revocationDate: SIGNED_AT.getTime(),
    });

    const { transaction } = await verifyNotification('REFUND', { signedTransactionInfo });

    expect(transaction.isRefunded).toBe(true);
  });

  it('accepts a TEST notification', async () => {
    expect((await verifyNotification('TEST', {})).transaction).toBeNull();
  });

  it('refuses a forged notification around a genuine transaction', async () => {
    const signedPayload = await forgedChain.signPayload({
      notificationType: 'REFUND_REVERSED',
      signedDate: SIGNED_AT.getTime(),
      data: { signedTransactionInfo: await apple.signPayload(TRANSACTION) },
    });

    await expect(createVerifier().verifyNotification(signedPayload)).rejects.toThrow(InvalidReceiptError);
  });
});
