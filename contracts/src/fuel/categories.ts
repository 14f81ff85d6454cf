import type { FuelCategory } from '../records';
import type { Vehicle } from '../vehicles';

/** The first is the vehicle's main one. */
export function listFuelCategories(
  vehicle: Pick<Vehicle, 'fuelType' | 'isPlugIn'>,
): [FuelCategory, ...FuelCategory[]] {
  if (vehicle.fuelType === 'electric') return ['charging'];
  return vehicle.isPlugIn ? ['fuel', 'charging'] : ['fuel'];
}

export function getFuelCategory(fuelEntry: { category?: FuelCategory; kwh: number | null }): FuelCategory {
  if (fuelEntry.category) return fuelEntry.category;
  return fuelEntry.kwh === null ? 'fuel' : 'charging';
}
