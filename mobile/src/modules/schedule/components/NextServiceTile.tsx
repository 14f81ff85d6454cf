import { useNavigation } from '@react-navigation/native';
import { formatDate, formatMiles } from '@tickover/contracts/common';
import { SCHEDULE_TASK_LABELS } from '@tickover/contracts/schedule';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { useSchedule } from '../hooks/useSchedule';
import { describeDueStatus, getTaskIcon } from '../services/describeSchedule';

export function NextServiceTile({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('schedule', { keyPrefix: 'next' });
  const navigation = useNavigation();
  const today = useToday();
  // Caches the schedule, so that its screen opens at once and without a connection.
  useSchedule(vehicle.id);
  const [deadline] = vehicle.serviceDeadlines;
  const openSchedule = () => navigation.navigate('Schedule', { vehicleId: vehicle.id });

  if (!deadline) {
    return (
      <Tile
        icon={getTaskIcon('service')}
        label={t('label')}
        value={t('unset')}
        caption={t('unsetHint')}
        onPress={openSchedule}
      />
    );
  }

  const { task, dueDate, dueMileage, isDueByMileage } = deadline;
  const { label: status, tone } = describeDueStatus(deadline, today);
  return (
    <Tile
      icon={getTaskIcon(task)}
      tone={tone}
      label={SCHEDULE_TASK_LABELS[task]}
      value={status}
      caption={isDueByMileage && dueMileage !== null ? formatMiles(dueMileage) : formatDate(dueDate)}
      onPress={openSchedule}
    />
  );
}
