import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { confirmAction } from '../../../store/dialogStore';
import { useSignOut } from '../../auth/hooks/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      icon: 'log-out-outline',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
    });
    if (isConfirmed) signOut.mutate();
  }

  if (signOut.isPending) return <Row icon="log-out-outline" title={t('pending')} />;
  return <Row icon="log-out-outline" title={t('action')} onPress={() => void confirmSignOut()} />;
}
