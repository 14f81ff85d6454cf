import type { Incident } from '@tickover/contracts/helpNow';

import { VehiclePicker } from '../../vehicles/components/VehiclePicker';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { copyVehicleFields } from '../services/copyVehicleFields';
import { editIncident } from '../services/incidentUploads';
import { VehicleLine } from './VehicleLine';

/** A VehicleLine whose plate corrects a flow that was started for the wrong vehicle. */
export function IncidentVehiclePicker({ incident }: { incident: Incident }) {
  const { data: vehicles = [] } = useVehicles();
  if (!incident.vehicle) return null;

  const findVehicle = (vehicleId: string | null) => vehicles.find(({ id }) => id === vehicleId);
  const garageVehicle = findVehicle(incident.vehicleId);
  if (!garageVehicle) return <VehicleLine vehicle={incident.vehicle} />;

  function changeVehicle(vehicleId: string) {
    if (vehicleId !== incident.vehicleId) editIncident(incident, copyVehicleFields(findVehicle(vehicleId)));
  }

  // The incident's copy takes precedence, because the registration can have changed since.
  const vehicle = { ...garageVehicle, ...incident.vehicle };
  return (
    <VehicleLine
      vehicle={vehicle}
      plate={<VehiclePicker vehicle={vehicle} color="onGradient" onChange={changeVehicle} />}
    />
  );
}
