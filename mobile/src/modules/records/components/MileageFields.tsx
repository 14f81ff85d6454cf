import { formatDate, formatMiles, parseUkDate } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { DividedList, FormSwitchRow, FormTextField } from '../../../components/ui';
import { useRecordOverview } from '../hooks/useRecordOverview';
import type { CommonFormValues } from '../services/recordForm';

type MileageFieldProps = { vehicle: Vehicle } & Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
>;

export function MileageField({ vehicle, ...inputProps }: MileageFieldProps) {
  const { t } = useTranslation('records');
  const { control } = useFormContext<CommonFormValues>();
  const reading = useRecordOverview(vehicle.id).data?.newestReading;

  return (
    <FormTextField
      control={control}
      name="mileage"
      label={t('fields.mileage')}
      hint={
        reading
          ? t('form.lastReading', { miles: formatMiles(reading.mileage), date: formatDate(reading.date) })
          : undefined
      }
      icon="speedometer-outline"
      suffix={t('form.milesSuffix')}
      keyboardType="number-pad"
      {...inputProps}
    />
  );
}

/** Drawn once there is a mileage, unless the owner has set the vehicle's own on a later date. */
export function VehicleMileageSwitch({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('records');
  const { control } = useFormContext<CommonFormValues>();
  const [dateText, mileageText] = useWatch({ control, name: ['date', 'mileage'] });
  const date = parseUkDate(dateText);
  const isSuperseded = date !== null && vehicle.mileageDate !== null && date < vehicle.mileageDate;
  if (mileageText === '' || isSuperseded) return null;

  return (
    <DividedList>
      <FormSwitchRow control={control} name="updatesVehicleMileage" title={t('form.updatesVehicleMileage')} />
    </DividedList>
  );
}
