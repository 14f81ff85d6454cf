import type { ListingCriteria, ListingFilters } from '@tickover/contracts/market';

import { useSearchLocation } from '../../postcodes/hooks/useSearchLocation';

/** Combines the search text and filters with the saved search location. */
export function useListingCriteria(text: string, filters: ListingFilters): ListingCriteria {
  const { location } = useSearchLocation();
  return { ...filters, text: text || undefined, lat: location?.lat, lng: location?.lng };
}
