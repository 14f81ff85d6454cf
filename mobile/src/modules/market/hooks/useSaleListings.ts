import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { RequestedListingState, SaleListing } from '@tickover/contracts/market';

import { useApi, useServices } from '../../../services/ServicesContext';
import {
  fetchSaleListings,
  saveSaleListing,
  setSaleListingState,
  type SaleListingChanges,
} from '../services/saleListingService';
import { listingsKey, useInvalidateListings } from './useListings';

const saleListingsKey = [...listingsKey, 'own'];

/** Every listing of the user's, in any state. Always stale, because buyers and a removal change them. */
export function useSaleListings() {
  const api = useApi();
  return useQuery({ queryKey: saleListingsKey, queryFn: () => fetchSaleListings(api), staleTime: 0 });
}

function useSaleListingMutation<Variables>(mutationFn: (variables: Variables) => Promise<SaleListing>) {
  const queryClient = useQueryClient();
  const invalidateListings = useInvalidateListings();
  return useMutation({
    mutationFn,
    onSuccess: (listing) => {
      queryClient.setQueryData<SaleListing[]>(saleListingsKey, (listings = []) => [
        listing,
        ...listings.filter(({ id }) => id !== listing.id),
      ]);
    },
    // Also after an error, because a save can fail part-way through its photos.
    onSettled: () => void invalidateListings(),
  });
}

export function useSaveSaleListing(vehicleId: string) {
  const api = useApi();
  const { fileStore } = useServices();
  return useSaleListingMutation((changes: SaleListingChanges) =>
    saveSaleListing(api, fileStore, vehicleId, changes),
  );
}

export function useSetSaleListingState(vehicleId: string) {
  const api = useApi();
  return useSaleListingMutation((state: RequestedListingState) => setSaleListingState(api, vehicleId, state));
}
