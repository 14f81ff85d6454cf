import { useSubscription } from './useSubscription';

export function usePurchaseRecovery(): void {
  useSubscription();
}
