import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ListingSummary } from '@tickover/contracts/market';

import { useFeedback } from '../../../hooks/useFeedback';
import { useApi } from '../../../services/ServicesContext';
import { fetchSavedListings, setListingSaved } from '../services/marketService';
import { listingsKey } from './useListings';

interface SavedChange {
  listing: ListingSummary;
  isSaved: boolean;
}

const savedListingsKey = [...listingsKey, 'saved'];

export function useSavedListings() {
  const api = useApi();
  return useQuery({ queryKey: savedListingsKey, queryFn: () => fetchSavedListings(api) });
}

/** Changes the cached list before the request, and restores it if the request fails. */
export function useSavedToggle(listing: ListingSummary) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { data: savedListings = [] } = useSavedListings();
  const isSaved = savedListings.some(({ id }) => id === listing.id);

  function cacheChange(change: SavedChange) {
    queryClient.setQueryData<ListingSummary[]>(savedListingsKey, (listings = []) => {
      const otherListings = listings.filter(({ id }) => id !== change.listing.id);
      return change.isSaved ? [change.listing, ...otherListings] : otherListings;
    });
  }

  // The listing is a variable of the mutation, because FlashList can recycle the card while it is pending.
  const { mutate } = useMutation({
    mutationKey: savedListingsKey,
    scope: { id: 'savedListings' },
    mutationFn: (change: SavedChange) => setListingSaved(api, change.listing.id, change.isSaved),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: savedListingsKey });
      cacheChange(change);
    },
    onError: (error, change) => {
      cacheChange({ ...change, isSaved: !change.isSaved });
      showError(error);
    },
    // Only the last pending change refetches, so that a response cannot undo a later one.
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: savedListingsKey }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey: savedListingsKey });
    },
  });

  return { isSaved, toggleSaved: () => mutate({ listing, isSaved: !isSaved }) };
}
