import { expect, it } from 'vitest';

import { getDistanceMiles } from './distance';

it.each([
  ['London to Edinburgh', { lat: 55.9533, lng: -3.1883 }, 331.6],
  ['London to Bristol', { lat: 51.4545, lng: -2.5879 }, 105.9],
  ['London to itself', { lat: 51.5074, lng: -0.1278 }, 0],
])('measures %s', (_description, end, expectedMiles) => {
  expect(getDistanceMiles({ lat: 51.5074, lng: -0.1278 }, end)).toBeCloseTo(expectedMiles, 1);
});
