import { fillField, pressButton, selectOption, selectTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  addVehicleToSell,
  fillListingForm,
  openSellTab,
  publishListing,
  searchMarket,
} from '../support/market';
import { getVisibleText } from '../support/phone';
import { createApiClient, createSession, createUniqueEmail } from '../support/users';

async function createOtherUser({ defaults: { baseURL } }) {
  const { token, user } = await createSession(baseURL, createUniqueEmail());
  return { email: user.email, api: createApiClient(baseURL, token) };
}

test('a car listed with a photo at "£7,995" is in another user\'s filtered search', async ({
  api,
  page,
  openApp,
}) => {
  const buyer = await createOtherUser(api);
  await addVehicleToSell(api, 'Saab', '9-3');
  await openApp();

  await selectTab(page, 'Market');
  await pressButton(page, 'List my car');
  await pressButton(page, /^Saab 9-3, .*Not listed/);
  await pressButton(page, 'Take a photo');
  await expect(getVisibleText(page, '1 of 12')).toBeVisible();
  await fillListingForm(page, { price: '£7,995' });
  await pressButton(page, 'Save and preview');
  await pressButton(page, 'Publish listing');
  await expect(getVisibleText(page, 'Your listing is live')).toBeVisible();

  const { data } = await buyer.api.get('/v1/listings?make=Saab&maxPriceGbpPence=799500');
  expect(data.items).toMatchObject([{ priceGbpPence: 799_500, photos: [expect.any(String)] }]);
});

test("finds another user's car with the make filter", async ({ api, page, openApp }) => {
  const seller = await createOtherUser(api);
  await publishListing(seller.api, 'Subaru', 'Impreza');
  await openApp();

  await selectTab(page, 'Market');
  await pressButton(page, 'Filters');
  await pressButton(page, 'Make: Any');
  await selectOption(page, 'Subaru');
  await pressButton(page, 'Show 1 car');

  await expect(page.getByRole('button', { name: /^\d{4} .*, £/ })).toHaveText([/Subaru Impreza/]);
});

test("an enquiry reaches the seller's inbox", async ({ api, page, openApp }) => {
  const seller = await createOtherUser(api);
  await publishListing(seller.api, 'Suzuki', 'Swift');
  await openApp();

  await searchMarket(page, 'suzuki');
  await pressButton(page, /Suzuki Swift, £/);
  await pressButton(page, 'Message seller');
  await fillField(page, 'Your name', 'Sam');
  await fillField(page, 'Message', 'Can I see it on Saturday?');
  await pressButton(page, 'Send message');

  const readNewestEmail = async () =>
    (await api.get('/dev/emails', { params: { to: seller.email } })).data[0].text;
  await expect.poll(readNewestEmail).toContain('Can I see it on Saturday?');
});

test('a withdrawn listing and its photos are gone for others', async ({ api, page, openApp }) => {
  const buyer = await createOtherUser(api);
  const { id, photos } = await publishListing(api, 'Dacia', 'Sandero');
  const paths = [`/v1/listings/${id}`, `/v1/listings/${id}/photos/${photos[0]}`];
  const getStatuses = () =>
    Promise.all(paths.map(async (path) => (await buyer.api.get(path, { validateStatus: null })).status));
  expect(await getStatuses()).toEqual([200, 200]);
  await openApp();

  await openSellTab(page, 'Dacia Sandero');
  await pressButton(page, 'Withdraw listing');
  await pressButton(page, 'Withdraw');
  await expect(getVisibleText(page, 'Listing withdrawn')).toBeVisible();

  expect(await getStatuses()).toEqual([404, 404]);
});

test('a removed car leaves the search results already on the screen', async ({ api, page, openApp }) => {
  await publishListing(api, 'Lancia', 'Delta');
  await openApp();
  await searchMarket(page, 'lancia');
  await expect(page.getByRole('button', { name: /^\d{4} .*, £/ })).toHaveText([/Lancia Delta/]);

  await selectTab(page, 'Garage');
  await pressButton(page, /^Lancia Delta, /);
  await pressButton(page, 'Remove this car');
  await pressButton(page, 'Remove car');
  await selectTab(page, 'Market');

  await expect(getVisibleText(page, 'No cars match')).toBeVisible();
});

test('says that a car withdrawn since the search is no longer for sale', async ({ api, page, openApp }) => {
  const seller = await createOtherUser(api);
  const { vehicleId } = await publishListing(seller.api, 'Renault', 'Clio');
  await openApp();
  await searchMarket(page, 'renault');
  await expect(page.getByRole('button', { name: /^\d{4} .*, £/ })).toHaveText([/Renault Clio/]);

  await seller.api.put(`/v1/vehicles/${vehicleId}/listing/state`, { state: 'withdrawn' });
  await pressButton(page, /Renault Clio, £/);

  await expect(page.getByRole('heading', { name: 'No longer for sale' })).toBeVisible();
});
