import { useNavigation } from '@react-navigation/native';
import { MINIMUM_PLANS, type Feature } from '@tickover/contracts/billing';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedState, QueryState } from '../../../components/ui';
import { usePrices } from '../hooks/usePrices';
import { useSubscription } from '../hooks/useSubscription';

interface LockedFeatureProps extends Omit<ComponentProps<typeof LockedState>, 'priceText' | 'onUpgrade'> {
  feature: Feature;
}

/** Drawn inside ScrollContent while `useIsEntitled(feature)` is false. */
export function LockedFeature({ feature, ...lockedStateProps }: LockedFeatureProps) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const subscriptionQuery = useSubscription();
  const { getPrice } = usePrices();
  const plan = MINIMUM_PLANS[feature];

  // The plan is not known yet, and a subscriber must not be asked to upgrade.
  if (!subscriptionQuery.data) return <QueryState query={subscriptionQuery} layout="cards" />;

  return (
    <LockedState
      {...lockedStateProps}
      priceText={t('lockedPrice', { plan: t(`plans.${plan}.name`), price: getPrice(plan) })}
      onUpgrade={() => navigation.navigate('Subscription', { feature })}
    />
  );
}
