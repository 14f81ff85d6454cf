import type { Receipt, Store } from '@tickover/contracts/billing';
import { z } from 'zod';

/** What the fake store on the phone tells the fake verifier on the server. A receipt's token is its JSON. */
export const fakeTransactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  referenceId: z.uuid().nullable(),
  signedAt: z.coerce.date(),
  isRefunded: z.boolean(),
  period: z
    .object({
      subscriptionId: z.string(),
      replacedSubscriptionId: z.string().optional(),
      startsAt: z.coerce.date(),
      expiresAt: z.coerce.date(),
      renewal: z
        .object({ productId: z.string().nullable(), graceEndsAt: z.coerce.date().nullable() })
        .optional(),
    })
    .optional(),
});
export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

export function toFakeReceipt(store: Store, transaction: FakeTransaction): Receipt {
  return { store, productId: transaction.productId, token: JSON.stringify(transaction) };
}
