import type { FuelCategory } from '../records';
import type { Vehicle } from '../vehicles';

/** The first is the vehicle's main one. */
export function listFuelCategories(
  vehicle: Pick<Vehicle, 'fuelType' | 'isPlugIn'>,
): [FuelCategory, ...FuelCategory[]] {
  if (vehicle.fuelType === 'electric') return ['charging'];
  return vehicle.isPlugIn ? ['fuel', 'charging'] : ['fuel'];
}

export function getFuelCategory(fuelEntry: { kwh: number | null }): FuelCategory {
  return fuelEntry.kwh === null ? 'fuel' : 'charging';
}
