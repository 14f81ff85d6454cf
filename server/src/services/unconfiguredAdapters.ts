// Adapters for the optional settings that an operator has left out. Nothing is sold through them.
import type { CheckProvider } from './checkProvider';
import type { AppStoreVerifier, GooglePlayVerifier } from './receiptVerifier';

function rejectAsUnconfigured(variableName: string): Promise<never> {
  return Promise.reject(new Error(`The service is not configured: ${variableName} is not set`));
}

export const unconfiguredCheckProvider: CheckProvider = {
  fetchCheck: () => rejectAsUnconfigured('CHECK_PROVIDER_URL'),
};

export const unconfiguredAppStoreVerifier: AppStoreVerifier = {
  verifyReceipt: () => rejectAsUnconfigured('APP_STORE_BUNDLE_ID'),
  verifyNotification: () => rejectAsUnconfigured('APP_STORE_BUNDLE_ID'),
};

export const unconfiguredGooglePlayVerifier: GooglePlayVerifier = {
  verifyReceipt: () => rejectAsUnconfigured('GOOGLE_PLAY_PACKAGE_NAME'),
  refundOrder: () => rejectAsUnconfigured('GOOGLE_PLAY_PACKAGE_NAME'),
  listVoidedOrderIds: async () => [],
};
