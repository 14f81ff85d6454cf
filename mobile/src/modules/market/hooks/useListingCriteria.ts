import type { ListingCriteria, ListingFilters } from '@tickover/contracts/market';

import { useSearchLocation } from '../../postcodes/hooks/useSearchLocation';

/** To about half a mile, because each new position restarts the search at its first page. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Combines the search text and filters with the saved search location. */
export function useListingCriteria(text: string, filters: ListingFilters): ListingCriteria {
  const { location } = useSearchLocation();
  const origin = location && { lat: roundCoordinate(location.lat), lng: roundCoordinate(location.lng) };
  return { ...filters, text: text || undefined, ...origin };
}
