import { Platform } from 'react-native';

import { getAppStoreModule, getPlayModule } from '../../../../modules/store-billing';
import { appStoreBilling } from './appStoreBilling';
import { createDeviceBilling } from './deviceBilling';
import { googlePlayBilling } from './googlePlayBilling';

jest.mock('../../../../modules/store-billing');

const HISTORY = 'tickover.check.history';
const PLUS = 'tickover.plan.plus';
const REQUEST = { productId: HISTORY, userId: 'user-id', referenceId: 'purchase-id' };

it("selects the platform's store", () => {
  expect(createDeviceBilling().store).toBe({ ios: 'appStore', android: 'googlePlay' }[Platform.OS]);
});

describe('the App Store', () => {
  const transaction = { id: '7', productId: HISTORY, jwsRepresentation: 'signed' };

  function mockModule(overrides = {}) {
    const nativeModule = {
      purchaseProduct: jest.fn(async () => ({ status: 'success', transaction })),
      finishTransaction: jest.fn(),
      ...overrides,
    };
    getAppStoreModule.mockReturnValue(nativeModule);
    return nativeModule;
  }

  it('passes referenceId as the app account token', async () => {
    const nativeModule = mockModule();

    await appStoreBilling.purchaseProduct(REQUEST);

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(HISTORY, 'purchase-id');
  });

  it('finishes a transaction only when asked', async () => {
    const nativeModule = mockModule();
    const { purchase } = await appStoreBilling.purchaseProduct(REQUEST);
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();

    await purchase.finishTransaction();

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('7');
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('reports the native status %s as %s', async (nativeStatus, status) => {
    mockModule({ purchaseProduct: async () => ({ status: nativeStatus }) });

    expect(await appStoreBilling.purchaseProduct(REQUEST)).toEqual({ status });
  });

  it('lists the subscription once, and each unfinished purchase', async () => {
    const subscription = { id: '8', productId: PLUS, jwsRepresentation: 'signed-plan' };
    mockModule({
      getCurrentEntitlements: async () => [subscription],
      getUnfinishedTransactions: async () => [transaction, subscription],
    });

    const purchases = await appStoreBilling.getCurrentEntitlements();

    expect(purchases.map(({ receipt }) => receipt.token)).toEqual(['signed-plan', 'signed']);
  });
});

describe('Google Play', () => {
  const paidPurchase = { productId: HISTORY, purchaseToken: 'paid', purchaseState: 1 };
  const pendingPurchase = { productId: HISTORY, purchaseToken: 'pending', purchaseState: 2 };
  const subscription = { productId: PLUS, purchaseToken: 'plan', purchaseState: 1 };

  function mockModule(flowResult = { responseCode: 0, purchases: [paidPurchase] }) {
    const nativeModule = {
      startConnection: jest.fn(async () => undefined),
      queryProducts: jest.fn(async () => []),
      launchBillingFlow: jest.fn(async () => flowResult),
      queryPurchases: async (productType) =>
        productType === 'subs' ? [subscription] : [paidPurchase, pendingPurchase],
      consumePurchase: jest.fn(),
    };
    getPlayModule.mockReturnValue(nativeModule);
    return nativeModule;
  }

  it('queries each product type separately', async () => {
    const nativeModule = mockModule();

    await googlePlayBilling.listProducts([PLUS, HISTORY]);

    expect(nativeModule.queryProducts.mock.calls).toEqual([
      [[HISTORY], 'inapp'],
      [[PLUS], 'subs'],
    ]);
  });

  it('shares one connection attempt between concurrent calls', async () => {
    const nativeModule = mockModule();

    await Promise.all([
      googlePlayBilling.listProducts([HISTORY]),
      googlePlayBilling.getCurrentEntitlements(),
    ]);

    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  it('passes referenceId as the profile ID, with an account ID', async () => {
    const nativeModule = mockModule();

    await googlePlayBilling.purchaseProduct(REQUEST);

    expect(nativeModule.launchBillingFlow.mock.calls).toMatchObject([
      [{ obfuscatedAccountId: 'user-id', obfuscatedProfileId: 'purchase-id' }],
    ]);
  });

  it.each([
    ['tickover.plan.premium', 2],
    ['tickover.plan.basic', 6],
  ])('replaces Plus with %s in replacement mode %i', async (productId, replacementMode) => {
    const nativeModule = mockModule();

    await googlePlayBilling.purchaseProduct({
      ...REQUEST,
      productId,
      replacedReceipt: { productId: PLUS, token: 'plan' },
    });

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith({
      productId,
      productType: 'subs',
      oldPurchaseToken: 'plan',
      replacementMode,
    });
  });

  it.each([
    ['purchased', 0, [paidPurchase]],
    ['pending', 0, [pendingPurchase]],
    ['cancelled', 1, []],
    ['refused', 3, []],
  ])('reports %s for response code %i', async (status, responseCode, purchases) => {
    mockModule({ responseCode, purchases });

    expect(await googlePlayBilling.purchaseProduct(REQUEST)).toMatchObject({ status });
  });

  it("does not take another product's approved payment for the flow's outcome", async () => {
    mockModule({ responseCode: 0, purchases: [{ ...paidPurchase, productId: 'tickover.check.recall' }] });

    expect(await googlePlayBilling.purchaseProduct(REQUEST)).toEqual({ status: 'pending' });
  });

  it('accepts the old plan as the outcome of a deferred downgrade', async () => {
    mockModule({ responseCode: 0, purchases: [subscription] });

    const outcome = await googlePlayBilling.purchaseProduct({
      ...REQUEST,
      productId: 'tickover.plan.basic',
      replacedReceipt: { productId: PLUS, token: 'plan' },
    });

    expect(outcome.status).toBe('purchased');
  });

  it('consumes only paid one-time purchases', async () => {
    const nativeModule = mockModule();

    for (const purchase of await googlePlayBilling.getCurrentEntitlements())
      await purchase.finishTransaction();

    expect(nativeModule.consumePurchase.mock.calls).toEqual([['paid']]);
  });
});
