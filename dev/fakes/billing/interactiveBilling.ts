import type { StoreProduct } from '@tickover/mobile/src/services/device/billing';
import type { KeyValueStore } from '@tickover/mobile/src/services/device/keyValueStore';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { FakeBilling, type PaymentDecision } from '../FakeBilling';

export interface PaymentRequest {
  product: StoreProduct;
  resolve: (decision: PaymentDecision) => void;
}

export const usePaymentSheetStore = create<{ request: PaymentRequest | null }>(() => ({ request: null }));

async function openPaymentSheet(product: StoreProduct): Promise<PaymentDecision> {
  const decision = await new Promise<PaymentDecision>((resolve) =>
    usePaymentSheetStore.setState({ request: { product, resolve } }),
  );
  usePaymentSheetStore.setState({ request: null });
  return decision;
}

/** A FakeBilling that asks through the payment sheet. A payment left pending is approved at the next launch. */
export function createInteractiveBilling(storage: KeyValueStore): FakeBilling {
  const billing = new FakeBilling(storage, openPaymentSheet);
  billing.store = Platform.OS === 'android' ? 'googlePlay' : 'appStore';
  void billing.approvePendingPayments();
  return billing;
}
