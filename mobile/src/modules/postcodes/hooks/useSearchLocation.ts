import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getDistanceMiles } from '@tickover/contracts/postcodes';

import type { Locator, PositionResult } from '../../../services/device/locator';
import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useServices } from '../../../services/ServicesContext';
import { setSearchLocation, useSearchLocationStore } from '../searchLocationStore';
import { POSITION_TIMEOUT_MS } from './useLocateDevice';

/** A smaller change is GPS noise, and would repeat every search for the same results. */
const MIN_MOVEMENT_MILES = 0.1;

async function refreshDevicePosition(locator: Locator): Promise<PositionResult['status']> {
  if ((await locator.getPermissionStatus()) !== 'granted') return 'denied';

  const result = await locator.getPosition(POSITION_TIMEOUT_MS);
  // Read after the wait, during which the user may have chosen a postcode.
  const { location } = useSearchLocationStore.getState();
  if (result.status !== 'found' || location?.postcode) return result.status;

  const hasMoved = !location || getDistanceMiles(location, result.position) >= MIN_MOVEMENT_MILES;
  if (hasMoved) setSearchLocation(result.position, null);
  return result.status;
}

export const devicePositionKey = ['devicePosition'];

/** The saved search location. Unless that is a postcode, it follows the phone, without a permission prompt. */
export function useSearchLocation() {
  const { locator } = useServices();
  const isFocused = useIsFocused();
  const location = useSearchLocationStore((state) => state.location);
  const { data: status, isLoading } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: devicePositionKey,
    queryFn: () => refreshDevicePosition(locator),
    enabled: isFocused && !location?.postcode,
    networkMode: 'always',
  });

  return {
    location,
    isLocating: !location && isLoading,
    isApproximate: location?.postcode?.isApproximate ?? false,
    /** True when `location` is an earlier position of the phone that could not be refreshed. */
    isOutdated: location?.postcode === null && status !== undefined && status !== 'found',
  };
}
