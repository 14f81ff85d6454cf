import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import type { User, UserPatch } from '@tickover/contracts/account';

import { useFeedback } from '../../../hooks/useFeedback';
import { useApi } from '../../../services/ServicesContext';
import { upcomingRemindersKey } from '../../reminders/services/reminderCache';
import { fetchAccount, patchAccount } from '../services/accountService';

const accountKey = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({ queryKey: accountKey, queryFn: () => fetchAccount(api) });
}

/** `settings` is `account` with the unsaved patches applied, so a control responds at once and reverts on failure. */
export function useAccountSettings(account: User) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();

  const { mutate: updateSettings } = useMutation({
    mutationKey: accountKey,
    // Mutations of one scope are sent one at a time, in order.
    scope: { id: 'account' },
    mutationFn: (patch: UserPatch) => patchAccount(api, patch),
    onSuccess: (updatedAccount) => {
      queryClient.setQueryData(accountKey, updatedAccount);
      void queryClient.invalidateQueries({ queryKey: upcomingRemindersKey });
    },
    onError: showError,
  });
  const pendingPatches = useMutationState({
    filters: { mutationKey: accountKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as UserPatch,
  });

  const settings = pendingPatches.reduce<User>((merged, patch) => ({ ...merged, ...patch }), account);
  return { settings, updateSettings };
}
