import type { ScheduleTask } from '@tickover/contracts/schedule';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useRemoveScheduleItem } from '../hooks/useSchedule';

interface RemoveScheduleItemButtonProps {
  vehicleId: string;
  task: ScheduleTask;
  onRemoved: () => void;
}

export function RemoveScheduleItemButton({ vehicleId, task, onRemoved }: RemoveScheduleItemButtonProps) {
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
    <Button
      variant="destructiveText"
      label={t('action')}
      isLoading={removeItem.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}
