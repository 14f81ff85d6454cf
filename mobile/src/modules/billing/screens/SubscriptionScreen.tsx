import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Feature } from '@tickover/contracts/billing';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../../components/ui';
import { useIsEntitled } from '../hooks/useEntitlement';

export function SubscriptionScreen({ route }: StaticScreenProps<{ feature: Feature } | undefined>) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const isUnlocked = useIsEntitled(route.params?.feature ?? 'diagnostics');

  useEffect(() => {
    if (isUnlocked) navigation.goBack();
  }, [isUnlocked, navigation]);

  return (
    <Screen>
      <Header title={t('title')} />
    </Screen>
  );
}
