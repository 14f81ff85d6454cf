import { randomUUID } from 'node:crypto';

import { CATALOGUE, type PurchaseCode, type Store } from '@tickover/contracts/billing';
import { expect } from 'vitest';

import { toFakeReceipt, type FakeTransaction } from '../../dev/fakes/billing/fakeTransaction';
import { createClient, type TestClient } from './client';
import { createVehicleOwner } from './records';
import type { TestContext } from './testContext';

export { setPlan, setTrialStart } from '../../dev/server/plans';
export { buyCheck, refundPurchase } from '../../dev/server/purchases';

/** A new user with one vehicle, and functions that read and buy its checks. */
export async function createCheckBuyer(context: TestContext, registration = 'AB12CDE') {
  const owner = await createVehicleOwner(context, registration);
  return {
    ...owner,
    getChecks: () => owner.getJson('/checks'),
    requestPurchase: (code: PurchaseCode, { isRefresh = false } = {}) =>
      owner.client.post(`${owner.vehiclePath}/purchases`, { code, isRefresh }),
  };
}

/** Creates the pending purchase, and returns the transaction that the store reports once it is paid. */
export async function startPurchase(
  client: TestClient,
  vehicleId: string,
  code: PurchaseCode,
): Promise<FakeTransaction> {
  const response = await client.post(`/v1/vehicles/${vehicleId}/purchases`, { code });
  expect(response.statusCode, response.body).toBe(201);
  return {
    transactionId: randomUUID(),
    productId: CATALOGUE[code].productId,
    referenceId: response.json().id,
    signedAt: new Date('2027-01-08T12:00:00Z'),
    isRefunded: false,
  };
}

export function sendPurchaseReceipt(
  client: TestClient,
  transaction: FakeTransaction,
  store: Store = 'appStore',
) {
  return client.post('/v1/purchases/receipts', toFakeReceipt(store, transaction));
}

export function sendSubscriptionReceipt(
  client: TestClient,
  transaction: FakeTransaction,
  store: Store = 'appStore',
) {
  return client.post('/v1/subscription/receipts', toFakeReceipt(store, transaction));
}

export function sendAppStoreNotification(context: TestContext, transaction: FakeTransaction) {
  const signedPayload = toFakeReceipt('appStore', transaction).token;
  return createClient(context).post('/v1/app-store/notifications', { signedPayload });
}
