import { expect, it } from 'vitest';

import { BODY_STYLES } from '../vehicles';
import { buildVehicleSvg } from './buildVehicleSvg';

function getBodyFill(svg: string) {
  return /<path d="[^"]+" fill="([^"]+)"/.exec(svg)?.[1];
}

it.each([
  ['BLUE', '#2563EB'],
  ['Race Red', '#DC2626'],
  ['Multi-coloured', '#CBD5E1'],
  ['', '#CBD5E1'],
])('fills the body for colour=%j with %s', (colour, expected) => {
  expect(getBodyFill(buildVehicleSvg({ bodyStyle: 'suv', colour }))).toBe(expected);
});

it('draws each body style differently', () => {
  const drawings = BODY_STYLES.map((bodyStyle) => buildVehicleSvg({ bodyStyle, colour: 'Blue' }));

  expect(new Set(drawings).size).toBe(BODY_STYLES.length);
});

it('draws a hatchback when bodyStyle is null', () => {
  const hatchbackSvg = buildVehicleSvg({ bodyStyle: 'hatchback', colour: 'Blue' });

  expect(buildVehicleSvg({ bodyStyle: null, colour: 'Blue' })).toBe(hatchbackSvg);
});

it('writes no text of colour into the markup', () => {
  expect(buildVehicleSvg({ bodyStyle: null, colour: '"/><script>' })).not.toContain('script');
});
