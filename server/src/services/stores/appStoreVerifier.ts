import type { X509Certificate } from 'node:crypto';

import { min } from 'date-fns/min';
import { z } from 'zod';

import {
  InvalidReceiptError,
  type AppStoreNotification,
  type AppStoreVerifier,
  type StorePeriod,
  type StoreTransaction,
} from '../receiptVerifier';
import { verifyAppleSignature } from './verifyAppleSignature';

const timestampSchema = z.number().transform((timeMs) => new Date(timeMs));

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.uuid().nullable().catch(null),
  signedDate: timestampSchema,
  purchaseDate: timestampSchema,
  expiresDate: timestampSchema.optional(),
  revocationDate: timestampSchema.optional(),
  isUpgraded: z.boolean().optional(),
});

const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string(),
  isInBillingRetryPeriod: z.boolean().optional(),
  gracePeriodExpiresDate: timestampSchema.optional(),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({ signedTransactionInfo: z.string().optional(), signedRenewalInfo: z.string().optional() })
    .optional(),
});

interface AppStoreVerifierOptions {
  rootCertificate: X509Certificate;
  bundleId: string;
  /** App Review and TestFlight pay in the sandbox, where no money is taken. */
  acceptsSandbox: boolean;
}

function toRenewal(info: z.infer<typeof renewalInfoSchema>): StorePeriod['renewal'] {
  const graceEndsAt = info.gracePeriodExpiresDate ?? null;
  const hasLapsed = info.isInBillingRetryPeriod === true && graceEndsAt === null;
  const willRenew = info.autoRenewStatus === 1 && !hasLapsed;
  return { productId: willRenew ? info.autoRenewProductId : null, graceEndsAt };
}

function toPeriod(
  transaction: z.infer<typeof transactionSchema>,
  renewal: StorePeriod['renewal'],
): StorePeriod | undefined {
  const { expiresDate, revocationDate, isUpgraded, signedDate } = transaction;
  if (!expiresDate) return undefined;

  const period = { subscriptionId: transaction.originalTransactionId, startsAt: transaction.purchaseDate };
  if (!revocationDate && !isUpgraded) return { ...period, expiresAt: expiresDate, renewal };
  return {
    ...period,
    expiresAt: min([expiresDate, revocationDate ?? signedDate]),
    renewal: { productId: null, graceEndsAt: null },
  };
}

/** Verification makes no network call, so every failure is the signed data's own. */
function rejectAsInvalid(error: unknown): never {
  throw new InvalidReceiptError('App Store verification failed', { cause: error });
}

export function createAppStoreVerifier({
  rootCertificate,
  bundleId,
  acceptsSandbox,
}: AppStoreVerifierOptions): AppStoreVerifier {
  const environments = acceptsSandbox ? ['Production', 'Sandbox'] : ['Production'];

  async function verifyTransaction(jws: string, renewal?: StorePeriod['renewal']): Promise<StoreTransaction> {
    const transaction = transactionSchema.parse(await verifyAppleSignature(jws, rootCertificate));
    if (transaction.bundleId !== bundleId || !environments.includes(transaction.environment)) {
      throw new Error(
        `Unexpected app: bundleId=${transaction.bundleId}, environment=${transaction.environment}`,
      );
    }
    return {
      store: 'appStore',
      transactionId: transaction.transactionId,
      productId: transaction.productId,
      referenceId: transaction.appAccountToken,
      signedAt: transaction.signedDate,
      isRefunded: transaction.revocationDate !== undefined,
      period: toPeriod(transaction, renewal),
    };
  }

  async function verifyNotification(jws: string): Promise<AppStoreNotification> {
    const { notificationType, data } = notificationSchema.parse(
      await verifyAppleSignature(jws, rootCertificate),
    );
    if (!data?.signedTransactionInfo) return { isRefundReversal: false, transaction: null };

    const renewal = data.signedRenewalInfo
      ? toRenewal(
          renewalInfoSchema.parse(await verifyAppleSignature(data.signedRenewalInfo, rootCertificate)),
        )
      : undefined;
    return {
      isRefundReversal: notificationType === 'REFUND_REVERSED',
      transaction: await verifyTransaction(data.signedTransactionInfo, renewal),
    };
  }

  return {
    verifyReceipt: ({ token }) => verifyTransaction(token).catch(rejectAsInvalid),
    verifyNotification: (signedPayload) => verifyNotification(signedPayload).catch(rejectAsInvalid),
  };
}
