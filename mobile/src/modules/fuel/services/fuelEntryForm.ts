import type { IsoDate } from '@tickover/contracts/common';
import { fuelQuantitySchema, type FuelEntryInput } from '@tickover/contracts/fuel';
import { FUEL_CATEGORIES, type FuelCategory, type VehicleRecord } from '@tickover/contracts/records';
import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { allowBlank, numberField } from '../../../utils/formFields';
import { createCommonFormSchema, toCommonFormValues } from '../../records/services/recordForm';
import { deriveAmount } from './fuelAmounts';

/** `unitPrice` only helps to fill in the other amounts, and is not saved. */
export function createFuelEntryFormSchema(today: IsoDate) {
  return createCommonFormSchema(today)
    .extend({
      category: z.enum(FUEL_CATEGORIES),
      quantity: allowBlank(numberField.pipe(fuelQuantitySchema)),
      unitPrice: allowBlank(numberField),
      isFullTank: z.boolean(),
      hasMissedFill: z.boolean(),
    })
    .refine(({ quantity, cost }) => quantity !== null || cost !== null, {
      path: ['quantity'],
      error: i18n.t('form.amountRequired', { ns: 'fuel' }),
    })
    .transform(({ category, quantity, unitPrice, cost, ...values }): FuelEntryInput => ({
      ...values,
      category,
      costGbpPence: cost,
      litres: category === 'fuel' ? quantity : null,
      kwh: category === 'charging' ? quantity : null,
    }));
}

export type FuelEntryFormValues = z.input<ReturnType<typeof createFuelEntryFormSchema>>;

export function toFuelEntryFormValues(
  category: FuelCategory,
  record: Partial<VehicleRecord>,
  today: IsoDate,
): FuelEntryFormValues {
  const { litres, kwh, isFullTank = true, hasMissedFill = false } = record;
  const commonValues = toCommonFormValues(record, today);
  const quantity = String(litres ?? kwh ?? '');
  const unitPrice = deriveAmount('unitPrice', { quantity, unitPrice: '', cost: commonValues.cost }, category);
  return { ...commonValues, category, quantity, unitPrice, isFullTank, hasMissedFill };
}
