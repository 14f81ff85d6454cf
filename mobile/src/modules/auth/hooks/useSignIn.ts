import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { TokenRequest } from '@tickover/contracts/auth';

import { useApi, useServices } from '../../../services/ServicesContext';
import { requestCode, verifyCode } from '../services/authService';
import { startSession } from '../services/session';

export function useRequestCode() {
  const api = useApi();
  return useMutation({ mutationFn: (email: string) => requestCode(api, email) });
}

export function useVerifyCode() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request: TokenRequest) =>
      startSession(services, queryClient, await verifyCode(api, request)),
    onError: () => services.haptics.playError(),
  });
}
