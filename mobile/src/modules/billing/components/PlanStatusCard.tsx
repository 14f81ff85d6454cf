import type { Subscription } from '@tickover/contracts/billing';
import { useTranslation } from 'react-i18next';

import { Button, HeroCard, HStack, Pill, Text, VStack } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useNow } from '../../../hooks/useNow';
import { describeSubscription } from '../services/describeSubscription';
import { STORE_LINKS } from '../services/storeLinks';

export function PlanStatusCard({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('billing');
  const { openUrl } = useLinks();
  const { tone, badge, message } = describeSubscription(subscription, useNow());
  const { plan, renewalPlan, store } = subscription;
  const isManageable = plan !== 'free' || renewalPlan !== null;

  return (
    <HeroCard>
      <HStack gap="sm" justify="space-between" canWrap>
        <VStack>
          <Text variant="captionStrong" color="onGradientAccent">
            {t('status.label')}
          </Text>
          <Text role="heading" variant="title" color="onGradient">
            {t(`plans.${plan}.name`)}
          </Text>
        </VStack>
        <Pill tone={tone} label={badge} />
      </HStack>
      <Text color="onGradientSecondary">{message}</Text>
      {isManageable && store && (
        <Button
          variant="inverse"
          size="small"
          icon="open-outline"
          label={t('manage')}
          onPress={() => openUrl(STORE_LINKS[store].subscriptions)}
        />
      )}
    </HeroCard>
  );
}
