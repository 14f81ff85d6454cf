import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUnsentUploads } from '../hooks/usePendingChanges';

/** Summarizes the unsent uploads of one entity, or of all, and links to the Uploads screen. */
export function UploadsNotice({ entityId }: { entityId?: string }) {
  const { t } = useTranslation('uploads', { keyPrefix: 'notice' });
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const uploads = useUnsentUploads(entityId);
  const rejectedCount = uploads.filter(({ state }) => state === 'rejected').length;
  const action = { label: t('action'), onPress: () => navigation.navigate('Uploads') };

  if (uploads.length === 0) return null;
  if (rejectedCount > 0) {
    const title = t('rejectedTitle', { count: rejectedCount });
    return <Notice tone="error" title={title} message={t('rejectedMessage')} action={action} />;
  }
  // An upload on its first attempt usually ends within a second, and a notice would only shift the layout.
  if (isOnline && uploads.every(({ attemptCount }) => attemptCount <= 1)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('waitingTitle', { count: uploads.length })}
      message={t('waitingMessage')}
      action={action}
    />
  );
}
