import { LISTING_SORTS } from '@tickover/contracts/market';
import { describe, expect } from 'vitest';

import { createSignedInClient, expectError, it } from '../../../test';
import { createSeller, importRows, searchAsBuyer } from '../../../test/market';

const FROM_READING = 'lat=51.456&lng=-0.971';

/** Three dealer cars in Manchester, then a private Fiesta in Reading. */
async function createMarket(context) {
  await importRows(context, [
    'AA20AAA,VW,GOLF,2020,30000,15000,Diesel,Automatic,Estate',
    'AA15BBB,Škoda,Fabia,2015,80000,4000,Petrol,Manual,Hatchback',
    'AA22CCC,Honda,CR-V,2022,10000,25000,Hybrid,Automatic,SUV',
  ]);
  context.clock.advanceMinutes(1);
  await createSeller(context);
}

describe('GET /v1/listings', () => {
  it.for([
    ['make=volkswagen', ['Golf']],
    ['make=Skoda&model=Fabia', ['Fabia']],
    ['maxPriceGbpPence=799500', ['Fabia', 'Fiesta']],
    ['minPriceGbpPence=1500000', ['Golf', 'CR-V']],
    ['minYear=2018&maxYear=2020', ['Fiesta', 'Golf']],
    ['maxMileage=10000', ['CR-V']],
    ['fuelType=diesel', ['Golf']],
    ['gearbox=manual&sellerType=dealer', ['Fabia']],
    ['bodyStyle=suv', ['CR-V']],
    ['sellerType=private', ['Fiesta']],
    // Manchester is 149 miles from Reading, inside the bounding box of a 145-mile radius.
    [`maxDistanceMiles=145&${FROM_READING}`, ['Fiesta']],
    [`maxDistanceMiles=152&maxYear=2018&${FROM_READING}`, ['Fabia', 'Fiesta']],
    // Reading is 97 miles due west of this point.
    ['maxDistanceMiles=100&lat=51.456&lng=1.28', ['Fiesta']],
    ['text=RED%20fie', ['Fiesta']],
    ['text=vw', ['Golf']],
    ['text=crv', ['CR-V']],
    ['text=%C5%A0koda', ['Fabia']],
    ['text=g_lf', []],
    ['text=golf,diesel', ['Golf']],
  ])('filters by %s', async ([query, expectedModels], { context }) => {
    await createMarket(context);

    const listings = await searchAsBuyer(context, `sort=priceLow&${query}`);

    expect(listings.map(({ model }) => model)).toEqual(expectedModels);
  });

  it.for([
    ['latest', { model: 'Fiesta' }],
    ['priceHigh', { priceGbpPence: 2_500_000 }],
    ['mileageLow', { mileage: 10_000 }],
    ['yearHigh', { year: 2022 }],
    ['nearest', { town: 'Reading', distanceMiles: 0 }],
  ])('sorts by %s', async ([sort, expectedFirstListing], { context }) => {
    await createMarket(context);

    const listings = await searchAsBuyer(context, `sort=${sort}&${FROM_READING}`);

    expect(listings[0]).toMatchObject(expectedFirstListing);
  });

  it.for(LISTING_SORTS)(
    'returns each of 45 tied listings once when paging by %s',
    async (sort, { context }) => {
      await importRows(
        context,
        Array.from(
          { length: 45 },
          (_, index) => `A${index},Ford,Ka,2015,100,${1000 + (index % 2)},Petrol,Manual`,
        ),
      );
      const client = await createSignedInClient(context);

      const listingIds = [];
      let cursor = '';
      while (cursor !== null) {
        const page = (await client.get(`/v1/listings?sort=${sort}&${FROM_READING}&cursor=${cursor}`)).json();
        listingIds.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      }

      expect([listingIds.length, new Set(listingIds).size]).toEqual([45, 45]);
    },
  );

  it.for([
    'cursor=abc',
    'maxPriceGbpPence=',
    'maxPriceGbpPence=1e30',
    'text=%00',
    'sort=nearest',
    'maxDistanceMiles=10',
  ])('rejects %s', async (query, { context }) => {
    const client = await createSignedInClient(context);

    expectError(await client.get(`/v1/listings?${query}`), 400, 'validation_failed');
  });
});

it('counts the listings that match', async ({ context }) => {
  await createMarket(context);
  const client = await createSignedInClient(context);

  expect((await client.get('/v1/listings/count?gearbox=automatic')).json()).toEqual({ count: 2 });
});

it('lists the makes and models for sale in alphabetical order', async ({ context }) => {
  await createMarket(context);
  const client = await createSignedInClient(context);

  expect((await client.get('/v1/listings/makes')).json().items).toEqual([
    { name: 'Ford', models: ['Fiesta'] },
    { name: 'Honda', models: ['CR-V'] },
    { name: 'Skoda', models: ['Fabia'] },
    { name: 'Volkswagen', models: ['Golf'] },
  ]);
});
