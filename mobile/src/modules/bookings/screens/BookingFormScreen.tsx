import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, MessageState, QueryState, Screen, ScrollContent } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useProvider } from '../../providers/hooks/useProviders';
import type { ProviderParams } from '../../providers/screens/ProviderDetailScreen';
import { useSelectedVehicle, useVehicles } from '../../vehicles/hooks/useVehicles';
import { BookingForm } from '../components/BookingForm';
import { useSlots } from '../hooks/useBookings';

function NoVehicleState() {
  const { t } = useTranslation('bookings', { keyPrefix: 'form' });
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <MessageState
        icon="car-outline"
        title={t('noCarTitle')}
        message={t('noCarMessage')}
        action={{
          label: t('addCar'),
          onPress: () => navigation.navigate('AddVehicle', { shouldReturn: true }),
        }}
      />
    </ScrollContent>
  );
}

function NoSlotsState({ phone }: { phone: string | null }) {
  const { t } = useTranslation('bookings');
  const { callNumber } = useLinks();
  return (
    <ScrollContent>
      <MessageState
        icon="calendar-outline"
        title={t('form.noSlotsTitle')}
        message={t('form.noSlotsMessage')}
        action={phone === null ? undefined : { label: t('actions.call'), onPress: () => callNumber(phone) }}
      />
    </ScrollContent>
  );
}

function BookingFormContent({ providerId, serviceType, vehicleId: initialVehicleId }: ProviderParams) {
  const { provider, query: providerQuery } = useProvider(providerId);
  const slotsQuery = useSlots(providerId);
  const vehiclesQuery = useVehicles();
  const selectedVehicle = useSelectedVehicle();
  const [vehicleId, setVehicleId] = useState(initialVehicleId);

  if (!provider || !slotsQuery.data || !vehiclesQuery.data) {
    const unloadedQuery = [vehiclesQuery, slotsQuery].find(({ data }) => !data) ?? providerQuery;
    return (
      <ScrollContent>
        <QueryState query={unloadedQuery} layout="cards" />
      </ScrollContent>
    );
  }

  const vehicle = vehiclesQuery.data.find(({ id }) => id === vehicleId) ?? selectedVehicle;
  if (!vehicle) return <NoVehicleState />;
  if (slotsQuery.data.length === 0) return <NoSlotsState phone={provider.phone} />;
  return (
    <BookingForm
      garage={provider}
      slots={slotsQuery.data}
      vehicle={vehicle}
      onChangeVehicle={setVehicleId}
      preferredServiceType={serviceType}
    />
  );
}

export function BookingFormScreen({ route }: StaticScreenProps<ProviderParams>) {
  const { t } = useTranslation('bookings');
  return (
    <Screen>
      <Header title={t('form.title')} />
      <BookingFormContent {...route.params} />
    </Screen>
  );
}
