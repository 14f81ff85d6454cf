import { endSession } from '../modules/auth/services/session';
import { createApiClient } from '../services/http/apiClient';
import { createPersistOptions, createQueryClient } from '../services/http/queryCache';
import type { Services } from '../services/services';
import { useSessionStore } from '../store/sessionStore';

export function createAppRuntime(services: Services) {
  const api = createApiClient(services, {
    getToken: () => useSessionStore.getState().token,
    onTokenRejected: () => void endSession(services),
  });
  return {
    services,
    api,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(services.keyValueStore),
  };
}
