import { useIsMutating, useQuery } from '@tanstack/react-query';
import { CHECK_NAMES } from '@tickover/contracts/checks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import type { StorePurchase } from '../../../services/device/billing';
import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { deliverReceipt, isPermanentReceiptError } from '../services/deliverReceipt';
import { purchaseMutationKey, purchaseRecoveryKey, usePurchaseContext } from './usePurchase';
import { useSubscription } from './useSubscription';

const RETRY_INTERVAL_MS = 30_000;

/** Completes interrupted purchases at launch, in the foreground, on reconnecting and on a store update. */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation('billing');
  const context = usePurchaseContext();
  const { billing, queryClient } = context;
  const { showSuccess } = useFeedback();
  const isPurchasing = useIsMutating({ mutationKey: purchaseMutationKey }) > 0;
  // Keeps the plan cached for when there is no signal.
  useSubscription();

  async function recoverPurchase(storePurchase: StorePurchase) {
    const purchase = await deliverReceipt(context, storePurchase).catch((error: unknown) => {
      if (isPermanentReceiptError(error)) return null;
      throw error;
    });
    if (purchase?.state === 'paid')
      showSuccess(t('purchase.recovered', { product: CHECK_NAMES[purchase.code] }));
  }

  useQuery({
    ...TRANSIENT_QUERY,
    queryKey: purchaseRecoveryKey,
    queryFn: async () => Promise.all((await billing.getCurrentEntitlements()).map(recoverPurchase)),
    enabled: !isPurchasing,
    staleTime: 0,
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
  });

  useEffect(() => {
    const listener = billing.addPurchaseListener(() => {
      void queryClient.invalidateQueries({ queryKey: purchaseRecoveryKey });
    });
    return () => listener.remove();
  }, [billing, queryClient]);
}
