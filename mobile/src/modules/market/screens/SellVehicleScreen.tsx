import { useNavigation } from '@react-navigation/native';
import type { SaleListing } from '@tickover/contracts/market';
import { formatRegistration, getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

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
  VehicleDrawing,
} from '../../../components/ui';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { SaleVehicleCard } from '../components/SaleVehicleCard';
import { useSaleListings } from '../hooks/useSaleListings';
import { getSaleBadge } from '../services/saleStatus';

function VehicleOption({ vehicle, listings }: { vehicle: Vehicle; listings: SaleListing[] | undefined }) {
  const navigation = useNavigation();
  const listing = listings?.find(({ vehicleId }) => vehicleId === vehicle.id);
  const badge = listings && getSaleBadge(listing);

  function openVehicle() {
    if (listing) navigation.navigate('VehicleDetail', { vehicleId: vehicle.id, tab: 'sell' });
    else navigation.navigate('ListingForm', { vehicleId: vehicle.id });
  }

  return (
    <Touchable
      role="button"
      aria-label={[getVehicleName(vehicle), formatRegistration(vehicle.registration), badge?.label].join(
        ', ',
      )}
      onPress={openVehicle}
    >
      <SaleVehicleCard vehicle={vehicle} trailing={badge && <Pill {...badge} />} />
    </Touchable>
  );
}

export function SellVehicleScreen() {
  const { t } = useTranslation('market', { keyPrefix: 'chooseVehicle' });
  const navigation = useNavigation();
  const vehiclesQuery = useVehicles();
  const { data: listings } = useSaleListings();
  const vehicles = vehiclesQuery.data;
  const openAddVehicle = () => navigation.navigate('AddVehicle');

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        {!vehicles && <QueryState query={vehiclesQuery} />}
        {vehicles?.length === 0 && (
          <MessageState
            picture={<VehicleDrawing vehicle={{ bodyStyle: 'saloon', colour: 'green' }} width={280} />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('emptyAction'), onPress: openAddVehicle }}
          />
        )}
        {vehicles && vehicles.length > 0 && (
          <>
            <Text role="heading" variant="title">
              {t('heading')}
            </Text>
            {vehicles.map((vehicle) => (
              <VehicleOption key={vehicle.id} vehicle={vehicle} listings={listings} />
            ))}
            <Button label={t('add')} icon="add" variant="text" onPress={openAddVehicle} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
