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

  expect(removeOverlappingPins(pins, CENTRE).map(({ id }) => id)).toEqual(expectedIds);
});
