import { randomUUID } from 'node:crypto';

import { CATALOGUE, type ProductCode, type Receipt } from '@tickover/contracts/billing';

import { createAppleChain } from '../../../server/test/appleCertificates';

const BUNDLE_ID = 'uk.co.tickover.app';
/** Within the validity of the test chain. */
const SIGNED_AT_MS = Date.parse('2026-06-01');

const chain = await createAppleChain();

/** Makes the production verifier trust the receipts of `signReceipt`. */
export const APP_STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_ROOT_CERTIFICATE: chain.rootCertificate.raw.toString('base64'),
};

export async function signReceipt(
  code: ProductCode,
  referenceId: string,
  expiresAt?: Date,
): Promise<Receipt> {
  const { productId } = CATALOGUE[code];
  const transactionId = randomUUID();
  const token = await chain.signPayload({
    bundleId: BUNDLE_ID,
    environment: 'Production',
    transactionId,
    originalTransactionId: transactionId,
    productId,
    appAccountToken: referenceId,
    signedDate: SIGNED_AT_MS,
    purchaseDate: SIGNED_AT_MS,
    expiresDate: expiresAt?.getTime(),
  });
  return { store: 'appStore', productId, token };
}
