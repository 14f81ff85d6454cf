import type { StaticScreenProps } from '@react-navigation/native';
import { listFuelCategories } from '@tickover/contracts/fuel';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Header,
  MessageState,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { useAddActions } from '../../records/hooks/useAddActions';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { EconomyReport } from '../components/EconomyReport';
import { FuelCategoryControl } from '../components/FuelCategoryControl';
import { useFuelEconomy } from '../hooks/useFuelEconomy';

function VehicleEconomy({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('fuel');
  const [category, setCategory] = useState(listFuelCategories(vehicle)[0]);
  const { addFuelEntry } = useAddActions(vehicle, category);
  const economyQuery = useFuelEconomy(vehicle.id);
  const summary = economyQuery.data?.[category];

  function renderContent() {
    if (!summary) return <QueryState query={economyQuery} layout="cards" />;
    if (summary.recentIntervals.length > 0) {
      return <EconomyReport vehicleId={vehicle.id} category={category} summary={summary} />;
    }
    return (
      <MessageState
        icon="speedometer-outline"
        title={summary.entryCount === 0 ? t(`${category}.emptyTitle`) : t(`${category}.oneEntryTitle`)}
        message={t(`${category}.emptyMessage`)}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('economy.title')} />
      <ScrollContent onRefresh={economyQuery.refetch}>
        <FuelCategoryControl vehicle={vehicle} value={category} onChange={setCategory} />
        {summary && <OfflineNotice error={economyQuery.error} />}
        <UploadsNotice entityId={vehicle.id} />
        {renderContent()}
      </ScrollContent>
      <ActionBar>
        <Button {...addFuelEntry} />
      </ActionBar>
    </Screen>
  );
}

export function FuelEconomyScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const vehicle = useVehicle(route.params.vehicleId);
  return vehicle ? <VehicleEconomy vehicle={vehicle} /> : <MissingVehicleScreen />;
}
