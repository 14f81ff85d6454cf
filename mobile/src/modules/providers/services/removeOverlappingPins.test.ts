import { removeOverlappingPins } from './removeOverlappingPins';

const CENTRE = { lat: 51.45, lng: -0.97 };

it.each([
  [false, ['first', 'distant']],
  [true, ['adjacent', 'distant']],
])('keeps one of two adjacent pins when the second has isHighlighted=%s', (isHighlighted, expectedIds) => {
  const pins = [
    { id: 'first', lat: 51.46, lng: -0.96 },
    { id: 'adjacent', lat: 51.461, lng: -0.961, isHighlighted },
    { id: 'distant', lat: 51.4, lng: -1.05 },
  ];

  expect(removeOverlappingPins(pins, CENTRE, { width: 320, height: 180 }).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

it.each([
  [180, ['north', 'south']],
  [360, ['north', 'adjacent', 'south']],
])('keeps the pins that fit a map %i points high', (height, expectedIds) => {
  const pins = [
    { ...CENTRE, id: 'north', lat: 51.5 },
    { ...CENTRE, id: 'adjacent', lat: 51.485 },
    { ...CENTRE, id: 'south', lat: 51.4 },
  ];

  expect(removeOverlappingPins(pins, CENTRE, { width: 320, height }).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
