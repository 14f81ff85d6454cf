import { screen } from '@testing-library/react-native';

import { buildMotTest, buildPage, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { buildListing, buildSaleListing, respondWithListings } from '../../../test/market';
import {
  advanceTimers,
  createTestApp,
  fillField,
  openMoreRow,
  pressButton,
  pressControl,
  renderApp,
  respondWithVehicles,
} from '../../../test/renderApp';
import { setFilter } from './services/listingFilters';

const SEARCH_ROUTE = 'GET /v1/listings';
const ENQUIRY_ROUTE = 'POST /v1/listings/golf/enquiries';
const GOLF_CARD = /^2021 Volkswagen Golf, £15,495, 52,000 miles/;

async function renderMarket(scriptApi = undefined) {
  const app = createTestApp();
  respondWithListings(app.api, [buildListing()]);
  scriptApi?.(app.api);
  await renderApp(app);
  await pressControl('tab', 'Market');
  return app;
}

async function renderEnquiry(scriptApi = undefined) {
  const app = await renderMarket(scriptApi);
  await pressButton(GOLF_CARD);
  await pressButton('Message seller');
  await fillField('Your name', 'Sam');
  return app;
}

describe('setFilter', () => {
  it('clears the model when the make changes', () => {
    expect(setFilter({ make: 'Ford', model: 'Ka' }, 'make', 'Kia')).toEqual({ make: 'Kia' });
  });

  it('clears the other end of a range that the new value inverts', () => {
    expect(setFilter({ maxYear: 2015 }, 'minYear', 2020)).toEqual({ minYear: 2020 });
  });
});

describe('the Market', () => {
  it('searches for the typed text', async () => {
    const { api } = await renderMarket();

    await fillField('Search make, model or colour', ' red golf ');
    await advanceTimers(500);

    expect(api.getRequests(SEARCH_ROUTE).at(-1).params.text).toBe('red golf');
  });

  it('sorts by the chosen order', async () => {
    const { api } = await renderMarket();

    await pressButton('Sort by: Latest');
    await pressControl('radio', 'Lowest price');

    expect(api.getRequests(SEARCH_ROUTE).at(-1).params.sort).toBe('priceLow');
  });

  it('counts the matches while filters are chosen', async () => {
    await renderMarket((api) =>
      api.respond('GET /v1/listings/count', ({ params }) => ({
        count: params.fuelType === 'diesel' ? 1_204 : 5_000,
      })),
    );

    await pressButton('Filters');
    await pressControl('radio', 'Diesel');

    expect(await screen.findByText('Show 1,204 cars')).toBeOnTheScreen();
  });

  it('clears a search that has no match', async () => {
    await renderMarket((api) =>
      api.respond(SEARCH_ROUTE, ({ params }) => buildPage(params.text ? [] : [buildListing()])),
    );
    await fillField('Search make, model or colour', 'tractor');

    await pressButton('Show all cars');

    expect(await screen.findByRole('button', { name: GOLF_CARD })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderMarket((api) =>
      api.respond(SEARCH_ROUTE, ({ params }) =>
        params.cursor
          ? buildPage([buildListing({ id: 'polo', model: 'Polo' })])
          : { items: [buildListing()], nextCursor: 'page-2' },
      ),
    );

    expect(await screen.findByText('2021 Volkswagen Polo')).toBeOnTheScreen();
  });

  it('shows a listing once when it is on two pages', async () => {
    await renderMarket((api) =>
      api.respond(SEARCH_ROUTE, ({ params }) =>
        params.cursor
          ? buildPage([buildListing(), buildListing({ id: 'polo', model: 'Polo' })])
          : { items: [buildListing()], nextCursor: 'page-2' },
      ),
    );

    await screen.findByText('2021 Volkswagen Polo');

    expect(screen.getAllByText('2021 Volkswagen Golf')).toHaveLength(1);
  });

  it('keeps the other saved cars when one is saved before they have loaded', async () => {
    const { api } = await renderMarket((api) => api.leavePending('GET /v1/saved-listings'));
    await screen.findByRole('button', { name: GOLF_CARD });
    api.respond('PUT /v1/saved-listings/golf');
    api.respond(
      'GET /v1/saved-listings',
      buildPage([buildListing(), buildListing({ id: 'polo', model: 'Polo' })]),
    );

    await pressControl('checkbox', 'Save 2021 Volkswagen Golf');
    await pressButton('Saved cars');

    expect(await screen.findByText('2021 Volkswagen Polo')).toBeOnTheScreen();
  });

  it('restores the heart when saving fails', async () => {
    await renderMarket((api) => api.failWithNetworkError('PUT /v1/saved-listings/golf'));

    await pressControl('checkbox', 'Save 2021 Volkswagen Golf');

    await screen.findByText(/We can't connect/);
    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });
});

describe('a listing', () => {
  it('shows its key facts before its details load', async () => {
    await renderMarket((api) => api.leavePending('GET /v1/listings/golf'));

    await pressButton(GOLF_CARD);

    expect(await screen.findByText('Hatchback')).toBeOnTheScreen();
  });

  it('warns when its mileage is below the last MOT reading', async () => {
    await renderMarket((api) => api.respond('GET /v1/listings/golf', buildListing({ mileage: 30_000 })));

    await pressButton(GOLF_CARD);

    expect(await screen.findByText(/lower than the 48,112 miles/)).toBeOnTheScreen();
  });

  it('lists the defects of an MOT test', async () => {
    const motTests = [buildMotTest({ defects: [{ severity: 'advisory', text: 'Front tyre worn' }] })];
    await renderMarket((api) => api.respond('GET /v1/listings/golf', buildListing({ motTests })));

    await pressButton(GOLF_CARD);

    expect(await screen.findByText('Front tyre worn')).toBeOnTheScreen();
  });

  it('can be reported', async () => {
    const { api } = await renderMarket((api) => api.respond('POST /v1/listings/golf/reports'));
    await pressButton(GOLF_CARD);

    await pressButton('Report this listing');
    await pressControl('radio', 'Already sold');
    await pressButton('Send report');

    expect(api.getRequests('POST /v1/listings/golf/reports')[0].body).toEqual({
      reason: 'sold',
      details: '',
    });
  });
});

describe('a long list', () => {
  it('renders only the first of 100 makes in the option sheet', async () => {
    const makes = Array.from({ length: 100 }, (_, index) => ({ name: `Make ${index}`, models: [] }));
    await renderMarket((api) => api.respond('GET /v1/listings/makes', buildPage(makes)));
    await pressButton('Filters');

    await pressButton('Make: Any');

    expect(await screen.findByText('Make 0')).toBeOnTheScreen();
    expect(screen.queryByText('Make 99')).toBeNull();
  });

  it('renders only the first of 100 vehicles to sell', async () => {
    const vehicles = Array.from({ length: 100 }, (_, index) =>
      buildVehicle({ id: `vehicle-${index}`, model: `Model ${index}` }),
    );
    await renderMarket((api) => respondWithVehicles(api, vehicles));

    await pressButton('List my car');

    expect(await screen.findByRole('button', { name: /^Ford Model 0, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Ford Model 99, / })).toBeNull();
  });
});

describe('an enquiry', () => {
  it("says that the buyer's address is sent", async () => {
    await renderEnquiry();

    expect(screen.getByText(/sam@example.com, goes with this message/)).toBeOnTheScreen();
  });

  it('offers a vehicle that is listed for part-exchange', async () => {
    const { api } = await renderEnquiry((api) =>
      api.respond('GET /v1/sale-listings', buildPage([buildSaleListing({ mode: 'partExchange' })])),
    );
    api.respond(ENQUIRY_ROUTE);

    await pressControl('radio', '2018 Ford Fiesta');
    await pressButton('Send message');

    expect(api.getRequests(ENQUIRY_ROUTE)[0].body.partExchangeVehicleId).toBe(VEHICLE_ID);
  });

  it('leads to a listing form with part-exchange chosen', async () => {
    await renderEnquiry((api) => {
      respondWithVehicles(api, [buildVehicle()]);
      api.leavePending(`GET /v1/vehicles/${VEHICLE_ID}/passport`);
      api.leavePending(`GET /v1/vehicles/${VEHICLE_ID}/checks`);
    });

    await pressButton(/^Part-exchanging/);
    await pressButton(/^Ford Fiesta, .*Not listed/);

    expect(await screen.findByRole('radio', { name: 'Part-exchange' })).toBeChecked();
  });

  it('is repeated unchanged, with its ID, after a failure', async () => {
    const { api } = await renderEnquiry((api) => api.failWithNetworkError(ENQUIRY_ROUTE));

    await pressButton('Send message');
    await advanceTimers(100);
    await pressButton('Send message');

    const [firstRequest, secondRequest] = api.getRequests(ENQUIRY_ROUTE);
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(firstRequest.body.id).toBeDefined();
  });
});

it('says in the Shop which adapters work', async () => {
  await renderApp();

  await openMoreRow(/^Shop/);

  expect(await screen.findByText(/Bluetooth Low Energy/)).toBeOnTheScreen();
});
