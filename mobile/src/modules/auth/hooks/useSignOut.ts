import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi, useServices } from '../../../services/ServicesContext';
import { revokeToken } from '../services/authService';
import { clearAccountData, endSession } from '../services/session';

/** Returns a function that removes the token and the account's data from the phone. */
export function useClearSession() {
  const services = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await Promise.all([endSession(services), clearAccountData(services, queryClient)]);
  };
}

/** Signs out on the phone even when the server cannot be reached. */
export function useSignOut() {
  const api = useApi();
  const clearSession = useClearSession();
  return useMutation({ mutationFn: () => revokeToken(api), onSettled: clearSession });
}
