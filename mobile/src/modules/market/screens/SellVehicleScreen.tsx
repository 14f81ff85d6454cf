import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { SaleListing } from '@tickover/contracts/market';
import { formatRegistration, getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Header,
  MessageState,
  Pill,
  QueryState,
  Screen,
  ScrollContent,
  Text,
  Touchable,
  useContentPadding,
  VehicleDrawing,
  VirtualList,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { SaleVehicleCard } from '../components/SaleVehicleCard';
import { useSaleListings } from '../hooks/useSaleListings';
import { getSaleBadge } from '../services/saleStatus';

interface VehicleOptionProps {
  vehicle: Vehicle;
  listings: SaleListing[] | undefined;
  defaultMode?: SaleListing['mode'];
}

function VehicleOption({ vehicle, listings, defaultMode }: VehicleOptionProps) {
  const navigation = useNavigation();
  const listing = listings?.find(({ vehicleId }) => vehicleId === vehicle.id);
  const badge = listings && getSaleBadge(listing);

  function openVehicle() {
    if (listing) navigation.navigate('VehicleDetail', { vehicleId: vehicle.id, tab: 'sell' });
    else navigation.navigate('ListingForm', { vehicleId: vehicle.id, defaultMode });
  }

  return (
    <Touchable
      role="button"
      aria-label={[getVehicleName(vehicle), formatRegistration(vehicle.registration), badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={openVehicle}
      style={styles.item}
    >
      <SaleVehicleCard vehicle={vehicle} trailing={badge && <Pill {...badge} />} />
    </Touchable>
  );
}

export function SellVehicleScreen({
  route,
}: StaticScreenProps<{ defaultMode: SaleListing['mode'] } | undefined>) {
  const { t } = useTranslation('market', { keyPrefix: 'chooseVehicle' });
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const vehiclesQuery = useVehicles();
  const { data: listings } = useSaleListings();
  const vehicles = vehiclesQuery.data;
  const openAddVehicle = () => navigation.navigate('AddVehicle', { shouldReturn: true });

  return (
    <Screen>
      <Header title={t('title')} />
      {vehicles?.length ? (
        <VirtualList
          data={vehicles}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <VehicleOption vehicle={item} listings={listings} defaultMode={route.params?.defaultMode} />
          )}
          ListHeaderComponent={
            <Text role="heading" variant="title">
              {t('heading')}
            </Text>
          }
          ListHeaderComponentStyle={styles.item}
          ListFooterComponent={<Button label={t('add')} icon="add" variant="text" onPress={openAddVehicle} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent>
          {vehicles ? (
            <MessageState
              picture={<VehicleDrawing vehicle={{ bodyStyle: 'saloon', colour: 'green' }} width={280} />}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('emptyAction'), onPress: openAddVehicle }}
            />
          ) : (
            <QueryState query={vehiclesQuery} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
});
