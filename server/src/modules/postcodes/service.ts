import type { Coordinates, PostcodeLocation } from '@tickover/contracts/postcodes';

import type { Queryable } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { findDistrictCentre, getNearestDistrictCentre } from './districts';
import { listPostcodeRows } from './queries';

function buildLocation(postcode: string, exactPosition?: Coordinates): PostcodeLocation | undefined {
  const [district = postcode] = postcode.split(' ');
  const centre = findDistrictCentre(district);
  if (!exactPosition) return centre && { ...centre, postcode, isApproximate: true };

  const { town } = centre ?? getNearestDistrictCentre(exactPosition);
  return { postcode, district, town, lat: exactPosition.lat, lng: exactPosition.lng, isApproximate: false };
}

/**
 * Maps each normalized postcode or district to its exact position, or else to the centre of its district.
 * A postcode that has neither is absent from the result.
 */
export async function findPostcodeLocations(
  database: Queryable,
  postcodes: string[],
): Promise<Map<string, PostcodeLocation>> {
  const rows = await listPostcodeRows(database, postcodes);
  const rowByPostcode = new Map(rows.map((row) => [row.postcode, row]));
  const locations = postcodes.flatMap(
    (postcode) => buildLocation(postcode, rowByPostcode.get(postcode)) ?? [],
  );
  return new Map(locations.map((location) => [location.postcode, location]));
}

/** `postcode` must be normalized. Throws 404 when it is unknown. */
export async function getPostcodeLocation(database: Queryable, postcode: string): Promise<PostcodeLocation> {
  const location = (await findPostcodeLocations(database, [postcode])).get(postcode);
  if (!location) throw new ApiError(404, 'postcode_not_found', `Postcode not found: postcode=${postcode}`);
  return location;
}
