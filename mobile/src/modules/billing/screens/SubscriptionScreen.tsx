import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  comparePlans,
  MINIMUM_PLANS,
  PLANS,
  type Feature,
  type Plan,
  type Subscription,
} from '@tickover/contracts/billing';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Header,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  SectionLabel,
  VStack,
} from '../../../components/ui';
import { PlanCard } from '../components/PlanCard';
import { PlanChangeBar } from '../components/PlanChangeBar';
import { PlanDetails } from '../components/PlanDetails';
import { PlanStatusCard } from '../components/PlanStatusCard';
import { useSubscription } from '../hooks/useSubscription';

/** In descending order of price, so that the paid plans come first. */
const DISPLAYED_PLANS = [...PLANS].reverse();

function getDefaultPlan(subscription: Subscription | undefined): Plan {
  return subscription && subscription.plan !== 'free' ? subscription.plan : 'plus';
}

/** With `feature`, it preselects the plan that unlocks it, and returns to the locked screen after the upgrade. */
export function SubscriptionScreen({ route }: StaticScreenProps<{ feature: Feature } | undefined>) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const subscriptionQuery = useSubscription();
  const subscription = subscriptionQuery.data;
  const requiredPlan = route.params && MINIMUM_PLANS[route.params.feature];
  const [chosenPlan, setChosenPlan] = useState<Plan | undefined>(requiredPlan);
  const selectedPlan = chosenPlan ?? getDefaultPlan(subscription);
  const isUnlocked = subscription && requiredPlan && comparePlans(subscription.plan, requiredPlan) >= 0;

  useEffect(() => {
    if (isUnlocked) navigation.goBack();
  }, [isUnlocked, navigation]);

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent onRefresh={subscriptionQuery.refetch}>
        {subscription ? (
          <>
            <OfflineNotice error={subscriptionQuery.error} />
            <PlanStatusCard subscription={subscription} />
            <SectionLabel>{t('plansTitle')}</SectionLabel>
            <VStack role="radiogroup" aria-label={t('plansTitle')} gap="md">
              {DISPLAYED_PLANS.map((plan) => (
                <PlanCard
                  key={plan}
                  plan={plan}
                  isCurrent={plan === subscription.plan}
                  isSelected={plan === selectedPlan}
                  onPress={() => setChosenPlan(plan)}
                />
              ))}
            </VStack>
            <PlanDetails />
          </>
        ) : (
          <QueryState query={subscriptionQuery} layout="cards" />
        )}
      </ScrollContent>
      {subscription && <PlanChangeBar subscription={subscription} plan={selectedPlan} />}
    </Screen>
  );
}
