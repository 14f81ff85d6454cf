import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, MessageState, QueryState, Screen, ScrollContent } from '../../../components/ui';
import { useProvider } from '../../providers/hooks/useProviders';
import type { ProviderParams } from '../../providers/screens/ProviderDetailScreen';
import { useSelectedVehicle, useVehicles } from '../../vehicles/hooks/useVehicles';
import { BookingForm } from '../components/BookingForm';
import { useSlots } from '../hooks/useBookings';

export function BookingFormScreen({ route }: StaticScreenProps<ProviderParams>) {
  const { providerId, serviceType } = route.params;
  const { t } = useTranslation('bookings', { keyPrefix: 'form' });
  const navigation = useNavigation();
  const { provider, query: providerQuery } = useProvider(providerId);
  const slotsQuery = useSlots(providerId);
  const vehiclesQuery = useVehicles();
  const selectedVehicle = useSelectedVehicle();
  const [vehicleId, setVehicleId] = useState(route.params.vehicleId);

  const vehicle = vehiclesQuery.data?.find(({ id }) => id === vehicleId) ?? selectedVehicle;
  const unloadedQuery = [vehiclesQuery, slotsQuery, providerQuery].find(({ data }) => !data);

  return (
    <Screen>
      <Header title={t('title')} />
      {provider && vehicle && slotsQuery.data ? (
        <BookingForm
          garage={provider}
          slots={slotsQuery.data}
          vehicle={vehicle}
          onChangeVehicle={setVehicleId}
          preferredServiceType={serviceType}
        />
      ) : (
        <ScrollContent>
          {unloadedQuery && <QueryState query={unloadedQuery} layout="cards" />}
          {!unloadedQuery && (
            <MessageState
              icon="car-outline"
              title={t('noCarTitle')}
              message={t('noCarMessage')}
              action={{ label: t('addCar'), onPress: () => navigation.navigate('AddVehicle') }}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
