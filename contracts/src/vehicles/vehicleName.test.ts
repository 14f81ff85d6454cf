import { expect, it } from 'vitest';

import { getVehicleName } from './vehicleName';

it.each([
  ['Fiesta', 'Ford Fiesta'],
  ['', 'Ford'],
])('names a Ford with model=%j as %j', (model, expected) => {
  expect(getVehicleName({ make: 'Ford', model })).toBe(expected);
});
