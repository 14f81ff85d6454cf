import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getVehicleName } from '@tickover/contracts/vehicles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, TabStrip } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { VEHICLE_TABS, type VehicleTabName } from '../../../navigation/vehicleTabs';
import { MissingVehicleScreen } from '../components/MissingVehicleScreen';
import { VehicleHero } from '../components/VehicleHero';
import { useSyncVehicle } from '../hooks/useVehicleMutations';
import { useVehicle } from '../hooks/useVehicles';
import { selectVehicle } from '../selectedVehicleStore';

export function VehicleDetailScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; tab?: VehicleTabName; question?: string }>) {
  const { vehicleId, tab: tabName = 'overview', question } = route.params;
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const vehicle = useVehicle(vehicleId);
  const { mutate: syncVehicle } = useSyncVehicle(vehicleId);

  useEffect(() => selectVehicle(vehicleId), [vehicleId]);

  // A failed sync is not reported: the screen shows the stored data and its age.
  useEffect(() => {
    if (isOnline) syncVehicle();
  }, [isOnline, vehicleId, syncVehicle]);

  if (!vehicle) return <MissingVehicleScreen />;

  const selectedTab = VEHICLE_TABS.find(({ name }) => name === tabName);
  return (
    <Screen>
      {tabName === 'overview' ? (
        <VehicleHero vehicle={vehicle} />
      ) : (
        <Header title={getVehicleName(vehicle)} />
      )}
      <TabStrip
        tabs={VEHICLE_TABS.map(({ name }) => ({ value: name, label: t(`detail.tabs.${name}`) }))}
        value={tabName}
        onChange={(tab) => navigation.dispatch(CommonActions.setParams({ tab }))}
      />
      {selectedTab && <selectedTab.Content key={vehicle.id} vehicle={vehicle} question={question} />}
    </Screen>
  );
}
