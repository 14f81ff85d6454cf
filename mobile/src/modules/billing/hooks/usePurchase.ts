import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/ui/Button';
import type { Tone } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLinks } from '../../../hooks/useLinks';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { ApiError } from '../../../services/http/ApiError';
import { useApi, useServices } from '../../../services/ServicesContext';
import { confirmAction } from '../../../store/dialogStore';
import { addPendingPayment, type PurchaseTarget } from '../pendingPaymentStore';
import type { PurchaseContext } from '../services/deliverReceipt';
import { restorePurchases, type PurchaseStatus } from '../services/purchaseFlows';
import { STORE_LINKS } from '../services/storeLinks';
import { usePendingPaymentNotice } from './usePendingPaymentNotice';

export const purchaseMutationKey = ['purchase'];
export const purchaseRecoveryKey = ['purchaseRecovery'];

const NOTICE_TONES = {
  offline: 'warning',
  undelivered: 'info',
  heldElsewhere: 'warning',
  refused: 'error',
} as const;

export function usePurchaseContext(): PurchaseContext {
  const { t } = useTranslation(['billing', 'common']);
  const { billing } = useServices();
  const { openUrl } = useLinks();

  async function offerRefund() {
    const isConfirmed = await confirmAction({
      icon: 'receipt-outline',
      title: t('unusedPayment.title'),
      message: t(`unusedPayment.${billing.store}`),
      confirmLabel: t(`unusedPayment.actions.${billing.store}`),
      cancelLabel: t('common:actions.close'),
    });
    if (isConfirmed) openUrl(STORE_LINKS[billing.store].refunds);
  }

  return { api: useApi(), billing, queryClient: useQueryClient(), onUnusedPayment: () => void offerRefund() };
}

/** Anything other than an ApiError was thrown by the phone's store. */
function usePurchaseErrorMessage() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  return (error: unknown) =>
    error instanceof ApiError
      ? getErrorMessage(error)
      : t('purchase.storeFailed', { store: t(`stores.${billing.store}`) });
}

export interface Purchase {
  startPurchase: () => void;
  isPending: boolean;
  /** The store holds a payment for approval, and a second one could be approved as well. */
  isAwaitingApproval: boolean;
  /** The last attempt was paid for, so `startPurchase` sends its receipt and takes no payment. */
  isUndelivered: boolean;
  /** Why the last attempt did not complete. */
  notice: { tone: Tone; message: string; action?: Action } | null;
}

export function usePurchase(
  target: PurchaseTarget,
  runFlow: (context: PurchaseContext) => Promise<PurchaseStatus>,
  onPurchased?: () => void,
): Purchase {
  const { t } = useTranslation('billing');
  const { clock, haptics } = useServices();
  const isOnline = useIsOnline();
  const context = usePurchaseContext();
  const getPurchaseErrorMessage = usePurchaseErrorMessage();
  const pendingPaymentNotice = usePendingPaymentNotice(target);

  const {
    mutate,
    isPending,
    data: status,
    error,
  } = useMutation({
    mutationKey: purchaseMutationKey,
    mutationFn: async () => (isOnline ? runFlow(context) : 'offline'),
    onSuccess: (finalStatus) => {
      if (finalStatus === 'pending') addPendingPayment(target, clock.getNow());
      if (finalStatus === 'undelivered') {
        void context.queryClient.invalidateQueries({ queryKey: purchaseRecoveryKey });
      }
      if (finalStatus !== 'purchased') return;
      haptics.playSuccess();
      onPurchased?.();
    },
    onError: () => haptics.playError(),
  });

  function startPurchase() {
    // Unlike `isPending`, this changes before the next render, so a double tap opens one payment sheet.
    if (context.queryClient.isMutating({ mutationKey: purchaseMutationKey }) === 0) mutate();
  }

  function getNotice(): Purchase['notice'] {
    if (pendingPaymentNotice) return pendingPaymentNotice;
    if (error) return { tone: 'error', message: getPurchaseErrorMessage(error) };
    if (status === undefined || status === 'purchased' || status === 'cancelled' || status === 'pending') {
      return null;
    }
    if (status === 'offline' && isOnline) return null;
    return { tone: NOTICE_TONES[status], message: t(`purchase.${status}`) };
  }

  return {
    startPurchase,
    isPending,
    isAwaitingApproval: pendingPaymentNotice !== null,
    isUndelivered: status === 'undelivered',
    notice: getNotice(),
  };
}

export function useRestorePurchases() {
  const { t } = useTranslation('billing');
  const context = usePurchaseContext();
  const getPurchaseErrorMessage = usePurchaseErrorMessage();
  const { showSuccess, showErrorMessage } = useFeedback();

  return useMutation({
    mutationKey: purchaseMutationKey,
    mutationFn: () => restorePurchases(context),
    onSuccess: (purchaseCount) => {
      if (purchaseCount > 0) showSuccess(t('restore.done'));
      else showErrorMessage(t('restore.nothing', { store: t(`stores.${context.billing.store}`) }));
    },
    onError: (error) => showErrorMessage(getPurchaseErrorMessage(error)),
  });
}
