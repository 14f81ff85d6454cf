import { useQueryClient } from '@tanstack/react-query';
import {
  countTrialDaysRemaining,
  getTrialEnd,
  isEntitled,
  TRIAL_DURATION_DAYS,
  type Feature,
} from '@tickover/contracts/billing';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services/ServicesContext';
import { subscriptionKey } from '../services/subscriptionCache';
import { useTrialStore } from '../trialStore';
import { useSubscription } from './useSubscription';

/** The cached plan stays in force until the server reports another, so no signal never locks a subscriber out. */
function useCachedPlan() {
  const { data: subscription } = useSubscription();
  const unreportedStartedAt = useTrialStore((state) => state.unreportedStartedAt);
  const localTrialEndsAt = unreportedStartedAt === null ? null : getTrialEnd(new Date(unreportedStartedAt));
  return { plan: subscription?.plan ?? 'free', trialEndsAt: subscription?.trialEndsAt ?? localTrialEndsAt };
}

export function useIsEntitled(feature: Feature): boolean {
  return isEntitled(useCachedPlan(), feature, useNow());
}

export function useTrial() {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const { plan, trialEndsAt } = useCachedPlan();

  /** Works offline, and does nothing after the first call. */
  function startTrial() {
    if (trialEndsAt !== null) return;
    useTrialStore.setState({ unreportedStartedAt: clock.getNow().toISOString() });
    void queryClient.invalidateQueries({ queryKey: subscriptionKey });
  }

  return {
    /** False on a paid plan, which includes Help Now. */
    isApplicable: plan === 'free',
    hasStarted: trialEndsAt !== null,
    remainingDays: trialEndsAt === null ? TRIAL_DURATION_DAYS : countTrialDaysRemaining(trialEndsAt, now),
    startTrial,
  };
}
