import { useQuery } from '@tanstack/react-query';
import type { Subscription } from '@tickover/contracts/billing';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '../../../services/http/apiClient';
import { useApi } from '../../../services/ServicesContext';
import { subscriptionKey } from '../services/subscriptionCache';
import { fetchSubscription, reportTrialStart } from '../services/subscriptionService';
import { useTrialStore } from '../trialStore';

/** A trial that began offline is reported by the first refresh that reaches the server. */
async function syncSubscription(api: ApiClient): Promise<Subscription> {
  const { unreportedStartedAt } = useTrialStore.getState();
  if (unreportedStartedAt === null) return fetchSubscription(api);

  const subscription = await reportTrialStart(api, unreportedStartedAt);
  useTrialStore.resetState();
  return subscription;
}

export function useSubscription() {
  const api = useApi();
  return useQuery({ queryKey: subscriptionKey, queryFn: () => syncSubscription(api) });
}

/** What to tell a user who deletes their account while the store still renews a plan. */
export function useSubscriptionWarning(): string | null {
  const { t } = useTranslation('billing');
  const { data: subscription } = useSubscription();
  if (!subscription?.renewalPlan || !subscription.store) return null;
  return t('deleteAccountWarning', { store: t(`stores.${subscription.store}`) });
}
