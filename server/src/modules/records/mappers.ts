import type { VehicleRecord } from '@tickover/contracts/records';

import type { RecordRow, RecordValues } from './tables';

export type RecordFields = Omit<VehicleRecord, 'id' | 'vehicleId'>;

/** Applies each field's default and drops every other property of `values`. */
export function toRecordFields(values: RecordValues): RecordFields {
  return {
    category: values.category,
    date: values.date,
    mileage: values.mileage ?? null,
    costGbpPence: values.costGbpPence ?? null,
    garage: values.garage ?? '',
    workItems: values.workItems ?? [],
    fixedAdvisories: values.fixedAdvisories ?? [],
    notes: values.notes ?? '',
    litres: values.litres ?? null,
    kwh: values.kwh ?? null,
    isFullTank: values.isFullTank ?? false,
    hasMissedFill: values.hasMissedFill ?? false,
  };
}

export function toVehicleRecord(row: RecordRow): VehicleRecord {
  return { id: row.id, vehicleId: row.vehicleId, ...toRecordFields(row) };
}
