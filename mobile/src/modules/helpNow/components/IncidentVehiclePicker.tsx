import type { Incident } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components/ui';
import { VehiclePicker } from '../../vehicles/components/VehiclePicker';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { copyVehicleFields } from '../services/copyVehicleFields';
import { editIncident } from '../services/incidentUploads';

/** Corrects a flow that was started for the wrong vehicle. Draws nothing unless the garage offers another. */
export function IncidentVehiclePicker({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow');
  const { data: vehicles = [] } = useVehicles();
  const findVehicle = (vehicleId: string | null) => vehicles.find(({ id }) => id === vehicleId);
  const vehicle = findVehicle(incident.vehicleId);
  if (!vehicle || vehicles.length < 2) return null;

  function changeVehicle(vehicleId: string) {
    if (vehicleId !== incident.vehicleId) editIncident(incident, copyVehicleFields(findVehicle(vehicleId)));
  }

  return (
    <RowGroup>
      <Row
        title={t('wrongVehicle')}
        trailing={<VehiclePicker vehicle={vehicle} onChange={changeVehicle} />}
      />
    </RowGroup>
  );
}
