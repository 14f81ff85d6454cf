import type { Vehicle } from './schemas';

export type UlezStatus = 'compliant' | 'likelyCompliant' | 'likelyNotCompliant' | 'notCompliant' | 'unknown';

type UlezVehicle = Pick<Vehicle, 'fuelType' | 'euroStandard' | 'firstRegistered' | 'year'>;

const PETROL_RULE = { minimumEuroStandard: 4, likelyCompliantFrom: '2006-01-01' };
const DIESEL_RULE = { minimumEuroStandard: 6, likelyCompliantFrom: '2015-09-01' };

function applyUlezRule(vehicle: UlezVehicle, rule: typeof PETROL_RULE): UlezStatus {
  if (vehicle.euroStandard !== null) {
    return vehicle.euroStandard >= rule.minimumEuroStandard ? 'compliant' : 'notCompliant';
  }
  const registrationDate = vehicle.firstRegistered ?? `${vehicle.year}-01-01`;
  return registrationDate >= rule.likelyCompliantFrom ? 'likelyCompliant' : 'likelyNotCompliant';
}

/** An indicative result for London's Ultra Low Emission Zone. "Likely" is inferred from the vehicle's age. */
export function getUlezStatus(vehicle: UlezVehicle): UlezStatus {
  const petrolStatus = applyUlezRule(vehicle, PETROL_RULE);
  const dieselStatus = applyUlezRule(vehicle, DIESEL_RULE);

  switch (vehicle.fuelType) {
    case 'electric':
      return 'compliant';
    case 'petrol':
      return petrolStatus;
    case 'diesel':
      return dieselStatus;
    case 'hybrid':
      // Most hybrids burn petrol, but `fuelType` does not say, so the result is certain only if both rules pass.
      return petrolStatus === 'compliant' && dieselStatus !== 'compliant' ? 'likelyCompliant' : petrolStatus;
    case 'other':
      return 'unknown';
  }
}
