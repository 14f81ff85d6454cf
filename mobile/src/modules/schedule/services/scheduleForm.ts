import { formatNumericDate, mileageSchema, type IsoDate } from '@tickover/contracts/common';
import {
  intervalMilesSchema,
  intervalMonthsSchema,
  type ScheduleItemInput,
} from '@tickover/contracts/schedule';
import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';
import { allowBlank, numberField } from '../../../utils/formFields';
import { createPastDateField } from '../../records/services/recordForm';

export function createScheduleFormSchema(today: IsoDate) {
  return z
    .object({
      intervalMonths: allowBlank(numberField.pipe(intervalMonthsSchema)),
      intervalMiles: allowBlank(numberField.pipe(intervalMilesSchema)),
      baselineDate: allowBlank(createPastDateField(today)),
      baselineMileage: allowBlank(numberField.pipe(mileageSchema)),
    })
    .refine((values) => values.intervalMonths !== null || values.intervalMiles !== null, {
      path: ['intervalMonths'],
      error: i18n.t('form.intervalRequired', { ns: 'schedule' }),
    })
    .refine((values) => values.baselineMileage === null || values.baselineDate !== null, {
      path: ['baselineDate'],
      error: i18n.t('validation.required'),
    });
}

export function toScheduleFormValues(item: Partial<ScheduleItemInput> = {}) {
  return {
    intervalMonths: String(item.intervalMonths ?? ''),
    intervalMiles: String(item.intervalMiles ?? ''),
    baselineDate: item.baselineDate ? formatNumericDate(item.baselineDate) : '',
    baselineMileage: String(item.baselineMileage ?? ''),
  };
}
