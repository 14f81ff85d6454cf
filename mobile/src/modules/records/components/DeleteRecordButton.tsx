import { useNavigation } from '@react-navigation/native';
import type { StoredFile } from '@tickover/contracts/files';
import type { VehicleRecord } from '@tickover/contracts/records';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useUploadQueue } from '../../uploads/hooks/useUploadQueue';
import { buildRecordUploadTarget } from '../services/recordUploads';

export function DeleteRecordButton({ record, receipts }: { record: VehicleRecord; receipts: StoredFile[] }) {
  const { t } = useTranslation('records', { keyPrefix: 'remove' });
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { queueDelete } = useUploadQueue();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    navigation.goBack();
    queueDelete({ ...buildRecordUploadTarget(record), files: receipts });
    showSuccess(t('done'));
  }

  return <Button variant="destructiveText" label={t('action')} onPress={() => void confirmDeletion()} />;
}
