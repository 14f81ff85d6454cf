import { countTrialDaysRemaining, type Subscription } from '@tickover/contracts/billing';
import { formatDate } from '@tickover/contracts/common';

import type { Tone } from '../../../constants/theme';
import { i18n } from '../../../i18n/i18n';

const t = i18n.getFixedT(null, 'billing');

function getStatus({ plan, state, renewalPlan, endsAt, trialEndsAt }: Subscription) {
  if (plan !== 'free') {
    if (state === 'grace') return { key: 'grace', tone: 'error', instant: endsAt } as const;
    if (renewalPlan === null) return { key: 'ending', tone: 'success', instant: endsAt } as const;
    return { key: renewalPlan === plan ? 'renewing' : 'changing', tone: 'success', instant: endsAt } as const;
  }

  if (renewalPlan !== null) return { key: 'onHold', tone: 'error', instant: null } as const;
  if (state === 'trial') return { key: 'trial', tone: 'info', instant: trialEndsAt } as const;
  if (endsAt !== null) return { key: 'expired', tone: 'warning', instant: endsAt } as const;
  if (trialEndsAt !== null) return { key: 'trialEnded', tone: 'warning', instant: trialEndsAt } as const;
  return { key: 'trialUnused', tone: 'info', instant: null } as const;
}

export function describeSubscription(
  subscription: Subscription,
  now: Date,
): { tone: Tone; badge: string; message: string } {
  const { trialEndsAt, renewalPlan, store } = subscription;
  const { key, tone, instant } = getStatus(subscription);
  return {
    tone,
    badge: t(`status.${key}.badge`, { count: trialEndsAt ? countTrialDaysRemaining(trialEndsAt, now) : 0 }),
    message: t(`status.${key}.message`, {
      date: instant ? formatDate(instant) : '',
      plan: renewalPlan ? t(`plans.${renewalPlan}.name`) : '',
      store: store ? t(`stores.${store}`) : '',
    }),
  };
}
