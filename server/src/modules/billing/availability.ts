import { findPurchaseCode, type Store } from '@tickover/contracts/billing';

import type { ServerConfig } from '../../config';
import { ApiError } from '../../http/apiError';

/** Throws 409 unless this server can verify a payment in `store` (by default, any store) and supply the product. */
export function assertOnSale(config: ServerConfig, productId: string, store?: Store): void {
  const canVerifyPayment = store ? config.stores.includes(store) : config.stores.length > 0;
  if (!canVerifyPayment) {
    throw new ApiError(409, 'not_on_sale', `The store is not configured: store=${store ?? 'any'}`);
  }
  if (findPurchaseCode(productId) && !config.hasCheckProvider) {
    throw new ApiError(409, 'not_on_sale', `No check provider is configured: productId=${productId}`);
  }
}
