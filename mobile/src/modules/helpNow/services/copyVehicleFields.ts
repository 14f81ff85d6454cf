import { incidentVehicleSchema } from '@tickover/contracts/helpNow';
import type { Vehicle } from '@tickover/contracts/vehicles';

/** An incident holds a copy, so that a later renewal, sale or removal does not change its report. */
export function copyVehicleFields(vehicle: Vehicle | undefined) {
  return {
    vehicleId: vehicle?.id ?? null,
    vehicle: vehicle ? incidentVehicleSchema.parse(vehicle) : null,
    insurerName: vehicle?.insurerName ?? '',
    policyNo: vehicle?.insurancePolicyNo ?? '',
  };
}
