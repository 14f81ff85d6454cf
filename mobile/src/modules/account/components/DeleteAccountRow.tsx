import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ui';
import { confirmAction } from '../../../store/dialogStore';
import { useSubscriptionWarning } from '../../billing/hooks/useSubscription';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountRow() {
  const { t } = useTranslation('account', { keyPrefix: 'deleteAccount' });
  const deleteAccount = useDeleteAccount();
  const subscriptionWarning = useSubscriptionWarning();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('title'),
      message: subscriptionWarning ? `${t('message')}\n\n${subscriptionWarning}` : t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <ActionRow
      icon="trash-outline"
      tone="error"
      title={t('action')}
      subtitle={t('hint')}
      pendingSubtitle={t('pending')}
      isPending={deleteAccount.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
