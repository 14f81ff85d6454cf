import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { SCHEDULE_TASK_LABELS, type ScheduleTask } from '@tickover/contracts/schedule';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  CardHeader,
  FieldRow,
  FormTextField,
  Header,
  OfflineNotice,
  Screen,
  ScrollContent,
  Text,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useToday } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { RemoveScheduleItemButton } from '../components/RemoveScheduleItemButton';
import { useSaveScheduleItem, useSchedule } from '../hooks/useSchedule';
import { listPresets } from '../services/presets';
import { createScheduleFormSchema, toScheduleFormValues } from '../services/scheduleForm';

function ScheduleItemForm({ vehicle, task }: { vehicle: Vehicle; task: ScheduleTask }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const today = useToday();
  const { showSuccess, showError } = useFeedback();
  const { data: items } = useSchedule(vehicle.id);
  const [initialItem] = useState(items?.find((item) => item.task === task));
  const { control, formState, handleSubmit } = useZodForm(
    createScheduleFormSchema(today),
    toScheduleFormValues(initialItem ?? listPresets(vehicle).find((preset) => preset.task === task)),
  );
  const { releaseGuard } = useDiscardGuard(formState.isDirty);
  const saveItem = useSaveScheduleItem(vehicle.id, task);

  function closeForm(message: string) {
    showSuccess(message);
    releaseGuard();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) =>
    saveItem.mutate(values, { onSuccess: () => closeForm(t('form.saved')), onError: showError }),
  );

  return (
    <Screen>
      <Header title={SCHEDULE_TASK_LABELS[task]} />
      <ScrollContent>
        <OfflineNotice message={t('form.offline')} />
        <Card>
          <CardHeader icon="repeat" title={t('form.intervalSection')} />
          <FieldRow>
            <FormTextField
              control={control}
              name="intervalMonths"
              label={t('form.months')}
              keyboardType="number-pad"
              selectTextOnFocus
            />
            <FormTextField
              control={control}
              name="intervalMiles"
              label={t('form.miles')}
              keyboardType="number-pad"
              selectTextOnFocus
            />
          </FieldRow>
          <Text variant="caption" color="textMuted">
            {t('form.intervalHint')}
          </Text>
        </Card>
        <Card>
          <CardHeader icon="checkmark-done" title={t('form.baselineSection')} />
          <FieldRow>
            <FormTextField
              control={control}
              name="baselineDate"
              label={t('form.date')}
              isDate
              icon={undefined}
            />
            <FormTextField
              control={control}
              name="baselineMileage"
              label={t('form.mileage')}
              keyboardType="number-pad"
            />
          </FieldRow>
          <Text variant="caption" color="textMuted">
            {t('form.baselineHint')}
          </Text>
        </Card>
        {initialItem && (
          <RemoveScheduleItemButton
            vehicleId={vehicle.id}
            task={task}
            onRemoved={() => closeForm(t('remove.done'))}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('form.save')} isLoading={saveItem.isPending} onPress={() => void submitForm()} />
      </ActionBar>
    </Screen>
  );
}

export function ScheduleItemFormScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; task: ScheduleTask }>) {
  const vehicle = useVehicle(route.params.vehicleId);
  return vehicle ? <ScheduleItemForm vehicle={vehicle} task={route.params.task} /> : <MissingVehicleScreen />;
}
