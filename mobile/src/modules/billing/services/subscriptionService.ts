import type { Receipt, Store, Subscription } from '@tickover/contracts/billing';

import type { ApiClient } from '../../../services/http/apiClient';

export async function fetchSubscription(api: ApiClient): Promise<Subscription> {
  const response = await api.get<Subscription>('/v1/subscription');
  return response.data;
}

export async function reportTrialStart(api: ApiClient, startedAt: string): Promise<Subscription> {
  const response = await api.post<Subscription>('/v1/subscription/trial', { startedAt });
  return response.data;
}

export async function submitSubscriptionReceipt(api: ApiClient, receipt: Receipt): Promise<Subscription> {
  const response = await api.post<Subscription>('/v1/subscription/receipts', receipt);
  return response.data;
}

/** Rejects with `not_on_sale` when the server could not honour a payment for the product. */
export async function assertOnSale(api: ApiClient, store: Store, productId: string): Promise<void> {
  await api.get('/v1/products/availability', { params: { store, productId } });
}
