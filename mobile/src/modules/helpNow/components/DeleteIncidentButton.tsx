import { useNavigation } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useUploadQueue } from '../../uploads/hooks/useUploadQueue';
import { buildIncidentUploadTarget, getUploadLabel, queueDrafts } from '../services/incidentUploads';

export function DeleteIncidentButton({ incident }: { incident: Incident }) {
  const { t } = useTranslation(['helpNow', 'common']);
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { queueDelete } = useUploadQueue();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('report.delete.title'),
      message: t('report.delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    navigation.goBack();
    // Queued first, so that `queueDelete` drops the incident's draft with its other uploads.
    queueDrafts();
    queueDelete({
      ...buildIncidentUploadTarget(incident.id, getUploadLabel(incident)),
      files: incident.photos,
    });
    showSuccess(t('report.delete.done'));
  }

  return (
    <Button
      label={t('report.delete.action')}
      variant="destructiveText"
      onPress={() => void confirmDeletion()}
    />
  );
}
