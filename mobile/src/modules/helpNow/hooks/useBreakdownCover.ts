import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { BreakdownCover } from '@tickover/contracts/helpNow';

import { useApi } from '../../../services/ServicesContext';
import { fetchBreakdownCover, saveBreakdownCover } from '../services/helpNowService';

const coverKey = ['breakdownCover'];

export function useBreakdownCover() {
  const api = useApi();
  return useQuery({ queryKey: coverKey, queryFn: () => fetchBreakdownCover(api) });
}

export function useSaveBreakdownCover() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cover: BreakdownCover | null) => saveBreakdownCover(api, cover),
    onSuccess: (_, cover) => queryClient.setQueryData(coverKey, cover),
  });
}
