import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ui';
import { confirmAction } from '../../../store/dialogStore';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { useUnsentUploads } from '../../uploads/hooks/usePendingChanges';

export function SignOutRow() {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { t: tUploads } = useTranslation('uploads', { keyPrefix: 'signOut' });
  const signOut = useSignOut();
  const unsentCount = useUnsentUploads().length;

  async function confirmSignOut() {
    const hasUnsentUploads = unsentCount > 0;
    const isConfirmed = await confirmAction({
      icon: 'log-out-outline',
      title: hasUnsentUploads ? tUploads('title', { count: unsentCount }) : t('title'),
      message: hasUnsentUploads ? tUploads('message') : t('message'),
      confirmLabel: hasUnsentUploads ? tUploads('action') : t('action'),
      isDestructive: hasUnsentUploads,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ActionRow
      icon="log-out-outline"
      title={t('action')}
      pendingSubtitle={t('pending')}
      isPending={signOut.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
