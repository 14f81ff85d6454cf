import {
  calculateEconomy,
  getFuelCategory,
  listFuelCategories,
  type FuelEconomy,
  type FuelEntryInput,
} from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import type { RecordRequest } from '../records/service';
import { getOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { listFills } from './queries';

export function toRecordRequest(input: FuelEntryInput): RecordRequest {
  return { ...input, category: getFuelCategory(input) };
}

export async function loadFuelEconomy(database: Queryable, vehicle: VehicleRow): Promise<FuelEconomy> {
  const isPlugInHybrid = listFuelCategories(vehicle).length > 1;

  async function loadSummary(category: FuelCategory) {
    return calculateEconomy(await listFills(database, vehicle.id, category), { category, isPlugInHybrid });
  }

  const fuel = await loadSummary('fuel');
  const charging = await loadSummary('charging');
  return { averageMpg: fuel.average, averageMilesPerKwh: charging.average, fuel, charging };
}

export async function getFuelEconomy(
  { database }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<FuelEconomy> {
  return loadFuelEconomy(database, await getOwnedVehicle(database, userId, vehicleId));
}
