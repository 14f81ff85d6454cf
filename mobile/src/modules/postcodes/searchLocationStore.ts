import type { Coordinates, PostcodeLocation } from '@tickover/contracts/postcodes';

import { createPersistedStore } from '../../store/createPersistedStore';

export interface SearchLocation extends Coordinates {
  /** Null when the coordinates are the phone's own position. */
  postcode: PostcodeLocation | null;
}

/** Where Services and the Market search from. */
export const useSearchLocationStore = createPersistedStore<{ location: SearchLocation | null }>({
  name: 'searchLocation',
  version: 1,
  initialState: { location: null },
});

export function setSearchLocation({ lat, lng }: Coordinates, postcode: PostcodeLocation | null): void {
  useSearchLocationStore.setState({ location: { lat, lng, postcode } });
}
