import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { confirmAction } from '../../../store/dialogStore';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountRow() {
  const { t } = useTranslation('account', { keyPrefix: 'deleteAccount' });
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  if (deleteAccount.isPending) return <Row icon="trash-outline" tone="error" title={t('pending')} />;
  return (
    <Row
      icon="trash-outline"
      tone="error"
      title={t('action')}
      subtitle={t('hint')}
      onPress={() => void confirmDeletion()}
    />
  );
}
