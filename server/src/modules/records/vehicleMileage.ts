import type { VehicleRecord } from '@tickover/contracts/records';

import type { Transaction } from '../../database/connection';
import { updateVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';

/** If the vehicle's mileage was copied from the record, returns it to the estimate. */
export async function clearCopiedMileage(
  transaction: Transaction,
  vehicle: VehicleRow,
  recordId: string,
): Promise<VehicleRow> {
  if (vehicle.mileageRecordId !== recordId) return vehicle;
  return updateVehicle(transaction, vehicle.id, {
    ownerMileage: null,
    mileageDate: null,
    mileageRecordId: null,
  });
}

/**
 * Copies the record's mileage to the vehicle when the owner asks, and again whenever that record is corrected.
 * An upload can arrive late, so a request never replaces a mileage of a later date.
 */
export async function copyRecordMileage(
  transaction: Transaction,
  vehicle: VehicleRow,
  { id, date, mileage }: VehicleRecord,
  isRequested: boolean,
): Promise<VehicleRow> {
  if (mileage === null) return clearCopiedMileage(transaction, vehicle, id);

  const isNewest = vehicle.mileageDate === null || vehicle.mileageDate <= date;
  const shouldCopy = vehicle.mileageRecordId === id || (isRequested && isNewest);
  if (!shouldCopy) return vehicle;
  return updateVehicle(transaction, vehicle.id, {
    ownerMileage: mileage,
    mileageDate: date,
    mileageRecordId: id,
  });
}
