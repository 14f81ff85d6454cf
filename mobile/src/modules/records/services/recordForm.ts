import { formatNumericDate, mileageSchema, type IsoDate } from '@tickover/contracts/common';
import {
  costSchema,
  recordInputSchema,
  type RecordInput,
  type VehicleRecord,
} from '@tickover/contracts/records';
import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { allowBlank, dateField, numberField, poundsField } from '../../../utils/formFields';

const fields = recordInputSchema.shape;

/** What another screen already knows about a new record. */
export type RecordPrefill = Partial<
  Pick<RecordInput, 'category' | 'date' | 'garage' | 'costGbpPence' | 'workItems'>
>;

export function createPastDateField(today: IsoDate) {
  return dateField.refine((date) => date <= today, i18n.t('form.futureDate', { ns: 'records' }));
}

/** The fields that the record form and the fuel entry form share. */
export function createCommonFormSchema(today: IsoDate) {
  return z.object({
    date: createPastDateField(today),
    mileage: allowBlank(numberField.pipe(mileageSchema)),
    cost: allowBlank(poundsField.pipe(costSchema)),
    garage: fields.garage.unwrap(),
    notes: fields.notes.unwrap(),
    updatesVehicleMileage: z.boolean(),
  });
}

export type CommonFormValues = z.input<ReturnType<typeof createCommonFormSchema>>;

/** `updatesVehicleMileage` is set only on a record that is still in the upload queue. */
export function toCommonFormValues(
  record: Partial<VehicleRecord & Pick<RecordInput, 'updatesVehicleMileage'>>,
  today: IsoDate,
): CommonFormValues {
  const { date = today, mileage, costGbpPence = null, garage = '', notes = '' } = record;
  return {
    date: formatNumericDate(date),
    mileage: String(mileage ?? ''),
    cost: costGbpPence === null ? '' : (costGbpPence / 100).toFixed(2),
    garage,
    notes,
    updatesVehicleMileage: record.updatesVehicleMileage ?? false,
  };
}

export function createRecordFormSchema(today: IsoDate) {
  return createCommonFormSchema(today)
    .extend({
      category: fields.category,
      workItems: fields.workItems.unwrap(),
      fixedAdvisories: fields.fixedAdvisories.unwrap(),
    })
    .transform(({ cost, ...values }): RecordInput => ({ ...values, costGbpPence: cost }));
}

export type RecordFormValues = z.input<ReturnType<typeof createRecordFormSchema>>;

export function toRecordFormValues(record: Partial<VehicleRecord>, today: IsoDate): RecordFormValues {
  return {
    ...toCommonFormValues(record, today),
    category: fields.category.safeParse(record.category).data ?? 'service',
    workItems: record.workItems ?? [],
    fixedAdvisories: record.fixedAdvisories ?? [],
  };
}
