import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Page } from '@tickover/contracts/common';
import type {
  EnquiryRequest,
  ListingCriteria,
  ListingSort,
  ListingSummary,
  ReportRequest,
} from '@tickover/contracts/market';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi } from '../../../services/ServicesContext';
import {
  countListings,
  fetchListedMakes,
  fetchListing,
  reportListing,
  searchListings,
  sendEnquiry,
} from '../services/marketService';

/** The prefix of every query that a change to one of the user's own listings can outdate. */
export const listingsKey = ['listings'];

export function useInvalidateListings(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: listingsKey });
}

/** A listing whose price changes between two requests can be on both pages. */
function mergePages({ pages }: { pages: Page<ListingSummary>[] }): ListingSummary[] {
  const listings = pages.flatMap((page) => page.items);
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}

export function useListingSearch(criteria: ListingCriteria, sort: ListingSort) {
  const api = useApi();
  return useInfiniteQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...listingsKey, 'search', criteria, sort],
    queryFn: ({ pageParam }) => searchListings(api, { ...criteria, sort, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    // A refetch requests every loaded page in turn, and can move the cards under the reader.
    refetchOnWindowFocus: false,
  });
}

export function useListingCount(criteria: ListingCriteria): number | undefined {
  const api = useApi();
  const { data, isPlaceholderData, isPaused } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...listingsKey, 'count', criteria],
    queryFn: () => countListings(api, criteria),
    placeholderData: keepPreviousData,
  });
  // The previous count bridges a request in flight, but offline it would stay as a wrong figure.
  return isPlaceholderData && isPaused ? undefined : data;
}

export function useListedMakes() {
  const api = useApi();
  return useQuery({ queryKey: [...listingsKey, 'makes'], queryFn: () => fetchListedMakes(api) });
}

export function useListing(listingId: string) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [...listingsKey, 'detail', listingId],
    queryFn: () => fetchListing(api, listingId),
    // Each opening checks that the listing is still live.
    staleTime: 0,
  });
}

export function useSendEnquiry(listingId: string) {
  const api = useApi();
  return useMutation({ mutationFn: (enquiry: EnquiryRequest) => sendEnquiry(api, listingId, enquiry) });
}

export function useReportListing(listingId: string) {
  const api = useApi();
  return useMutation({ mutationFn: (report: ReportRequest) => reportListing(api, listingId, report) });
}
