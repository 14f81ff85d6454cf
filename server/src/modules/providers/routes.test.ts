import { randomUUID } from 'node:crypto';

import { getDistanceMiles } from '@tickover/contracts/postcodes';
import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import {
  buildProvider,
  createProvider,
  READING,
  searchProviderNames,
  searchProviders,
} from '../../../test/providers';
import { upsertProviders } from './import/queries';

const MILES_PER_DEGREE_OF_LATITUDE = 69.09;

function createProviderAt(context, distanceMiles, overrides) {
  return createProvider(context, {
    lat: READING.lat + distanceMiles / MILES_PER_DEGREE_OF_LATITUDE,
    ...overrides,
  });
}

function createForecourt(context, name, distanceMiles, price) {
  const fuelPrices = [{ grade: 'e10', updatedAt: '2027-01-08T08:00:00.000Z', ...price }];
  return createProviderAt(context, distanceMiles, { kind: 'fuel', name, fuelPrices });
}

describe('nearest first', () => {
  it('equals a brute-force haversine search', async ({ context }) => {
    const createDegreesArbitrary = (min, max) =>
      fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
    const coordinatesArbitrary = fc.record({
      lat: createDegreesArbitrary(50, 59),
      lng: createDegreesArbitrary(-7, 2),
    });
    const positions = fc.sample(coordinatesArbitrary, { seed: 1, numRuns: 3_000 });
    const garages = positions.map((position, index) =>
      buildProvider({ ...position, name: `Garage ${index}` }),
    );
    await upsertProviders(context.database, 'test', garages);
    await context.database.execute('analyze providers');
    const client = await createSignedInClient(context);

    const property = fc.asyncProperty(coordinatesArbitrary, async (origin) => {
      const response = await client.get(`/v1/providers?kind=garage&lat=${origin.lat}&lng=${origin.lng}`);

      const expectedItems = garages
        .map((garage) => ({ name: garage.name, distanceMiles: getDistanceMiles(origin, garage) }))
        .sort((first, second) => first.distanceMiles - second.distanceMiles)
        .slice(0, 20);
      expect(response.json().items).toMatchObject(expectedItems);
    });
    await fc.assert(property, { seed: 2, numRuns: 100 });
  });

  it('excludes providers beyond radiusMiles', async ({ context }) => {
    await createProviderAt(context, 4.9, { name: 'Inside' });
    await createProviderAt(context, 5.1, { name: 'Outside' });

    expect(await searchProviderNames(context, 'kind=garage&radiusMiles=5')).toEqual(['Inside']);
  });

  it('excludes providers of another kind', async ({ context }) => {
    await createProvider(context, { kind: 'fuel' });

    expect(await searchProviders(context, 'kind=garage')).toEqual([]);
  });

  it.for([
    'kind=garage',
    'kind=garage&lat=&lng=',
    'kind=garage&lat=91&lng=0',
    'kind=garage&lat=north&lng=0',
    'kind=pub&lat=51&lng=0',
    'kind=fuel&lat=51&lng=0&sort=cheapest',
    'kind=garage&lat=51&lng=0&limit=101',
  ])('returns 400 for %s', async (query, { context }) => {
    const client = await createSignedInClient(context);

    expectError(await client.get(`/v1/providers?${query}`), 400, 'validation_failed');
  });

  it.for(['lat=90&lng=180', 'lat=89.9999999&lng=1e-320'])(
    'accepts the extreme position %s',
    async (query, { context }) => {
      await createProvider(context);
      const client = await createSignedInClient(context);

      expect((await client.get(`/v1/providers?kind=garage&${query}`)).statusCode).toBe(200);
    },
  );
});

describe('recovery', () => {
  it('lists services within 40 miles by distance, then the nationwide ones', async ({ context }) => {
    for (const distanceMiles of [12, 41, 3]) {
      await createProviderAt(context, distanceMiles, { kind: 'recovery', name: `${distanceMiles} miles` });
    }

    expect(await searchProviders(context, 'kind=recovery')).toMatchObject([
      { name: '3 miles', distanceMiles: expect.closeTo(3) },
      { name: '12 miles', distanceMiles: expect.closeTo(12) },
      { name: 'AA', distanceMiles: null },
      { name: 'RAC', distanceMiles: null },
      { name: 'Green Flag', distanceMiles: null },
    ]);
  });
});

describe('fuel', () => {
  const CHEAPEST_QUERY = 'kind=fuel&fuelGrade=e10&sort=cheapest&radiusMiles=5';

  it('sorts by price, then distance, within the radius', async ({ context }) => {
    await createForecourt(context, 'Expensive', 1, { pencePerLitre: 139.9 });
    await createForecourt(context, 'Cheap and far', 4.9, { pencePerLitre: 99.9 });
    await createForecourt(context, 'Cheap and near', 2, { pencePerLitre: 99.9 });
    await createForecourt(context, 'Outside', 5.1, { pencePerLitre: 89.9 });

    expect(await searchProviderNames(context, CHEAPEST_QUERY)).toEqual([
      'Cheap and near',
      'Cheap and far',
      'Expensive',
    ]);
  });

  it('sorts a stale price after the current ones', async ({ context }) => {
    await createForecourt(context, 'Stale', 1, {
      pencePerLitre: 120.9,
      updatedAt: '2026-12-18T11:59:00.000Z',
    });
    await createForecourt(context, 'Current', 2, {
      pencePerLitre: 139.9,
      updatedAt: '2026-12-18T12:01:00.000Z',
    });

    expect(await searchProviderNames(context, CHEAPEST_QUERY)).toEqual(['Current', 'Stale']);
  });

  it.for(['cheapest', 'nearest'])(
    'excludes forecourts without the grade when sort=%s',
    async (sort, { context }) => {
      await createForecourt(context, 'Petrol', 1, { pencePerLitre: 139.9 });
      await createForecourt(context, 'Diesel', 2, { grade: 'diesel', pencePerLitre: 149.9 });

      expect(await searchProviderNames(context, `kind=fuel&fuelGrade=diesel&sort=${sort}`)).toEqual([
        'Diesel',
      ]);
    },
  );
});

it('requires one connector to have both the type and the power', async ({ context }) => {
  const buildConnector = (type, powerKw) => ({ type, powerKw, count: 1, pencePerKwh: null });
  await createProvider(context, {
    kind: 'charging',
    name: 'Rapid CCS',
    connectors: [buildConnector('ccs', 50)],
  });
  await createProvider(context, {
    kind: 'charging',
    name: 'Slow CCS',
    connectors: [buildConnector('ccs', 24), buildConnector('chademo', 50)],
  });

  expect(await searchProviderNames(context, 'kind=charging&connectorType=ccs&minPowerKw=50')).toEqual([
    'Rapid CCS',
  ]);
});

describe('garages', () => {
  it('filters by service', async ({ context }) => {
    await createProvider(context, { name: 'Tyres', services: [{ type: 'tyres', priceGbpPence: null }] });
    await createProvider(context, { name: 'MOT', services: [{ type: 'mot', priceGbpPence: null }] });

    expect(await searchProviderNames(context, 'kind=garage&serviceType=tyres')).toEqual(['Tyres']);
  });

  it('filters by online booking', async ({ context }) => {
    await createProvider(context, { name: 'Online', bookingEmail: 'calder@example.com' });
    await createProvider(context, { name: 'Phone only' });

    expect(await searchProviderNames(context, 'kind=garage&isBookable=true')).toEqual(['Online']);
  });
});

describe('GET /v1/providers/:id', () => {
  it('compares the opening hours with UK clocks in summer', async ({ context }) => {
    context.clock.setTime('2027-07-05T07:30:00Z');
    const provider = await createProvider(context, {
      openingHours: Array(7).fill({ opens: '08:00', closes: '17:00' }),
    });
    const client = await createSignedInClient(context);

    expect((await client.get(`/v1/providers/${provider.id}`)).json().isOpenNow).toBe(true);
  });

  it('does not disclose the booking address', async ({ context }) => {
    const provider = await createProvider(context, { bookingEmail: 'calder@example.com' });
    const client = await createSignedInClient(context);

    const response = await client.get(`/v1/providers/${provider.id}`);

    expect(response.json().isBookable).toBe(true);
    expect(response.body).not.toContain('calder@example.com');
  });

  it('returns 404 for an unknown ID', async ({ context }) => {
    const client = await createSignedInClient(context);

    expectError(await client.get(`/v1/providers/${randomUUID()}`), 404, 'not_found');
  });
});
