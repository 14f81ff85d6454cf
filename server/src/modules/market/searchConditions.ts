import type { ListingCriteria } from '@tickover/contracts/market';
import { EARTH_RADIUS_MILES, type Coordinates } from '@tickover/contracts/postcodes';
import { and, between, eq, gte, isNotNull, isNull, like, lte, type SQL } from 'drizzle-orm';

import { buildDistanceOrder } from '../../database/position';
import { ApiError } from '../../http/apiError';
import { buildSearchPatterns, normalizeMake, normalizeModel } from './searchText';
import { isLive, listings } from './tables';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function findOrigin({ lat, lng }: ListingCriteria): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function requireOrigin(criteria: ListingCriteria): Coordinates {
  const origin = findOrigin(criteria);
  if (origin) return origin;
  throw new ApiError(400, 'validation_failed', 'maxDistanceMiles and sort=nearest require lat and lng');
}

/**
 * Bounds `lat` and `lng`, for which PostgreSQL has statistics. It expects `buildRadiusCondition` to match almost
 * nothing, and so would read and sort every listing of a wide radius to return one page.
 */
function buildDistanceCondition(origin: Coordinates, radiusMiles: number): SQL | undefined {
  const radiusRadians = radiusMiles / EARTH_RADIUS_MILES;
  const latSpan = radiusRadians / RADIANS_PER_DEGREE;
  const maxAbsoluteLat = Math.min(Math.abs(origin.lat) + latSpan, 90);
  const lngSpan = latSpan / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  const chordLength = 2 * Math.sin(radiusRadians / 2);
  return and(
    between(listings.lat, origin.lat - latSpan, origin.lat + latSpan),
    between(listings.lng, origin.lng - lngSpan, origin.lng + lngSpan),
    lte(buildDistanceOrder(listings.position, origin), chordLength),
  );
}

function buildIfSet<Value>(value: Value | undefined, buildCondition: (value: Value) => SQL | undefined) {
  return value === undefined ? undefined : buildCondition(value);
}

/** Matches the live listings that meet every one of `criteria`. */
export function buildSearchCondition(criteria: ListingCriteria): SQL | undefined {
  return and(
    isLive,
    ...buildSearchPatterns(criteria.text ?? '').map((pattern) => like(listings.searchText, pattern)),
    buildIfSet(criteria.make, (make) => eq(listings.make, normalizeMake(make))),
    buildIfSet(criteria.model, (model) => eq(listings.model, normalizeModel(model))),
    buildIfSet(criteria.minPriceGbpPence, (price) => gte(listings.priceGbpPence, price)),
    buildIfSet(criteria.maxPriceGbpPence, (price) => lte(listings.priceGbpPence, price)),
    buildIfSet(criteria.minYear, (year) => gte(listings.year, year)),
    buildIfSet(criteria.maxYear, (year) => lte(listings.year, year)),
    buildIfSet(criteria.maxMileage, (mileage) => lte(listings.mileage, mileage)),
    buildIfSet(criteria.fuelType, (fuelType) => eq(listings.fuelType, fuelType)),
    buildIfSet(criteria.gearbox, (gearbox) => eq(listings.gearbox, gearbox)),
    buildIfSet(criteria.bodyStyle, (bodyStyle) => eq(listings.bodyStyle, bodyStyle)),
    buildIfSet(criteria.sellerType, (type) =>
      type === 'dealer' ? isNotNull(listings.dealerId) : isNull(listings.dealerId),
    ),
    buildIfSet(criteria.maxDistanceMiles, (radiusMiles) =>
      buildDistanceCondition(requireOrigin(criteria), radiusMiles),
    ),
  );
}
