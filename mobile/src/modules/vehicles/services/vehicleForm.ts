import { formatNumericDate } from '@tickover/contracts/common';
import { editableVehicleSchema, type Vehicle, type VehiclePatch } from '@tickover/contracts/vehicles';
import { z } from 'zod';

import { allowBlank, dateField, numberField } from '../../../utils/formFields';

const fields = editableVehicleSchema.shape;

/** The fields that another screen can open the form at. */
export type FocusableField = 'mileage' | 'insuranceRenewal' | 'notes';

/** A field that the register left empty may stay empty, but a value cannot be cleared. */
export function createVehicleFormSchema(vehicle: Vehicle) {
  const mileageField = numberField.pipe(fields.mileage);
  return z.object({
    make: fields.make,
    model: vehicle.model === '' ? fields.model.or(z.literal('')) : fields.model,
    colour: vehicle.colour === '' ? fields.colour.or(z.literal('')) : fields.colour,
    bodyStyle: fields.bodyStyle.nullable(),
    mileage: vehicle.mileage === null ? allowBlank(mileageField) : mileageField,
    insuranceRenewal: allowBlank(dateField),
    insurerName: allowBlank(fields.insurerName),
    insurancePolicyNo: allowBlank(fields.insurancePolicyNo),
    insurerPhone: allowBlank(fields.insurerPhone),
    notes: fields.notes,
  });
}

type VehicleFormSchema = ReturnType<typeof createVehicleFormSchema>;

export function toVehicleFormValues(vehicle: Vehicle): z.input<VehicleFormSchema> {
  return {
    make: vehicle.make,
    model: vehicle.model,
    colour: vehicle.colour,
    bodyStyle: vehicle.bodyStyle,
    mileage: vehicle.mileage === null ? '' : String(vehicle.mileage),
    insuranceRenewal: vehicle.insuranceRenewal === null ? '' : formatNumericDate(vehicle.insuranceRenewal),
    insurerName: vehicle.insurerName ?? '',
    insurancePolicyNo: vehicle.insurancePolicyNo ?? '',
    insurerPhone: vehicle.insurerPhone ?? '',
    notes: vehicle.notes,
  };
}

/** Returns only the fields of `values` that differ from `vehicle`. */
export function buildVehiclePatch(vehicle: Vehicle, values: z.output<VehicleFormSchema>): VehiclePatch {
  const changedFieldNames = editableVehicleSchema
    .keyof()
    .options.filter((name) => values[name] !== vehicle[name]);
  return Object.fromEntries(changedFieldNames.map((name) => [name, values[name]]));
}
