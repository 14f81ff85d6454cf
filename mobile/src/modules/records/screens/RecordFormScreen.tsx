import type { StaticScreenProps } from '@react-navigation/native';
import { CATEGORY_LABELS, EXPENSE_CATEGORIES, type VehicleRecord } from '@tickover/contracts/records';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FieldRow, FormChoiceField, FormTextField } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { AdvisoriesCard } from '../components/AdvisoriesCard';
import { MileageField, VehicleMileageSwitch } from '../components/MileageFields';
import { RecordFormLayout } from '../components/RecordFormLayout';
import { RecordLoader } from '../components/RecordLoader';
import { WorkItemsCard } from '../components/WorkItemsCard';
import { createRecordFormSchema, toRecordFormValues, type RecordPrefill } from '../services/recordForm';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

interface RecordFormProps {
  vehicle: Vehicle;
  record?: VehicleRecord;
  prefill?: RecordPrefill;
}

function RecordForm({ vehicle, record, prefill = {} }: RecordFormProps) {
  const { t } = useTranslation('records');
  const today = useToday();
  const form = useZodForm(createRecordFormSchema(today), toRecordFormValues(record ?? prefill, today));
  const { control } = form;
  const category = useWatch({ control, name: 'category' });

  return (
    <FormProvider {...form}>
      <RecordFormLayout
        title={record ? t('form.editTitle') : t('add')}
        vehicleId={vehicle.id}
        recordId={record?.id}
        category={category}
      >
        <Card>
          <FormChoiceField
            control={control}
            name="category"
            label={t('fields.category')}
            options={CATEGORY_OPTIONS}
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="cost"
              label={t('fields.cost')}
              prefix="£"
              keyboardType="decimal-pad"
            />
            <FormTextField
              control={control}
              name="date"
              label={t('fields.date')}
              isDate
              icon={undefined}
              selectTextOnFocus
            />
          </FieldRow>
          <MileageField vehicle={vehicle} />
          <VehicleMileageSwitch vehicle={vehicle} />
        </Card>
        <WorkItemsCard vehicle={vehicle} category={category} />
        <AdvisoriesCard vehicleId={vehicle.id} record={record} category={category} />
      </RecordFormLayout>
    </FormProvider>
  );
}

/** Edits the record `recordId`, or else adds one that starts from `prefill`. */
export function RecordFormScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; recordId?: string; prefill?: RecordPrefill }>) {
  const { vehicleId, recordId, prefill } = route.params;
  const vehicle = useVehicle(vehicleId);

  if (!vehicle) return <MissingVehicleScreen />;
  if (recordId === undefined) return <RecordForm vehicle={vehicle} prefill={prefill} />;
  return (
    <RecordLoader
      vehicleId={vehicleId}
      recordId={recordId}
      renderScreen={(record) => <RecordForm vehicle={vehicle} record={record} />}
    />
  );
}
