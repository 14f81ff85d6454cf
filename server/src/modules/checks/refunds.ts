import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import { MAX_CRON_RUN_DURATION_MS } from '../../jobs/job';
import { claimDueRefund } from './paymentQueries';
import { recordRefund } from './settlement';

const REFUND_LEASE_MINUTES = 10;

export async function refundDuePayments({
  database,
  clock,
  logger,
  receiptVerifiers,
}: ServerContext): Promise<void> {
  const deadlineMs = clock.now().getTime() + MAX_CRON_RUN_DURATION_MS;

  while (clock.now().getTime() < deadlineMs) {
    const payment = await claimDueRefund(
      database,
      clock.now(),
      addMinutes(clock.now(), REFUND_LEASE_MINUTES),
    );
    if (!payment) return;

    try {
      await receiptVerifiers.googlePlay.refundOrder(payment.paymentId);
      await database.transaction((transaction) => recordRefund(transaction, payment));
    } catch (error) {
      logger.error({ err: error, paymentId: payment.paymentId }, 'Google Play refund failed');
    }
  }
}

/** Finds the refunds and chargebacks that customers obtained from Google themselves. */
export async function recordVoidedPayments({ database, receiptVerifiers }: ServerContext): Promise<void> {
  for (const paymentId of await receiptVerifiers.googlePlay.listVoidedOrderIds()) {
    await database.transaction((transaction) =>
      recordRefund(transaction, { store: 'googlePlay', paymentId }),
    );
  }
}
