import type { Coordinates } from '@tickover/contracts/postcodes';

import type { MapPin } from '../../../services/device/mapView';
import { getMapRegion } from '../../../utils/getMapRegion';

/** The approximate size of a price pin, as fractions of the map. */
const PIN_WIDTH_FRACTION = 0.15;
const PIN_HEIGHT_FRACTION = 0.11;

/** Of pins that would cover each other when the map frames them all, keeps a highlighted one, or else the first. */
export function removeOverlappingPins(pins: MapPin[], centre: Coordinates): MapPin[] {
  const { latitudeDelta, longitudeDelta } = getMapRegion([centre, ...pins]);
  const areOverlapping = (first: MapPin, second: MapPin) =>
    Math.abs(first.lat - second.lat) < latitudeDelta * PIN_HEIGHT_FRACTION &&
    Math.abs(first.lng - second.lng) < longitudeDelta * PIN_WIDTH_FRACTION;

  const visiblePins: MapPin[] = [];
  for (const pin of [...pins.filter(({ isHighlighted }) => isHighlighted), ...pins]) {
    if (!visiblePins.some((visiblePin) => areOverlapping(pin, visiblePin))) visiblePins.push(pin);
  }
  return visiblePins;
}
