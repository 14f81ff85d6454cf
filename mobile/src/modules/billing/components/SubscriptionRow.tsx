import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSubscription } from '../hooks/useSubscription';
import { describeSubscription } from '../services/describeSubscription';

export function SubscriptionRow() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const now = useNow();
  const { data: subscription } = useSubscription();
  const status = subscription && describeSubscription(subscription, now);

  return (
    <Row
      icon="star-outline"
      tone={status?.tone === 'error' ? 'error' : 'info'}
      title={t('title')}
      subtitle={status && `${t(`plans.${subscription.plan}.name`)} · ${status.badge}`}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
