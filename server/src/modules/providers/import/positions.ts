import { getDistanceMiles, type Coordinates, type PostcodeLocation } from '@tickover/contracts/postcodes';

import { getNearestDistrictCentre } from '../../postcodes/districts';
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

function isNearPostcode(coordinates: Coordinates, location: PostcodeLocation): boolean {
  const isRemote = REMOTE_AREA_PATTERN.test(location.district);
  const maxMiles = isRemote ? MAX_MILES_FROM_REMOTE_POSTCODE : MAX_MILES_FROM_POSTCODE;
  return getDistanceMiles(coordinates, location) <= maxMiles;
}

/** When a position and a postcode disagree, either can be the mistake, so the town in `address` decides. */
function isPositionTrusted(
  coordinates: Coordinates,
  location: PostcodeLocation | undefined,
  address: string,
): boolean {
  if (!isWithinUk(coordinates)) return false;
  if (!location || isNearPostcode(coordinates, location)) return true;

  const isNamedInAddress = ({ town }: { town: string }) => address.toLowerCase().includes(town.toLowerCase());
  if (isNamedInAddress(location)) return false;
  if (isNamedInAddress(getNearestDistrictCentre(coordinates))) return true;
  throw new SkippedRowError('the position is far from the postcode');
}

/** The row's own position where it can be trusted, or else the postcode's. Skips a row that has neither. */
export function resolvePosition(
  { location, addCorrection }: Omit<LocatedRow<string>, 'values'>,
  { lat = '', lng = '', address = '' } = {},
) {
  const coordinates = parseCoordinates(lat, lng);
  if (coordinates && isPositionTrusted(coordinates, location, address)) {
    return { ...coordinates, isPositionApproximate: false };
  }
  if (!location) throw new SkippedRowError('unknown postcode and no valid position');

  if (lat !== '' || lng !== '') addCorrection("impossible position replaced by the postcode's");
  return { lat: location.lat, lng: location.lng, isPositionApproximate: location.isApproximate };
}
