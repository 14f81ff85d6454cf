import type { Coordinates } from './schemas';

export const EARTH_RADIUS_MILES = 3958.7613;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMiles(start: Coordinates, end: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
