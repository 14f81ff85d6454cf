import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useRevokePassport } from '../hooks/usePassport';

export function RevokeLinkRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('passports', { keyPrefix: 'revoke' });
  const { showSuccess, showError } = useFeedback();
  const revokePassport = useRevokePassport(vehicleId);

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      icon: 'unlink-outline',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    // Success unmounts this row, after which the callbacks of `mutate` would not run.
    if (isConfirmed) await revokePassport.mutateAsync().then(() => showSuccess(t('done')), showError);
  }

  return (
    <ActionRow
      icon="unlink-outline"
      tone="error"
      title={t('action')}
      subtitle={t('hint')}
      pendingSubtitle={t('pending')}
      isPending={revokePassport.isPending}
      onPress={() => void confirmRevocation()}
    />
  );
}
