import type { MotTest, Vehicle, VehicleDetail } from '@tickover/contracts/vehicles';

import type { ListedVehicleRow } from './queries';
import type { MotTestRow, VehicleRow } from './tables';

export function toVehicle(row: ListedVehicleRow): Vehicle {
  return {
    id: row.id,
    userId: row.userId,
    registration: row.registration,
    make: row.make,
    model: row.model,
    colour: row.colour,
    year: row.year,
    fuelType: row.fuelType,
    isPlugIn: row.isPlugIn,
    bodyStyle: row.bodyStyle,
    engineCapacityCc: row.engineCapacityCc,
    euroStandard: row.euroStandard,
    firstRegistered: row.firstRegistered,
    motDue: row.motDue,
    motDueSource: row.motDueSource,
    lastMotResult: row.lastMotResult,
    taxStatus: row.taxStatus,
    taxDue: row.taxDue,
    mileage: row.mileage,
    mileageIsEstimate: row.mileageDate === null,
    mileageDate: row.mileageDate,
    insuranceRenewal: row.insuranceRenewal,
    insurancePolicyNo: row.insurancePolicyNo,
    insurerName: row.insurerName,
    insurerPhone: row.insurerPhone,
    notes: row.notes,
    serviceDeadlines: row.serviceDeadlines,
    hasRegisterMismatch: row.hasRegisterMismatch,
    lastSyncedAt: row.lastSyncedAt.toISOString(),
    status: row.status,
  };
}

export function toMotTest(row: MotTestRow): MotTest {
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    date: row.date,
    result: row.result,
    expiryDate: row.expiryDate,
    odometer: row.odometer,
    odometerKilometres: row.odometerKilometres,
    advisories: row.defects.filter((defect) => defect.severity === 'advisory').map((defect) => defect.text),
    defects: row.defects,
  };
}

export function toVehicleDetail(row: VehicleRow, motTestRows: MotTestRow[]): VehicleDetail {
  return { ...toVehicle(row), motTests: motTestRows.map(toMotTest) };
}
