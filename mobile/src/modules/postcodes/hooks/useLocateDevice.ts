import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../../services/ServicesContext';

export const POSITION_TIMEOUT_MS = 10_000;

/** Gets a fresh position, with the permission prompt if necessary. A failure is a result, not an error. */
export function useLocateDevice() {
  const { locator } = useServices();
  return useMutation({ mutationFn: () => locator.getPosition(POSITION_TIMEOUT_MS) });
}
