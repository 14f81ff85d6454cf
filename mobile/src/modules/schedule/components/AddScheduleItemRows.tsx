import { useNavigation } from '@react-navigation/native';
import {
  SCHEDULE_TASK_LABELS,
  SCHEDULE_TASKS,
  type ScheduleItem,
  type ScheduleTask,
} from '@tickover/contracts/schedule';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, Row, RowGroup, SectionLabel } from '../../../components/ui';
import { describeInterval, getTaskIcon } from '../services/describeSchedule';
import { listPresets } from '../services/presets';

export function AddScheduleItemRows({ vehicle, items }: { vehicle: Vehicle; items: ScheduleItem[] }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const availableTasks = SCHEDULE_TASKS.filter((task) => !items.some((item) => item.task === task));
  const presets = listPresets(vehicle).filter(({ task }) => availableTasks.includes(task));
  const openForm = (task: ScheduleTask) =>
    navigation.navigate('ScheduleItemForm', { vehicleId: vehicle.id, task });

  return (
    <>
      <SectionLabel>{t('addSection')}</SectionLabel>
      <RowGroup>
        {presets.map((preset) => (
          <Row
            key={preset.task}
            icon={getTaskIcon(preset.task)}
            title={SCHEDULE_TASK_LABELS[preset.task]}
            subtitle={describeInterval(preset)}
            onPress={() => openForm(preset.task)}
          />
        ))}
        <Row
          icon="add"
          title={t('otherTask')}
          subtitle={t('otherTaskHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('chooseTask')}
        options={availableTasks.map((value) => ({ value, label: SCHEDULE_TASK_LABELS[value] }))}
        value={null}
        onChange={openForm}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
