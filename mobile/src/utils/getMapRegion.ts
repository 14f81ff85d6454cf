import type { Coordinates } from '../services/device/locator';

/** Leaves room for the label of a pin at the edge. */
const PADDING_FACTOR = 1.4;
/** About 1 km. */
const MIN_SPAN_DEGREES = 0.01;

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { midpoint: (min + max) / 2, span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns the react-native-maps region that contains every point. */
export function getMapRegion(points: Coordinates[]) {
  const latRange = getRange(points.map(({ lat }) => lat));
  const lngRange = getRange(points.map(({ lng }) => lng));
  return {
    latitude: latRange.midpoint,
    longitude: lngRange.midpoint,
    latitudeDelta: latRange.span,
    longitudeDelta: lngRange.span,
  };
}
