import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { OfflineNotice, QueryState, Row, RowGroup, ScrollContent } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { isNetworkError } from '../../../services/http/ApiError';
import { useSyncVehicle } from '../hooks/useVehicleMutations';
import { useVehicleDetail } from '../hooks/useVehicles';
import { GuidanceRows } from './GuidanceRows';
import { MileageCard } from './MileageCard';
import { MotSummaryCard, OfflineMotSummaryCard } from './MotSummaryCard';
import { RemoveVehicleRow } from './RemoveVehicleRow';
import { SyncNotice } from './SyncNotice';
import { VehicleAlerts } from './VehicleAlerts';
import { VehicleFactCards } from './VehicleFactCards';
import { VehicleTiles } from './VehicleTiles';

export function OverviewTab({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const detailQuery = useVehicleDetail(vehicle.id);
  const syncVehicle = useSyncVehicle(vehicle.id);

  function renderMotCards() {
    const { data: detail, isPaused, error } = detailQuery;
    if (!detail && (isPaused || isNetworkError(error))) return <OfflineMotSummaryCard />;
    if (!detail) return <QueryState query={detailQuery} />;
    return (
      <>
        <MileageCard motTests={detail.motTests} />
        <MotSummaryCard vehicle={detail} />
      </>
    );
  }

  return (
    <ScrollContent onRefresh={() => syncVehicle.mutateAsync().catch(showError)}>
      <OfflineNotice error={detailQuery.error} />
      <SyncNotice vehicle={vehicle} />
      <VehicleTiles vehicle={vehicle} />
      <VehicleAlerts vehicle={vehicle} />
      {renderMotCards()}
      <GuidanceRows vehicle={vehicle} />
      <VehicleFactCards vehicle={vehicle} />
      <RowGroup>
        <Row
          icon="swap-horizontal-outline"
          title={t('changeRegistration.action')}
          subtitle={t('changeRegistration.hint')}
          onPress={() => navigation.navigate('ChangeRegistration', { vehicleId: vehicle.id })}
        />
        <RemoveVehicleRow vehicle={vehicle} />
      </RowGroup>
    </ScrollContent>
  );
}
