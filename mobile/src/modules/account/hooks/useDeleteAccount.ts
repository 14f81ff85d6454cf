import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import { useApi } from '../../../services/ServicesContext';
import { useClearSession } from '../../auth/hooks/useSignOut';
import { deleteAccount } from '../services/accountService';

export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const api = useApi();
  const clearSession = useClearSession();
  const { showSuccess, showError } = useFeedback();

  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: async () => {
      await clearSession();
      showSuccess(t('deleteAccount.done'));
    },
    onError: showError,
  });
}
