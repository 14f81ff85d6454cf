import type { StaticScreenProps } from '@react-navigation/native';
import { listFuelCategories } from '@tickover/contracts/fuel';
import type { FuelCategory, VehicleRecord } from '@tickover/contracts/records';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormSwitchRow, FormTextField, RowGroup } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import { MileageField, VehicleMileageSwitch } from '../../records/components/MileageFields';
import { RecordFormLayout } from '../../records/components/RecordFormLayout';
import { RecordLoader } from '../../records/components/RecordLoader';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { AmountFields } from '../components/AmountFields';
import { FuelCategoryControl } from '../components/FuelCategoryControl';
import { createFuelEntryFormSchema, toFuelEntryFormValues } from '../services/fuelEntryForm';

interface FuelEntryFormProps {
  vehicle: Vehicle;
  initialCategory: FuelCategory;
  record?: VehicleRecord;
}

function FuelEntryForm({ vehicle, initialCategory, record }: FuelEntryFormProps) {
  const { t } = useTranslation(['fuel', 'records']);
  const today = useToday();
  const form = useZodForm(
    createFuelEntryFormSchema(today),
    toFuelEntryFormValues(initialCategory, record ?? {}, today),
  );
  const { control, setFocus, setValue } = form;
  const category = useWatch({ control, name: 'category' });

  return (
    <FormProvider {...form}>
      <RecordFormLayout
        title={record ? t(`${category}.edit`) : t(`${category}.add`)}
        vehicleId={vehicle.id}
        recordId={record?.id}
        category={category}
      >
        <FuelCategoryControl
          vehicle={vehicle}
          value={category}
          onChange={(value) => setValue('category', value)}
        />
        <Card>
          <MileageField
            vehicle={vehicle}
            autoFocus={!record}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('quantity')}
          />
          <AmountFields category={category}>
            <FormTextField
              control={control}
              name="date"
              label={t('records:fields.date')}
              isDate
              icon={undefined}
              selectTextOnFocus
            />
          </AmountFields>
          <VehicleMileageSwitch vehicle={vehicle} />
        </Card>
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="isFullTank"
            title={t(`${category}.isFull`)}
            subtitle={t(`${category}.isFullHint`)}
          />
          <FormSwitchRow
            control={control}
            name="hasMissedFill"
            title={t(`${category}.hasMissed`)}
            subtitle={t('form.hasMissedHint')}
          />
        </RowGroup>
      </RecordFormLayout>
    </FormProvider>
  );
}

/** Edits the entry `recordId`, or else adds one in `category`, by default the vehicle's main one. */
export function FuelEntryFormScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; recordId?: string; category?: FuelCategory }>) {
  const { vehicleId, recordId, category } = route.params;
  const vehicle = useVehicle(vehicleId);

  if (!vehicle) return <MissingVehicleScreen />;
  if (recordId === undefined) {
    return <FuelEntryForm vehicle={vehicle} initialCategory={category ?? listFuelCategories(vehicle)[0]} />;
  }
  return (
    <RecordLoader
      vehicleId={vehicleId}
      recordId={recordId}
      renderScreen={(record) => (
        <FuelEntryForm
          vehicle={vehicle}
          record={record}
          initialCategory={record.category === 'charging' ? 'charging' : 'fuel'}
        />
      )}
    />
  );
}
