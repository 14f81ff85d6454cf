import type { Coordinates } from '@tickover/contracts/postcodes';

import type { MapPin } from '../../../services/device/mapView';
import { getMapRegion } from '../../../utils/getMapRegion';

/** In points, of a pin such as `139.9p`. */
const PIN_SIZE = { width: 58, height: 28 };

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** Of pins that would cover each other when the map frames them all, keeps a highlighted one, or else the first. */
export function removeOverlappingPins(pins: MapPin[], centre: Coordinates, mapSize: MapSize): MapPin[] {
  const { latitudeDelta, longitudeDelta } = getMapRegion([centre, ...pins]);
  // The map keeps its proportions, so the span that fits more tightly sets the scale of both axes.
  const longitudeScale = Math.cos((centre.lat * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    mapSize.height / latitudeDelta,
    mapSize.width / (longitudeDelta * longitudeScale),
  );
  const areOverlapping = (first: MapPin, second: MapPin) =>
    Math.abs(first.lat - second.lat) * pointsPerDegree < PIN_SIZE.height &&
    Math.abs(first.lng - second.lng) * longitudeScale * pointsPerDegree < PIN_SIZE.width;

  const visiblePins: MapPin[] = [];
  for (const pin of [...pins.filter(({ isHighlighted }) => isHighlighted), ...pins]) {
    if (!visiblePins.some((visiblePin) => areOverlapping(pin, visiblePin))) visiblePins.push(pin);
  }
  return visiblePins;
}
