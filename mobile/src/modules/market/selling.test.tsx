import { screen } from '@testing-library/react-native';

import { getFakeId } from '../../../../dev/fakes/FakeIdGenerator';
import { buildPage, buildVehicle, NOW, VEHICLE_ID } from '../../../test/builders';
import { buildSaleListing } from '../../../test/market';
import {
  createTestApp,
  fillField,
  openVehicleTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const VEHICLE_PATH = `/v1/vehicles/${VEHICLE_ID}`;
const SAVE_ROUTE = `PUT ${VEHICLE_PATH}/listing`;

async function renderSellTab(initialListing = undefined) {
  const app = createTestApp({ vehicles: [buildVehicle()] });
  let listing = initialListing;
  const updateListing = ({ body }) => (listing = buildSaleListing({ state: 'draft', ...listing, ...body }));
  app.api.respond('GET /v1/sale-listings', () => buildPage(listing ? [listing] : []));
  app.api.respond('GET /v1/listings/fiesta', () => listing);
  app.api.respond(SAVE_ROUTE, updateListing);
  app.api.respond(`${SAVE_ROUTE}/state`, updateListing);
  app.api.respondWithError(`GET ${VEHICLE_PATH}/passport`, 404, 'passport_not_owned');
  app.api.respond(`GET ${VEHICLE_PATH}/checks`, { checks: [], purchases: [] });

  await renderApp(app);
  await openVehicleTab('Sell');
  return app;
}

async function fillNewListing({ price = '7995', mileage = '55000' } = {}) {
  await pressButton('List my car');
  await fillField('Asking price', price);
  await fillField('Mileage', mileage);
  await pressControl('radio', 'Manual');
  await fillField('Postcode', 'rg1');
}

it.each(['£7,995', '7995.00'])('reads the price "%s" as 799,500 pence', async (price) => {
  const { api } = await renderSellTab();
  await fillNewListing({ price });

  await pressButton('Save and preview');

  expect(api.getRequests(SAVE_ROUTE)[0].body.priceGbpPence).toBe(799_500);
});

it('leaves an estimated mileage for the seller to enter', async () => {
  await renderSellTab();

  await pressButton('List my car');

  expect(await screen.findByLabelText('Mileage')).toHaveDisplayValue('');
});

it('names the gearbox when it is not chosen', async () => {
  await renderSellTab();
  await pressButton('List my car');

  await pressButton('Save and preview');

  expect(await screen.findByText('Choose a gearbox')).toBeOnTheScreen();
});

it('questions a mileage below the last MOT reading before saving', async () => {
  const { api } = await renderSellTab();
  await fillNewListing({ mileage: '5500' });

  await pressButton('Save and preview');

  expect(await screen.findByText(/recorded 48,112 miles/)).toBeOnTheScreen();
  expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('offers the price of an owned valuation', async () => {
  const { api } = await renderSellTab();
  const valuation = { code: 'valuation', result: { privateGbpPence: 725_000 }, fetchedAt: NOW };
  api.respond(`GET ${VEHICLE_PATH}/checks`, { checks: [valuation], purchases: [] });
  await pressButton('List my car');

  await pressButton('Use this price');

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('7250');
});

it('keeps the form and its photos after a failed upload', async () => {
  const { api } = await renderSellTab();
  api.failWithNetworkError(`${SAVE_ROUTE}/photos/${getFakeId(1)}`);
  await fillNewListing();
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Open photo 1' });

  await pressButton('Save and preview');

  await screen.findByText(/We can't connect/);
  expect(screen.getByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
});

it('moves the chosen cover photo to the front', async () => {
  const { api } = await renderSellTab(buildSaleListing());
  await pressButton('Edit listing');

  await pressButton('Change cover photo');
  await pressControl('radio', 'Photo 2');
  await pressButton('Save changes');

  expect(api.getRequests(SAVE_ROUTE)[0].body.photos).toEqual(['photo-2', 'photo-1']);
});

it('publishes a draft from its preview', async () => {
  await renderSellTab(buildSaleListing({ state: 'draft' }));

  await pressButton('Preview and publish');
  await pressButton('Publish listing');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

it('does not offer to publish a listing that was taken down', async () => {
  await renderSellTab(buildSaleListing({ state: 'withdrawn', isTakenDown: true }));

  await screen.findByText('Taken down');

  expect(screen.queryByText('Preview and publish')).toBeNull();
});

it('removes a sold car from the garage', async () => {
  const { api } = await renderSellTab();
  api.respond(`DELETE ${VEHICLE_PATH}`);

  await pressButton(/^I've sold this car/);
  await pressButton('Mark as sold');
  await pressButton("Yes, it's sold");

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});
