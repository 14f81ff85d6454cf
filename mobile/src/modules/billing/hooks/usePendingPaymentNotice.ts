import { useTranslation } from 'react-i18next';

import { useNow } from '../../../hooks/useNow';
import { confirmAction } from '../../../store/dialogStore';
import {
  findConflictingPayment,
  removePendingPayment,
  usePendingPaymentStore,
  type PurchaseTarget,
} from '../pendingPaymentStore';

/** Returns null unless a pending payment conflicts with `target`. The notice's action clears that payment. */
export function usePendingPaymentNotice(target: PurchaseTarget) {
  const { t } = useTranslation('billing');
  const now = useNow();
  const payment = usePendingPaymentStore(({ payments }) => findConflictingPayment(payments, target, now));
  if (!payment) return null;

  async function confirmDecline(declinedPayment: PurchaseTarget) {
    const isConfirmed = await confirmAction({
      icon: 'card-outline',
      title: t('declinedPayment.title'),
      message: t('declinedPayment.message'),
      confirmLabel: t('declinedPayment.confirm'),
      cancelLabel: t('declinedPayment.cancel'),
    });
    if (isConfirmed) removePendingPayment(declinedPayment);
  }

  return {
    tone: 'info' as const,
    message: t('purchase.pending'),
    action: { label: t('declinedPayment.action'), onPress: () => void confirmDecline(payment) },
  };
}
