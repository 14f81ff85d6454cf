import { getDistanceMiles, type Coordinates, type PostcodeLocation } from '@tickover/contracts/postcodes';

import { SkippedRowError } from './fileReport';
import { parseDecimal } from './parseFields';
import type { LocatedRow } from './seedFile';

const MAX_MILES_FROM_POSTCODE = 25;
const MAX_MILES_FROM_REMOTE_POSTCODE = 60;
/** The Highlands and Islands, where one district can be 50 miles long. */
const REMOTE_AREA_PATTERN = /^(HS|IV|KW|PA|PH|ZE)\d/;

export function parseCoordinates(latText: string, lngText: string): Coordinates | null {
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lngText);
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** A bounding box that includes the Crown Dependencies. */
export function isWithinUk({ lat, lng }: Coordinates): boolean {
  return lat >= 49 && lat <= 61 && lng >= -9 && lng <= 2;
}

function isPlausiblePosition(coordinates: Coordinates, location: PostcodeLocation | undefined): boolean {
  if (!location) return isWithinUk(coordinates);

  const isRemote = REMOTE_AREA_PATTERN.test(location.district);
  const maxMiles = isRemote ? MAX_MILES_FROM_REMOTE_POSTCODE : MAX_MILES_FROM_POSTCODE;
  return getDistanceMiles(coordinates, location) <= maxMiles;
}

/** The row's own position where it agrees with the postcode, or else the postcode's. Skips a row with neither. */
export function resolvePosition(
  { location, addCorrection }: Omit<LocatedRow<string>, 'values'>,
  latText = '',
  lngText = '',
) {
  const coordinates = parseCoordinates(latText, lngText);
  if (coordinates && isPlausiblePosition(coordinates, location))
    return { ...coordinates, isPositionApproximate: false };
  if (!location) throw new SkippedRowError('unknown postcode and no valid position');

  if (latText !== '' || lngText !== '') addCorrection("impossible position replaced by the postcode's");
  return { lat: location.lat, lng: location.lng, isPositionApproximate: location.isApproximate };
}
