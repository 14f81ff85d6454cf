import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ServiceType } from '@tickover/contracts/providers';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header, NumberPlate, Screen } from '../../../components/ui';
import { gradients, spacing } from '../../../constants/theme';
import { ExistingBookingRow } from '../../bookings/components/ExistingBookingRow';
import { SearchLocationButton } from '../../postcodes/components/SearchLocationButton';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { ProviderSearch } from '../components/ProviderSearch';
import { getDefaultFilters, type ProviderFilters } from '../services/providerFilters';

export function FindGarageScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; serviceType: ServiceType }>) {
  const { vehicleId, serviceType } = route.params;
  const { t } = useTranslation('providers');
  const navigation = useNavigation();
  const vehicle = useVehicle(vehicleId);
  const [filters, setFilters] = useState<ProviderFilters>({ ...getDefaultFilters('garage'), serviceType });

  return (
    <Screen>
      <Header title={t('findGarageTitle')} />
      <LinearGradient {...gradients.brand} style={styles.subheader}>
        {vehicle && <NumberPlate registration={vehicle.registration} />}
        <SearchLocationButton />
      </LinearGradient>
      <ExistingBookingRow vehicleId={vehicleId} serviceType={filters.serviceType} />
      <ProviderSearch
        filters={filters}
        onChangeFilters={setFilters}
        onOpenProvider={(providerId) =>
          navigation.navigate('ProviderDetail', { providerId, vehicleId, serviceType: filters.serviceType })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subheader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
