import type { ScheduleTask } from '@tickover/contracts/schedule';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useRemoveScheduleItem } from '../hooks/useSchedule';

interface RemoveScheduleItemRowProps {
  vehicleId: string;
  task: ScheduleTask;
  onRemoved: () => void;
}

export function RemoveScheduleItemRow({ vehicleId, task, onRemoved }: RemoveScheduleItemRowProps) {
  const { t } = useTranslation('schedule', { keyPrefix: 'remove' });
  const { showError } = useFeedback();
  const removeItem = useRemoveScheduleItem(vehicleId, task);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeItem.mutate(undefined, { onSuccess: onRemoved, onError: showError });
  }

  return (
    <RowGroup>
      <Row icon="trash-outline" tone="error" title={t('action')} onPress={() => void confirmRemoval()} />
    </RowGroup>
  );
}
