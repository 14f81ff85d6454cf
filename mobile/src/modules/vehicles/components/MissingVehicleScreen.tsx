import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header, MessageState, QueryState, Screen, ScrollContent } from '../../../components/ui';
import { useVehicles } from '../hooks/useVehicles';

/** Drawn in place of a vehicle's screen while `useVehicle` returns undefined. */
export function MissingVehicleScreen() {
  const { t } = useTranslation('vehicles', { keyPrefix: 'missing' });
  const navigation = useNavigation();
  const vehiclesQuery = useVehicles();

  return (
    <Screen>
      <Header title={t('headerTitle')} />
      <ScrollContent>
        {vehiclesQuery.data && !vehiclesQuery.isFetching ? (
          <MessageState
            icon="car-outline"
            title={t('title')}
            message={t('message')}
            action={{
              label: t('action'),
              onPress: () => navigation.navigate('MainTabs', { screen: 'Garage' }, { pop: true }),
            }}
          />
        ) : (
          <QueryState query={vehiclesQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}
