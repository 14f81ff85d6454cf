import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components/ui';
import { useUnsentUploads } from '../hooks/usePendingChanges';

/** Draws nothing once the server has the entity and its files. */
export function UploadPill({ entityId }: { entityId: string }) {
  const { t } = useTranslation('uploads', { keyPrefix: 'states' });
  const uploads = useUnsentUploads(entityId);

  if (uploads.length === 0) return null;
  if (uploads.some(({ state }) => state === 'rejected')) return <Pill tone="error" label={t('rejected')} />;
  return <Pill tone="warning" label={t('waiting')} />;
}
