import { expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import { districtCentres } from './districts';
import { postcodes } from './tables';

async function lookUpPostcode(context, text) {
  const client = await createSignedInClient(context);
  return client.get(`/v1/postcodes/${encodeURIComponent(text)}`);
}

it.for(['RG1 1AA', 'rg11aa', ' r g1  1aa ', 'rg1'])(
  'resolves "%s" to the approximate centre of Reading',
  async (text, { context }) => {
    const response = await lookUpPostcode(context, text);

    expect(response.json()).toMatchObject({
      district: 'RG1',
      town: 'Reading',
      lat: expect.closeTo(51.46, 1),
      lng: expect.closeTo(-0.97, 1),
      isApproximate: true,
    });
  },
);

it('prefers the exact position of an imported postcode', async ({ context }) => {
  await context.database.insert(postcodes).values({ postcode: 'RG1 1AA', lat: 51.45, lng: -0.95 });

  const response = await lookUpPostcode(context, 'rg11aa');

  expect(response.json()).toEqual({
    postcode: 'RG1 1AA',
    district: 'RG1',
    town: 'Reading',
    lat: 51.45,
    lng: -0.95,
    isApproximate: false,
  });
});

it('names the nearest town for an imported postcode of an unbundled district', async ({ context }) => {
  await context.database.insert(postcodes).values({ postcode: 'AB99 1AA', lat: 57.15, lng: -2.1 });

  const response = await lookUpPostcode(context, 'AB99 1AA');

  expect(response.json().town).toBe('Aberdeen');
});

it.for(['RG99', 'ZZ1 1AA'])('returns 404 for the unknown postcode %s', async (text, { context }) => {
  expectError(await lookUpPostcode(context, text), 404, 'postcode_not_found');
});

it.for(['Reading', 'RG1 1', 'RG1\0'])(
  'returns 400 for %j, which is not a postcode',
  async (text, { context }) => {
    expectError(await lookUpPostcode(context, text), 400, 'validation_failed');
  },
);

it('bundles all 121 UK postcode areas and the 3 Crown Dependencies', () => {
  const areas = new Set(districtCentres.map(({ district }) => district.replace(/\d.*/, '')));

  expect(areas.size).toBe(124);
});
