import { fillField, openVehicle, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getVisibleText, restartApp, setOffline, waitForStoredText } from '../support/phone';
import { addVehicle } from '../support/vehicles';

function getVehicleCard(page) {
  return page.getByRole('button', { name: 'Volkswagen Golf, AB12 CDE' });
}

async function lookUpRegistration(page, registration) {
  await pressButton(page, 'Add a car');
  await fillField(page, 'Registration', registration);
  await pressButton(page, 'Find my car');
}

async function editField(page, label, text) {
  await openVehicle(page, 'AB12 CDE');
  await pressButton(page, 'Edit car');
  await fillField(page, label, text);
  await pressButton(page, 'Save changes');
}

async function goOfflineWithCachedGarage(page) {
  await waitForStoredText(page, 'motDue');
  await setOffline(page, true);
}

test('acceptance 1: an empty Garage shows "Add your first car"', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByRole('heading', { name: 'Add your first car' })).toBeVisible();
});

test('acceptance 2: "ab12 cde" is saved as AB12CDE with its MOT history', async ({ api, page, openApp }) => {
  await openApp();

  await lookUpRegistration(page, 'ab12 cde');
  await pressButton(page, 'Add to my garage');

  await expect(page.getByRole('heading', { name: 'MOT history' })).toBeVisible();
  await expect(getVisibleText(page, '88,410 miles')).toBeVisible();
  const response = await api.get('/v1/vehicles');
  expect(response.data.items).toMatchObject([{ registration: 'AB12CDE' }]);
});

test('acceptance 3: a repeated registration shows "Already in your garage"', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();

  await lookUpRegistration(page, 'ab12 cde');

  await expect(getVisibleText(page, 'Already in your garage')).toBeVisible();
});

test('acceptance 5: editing only the colour preserves the model', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();

  await editField(page, 'Colour', 'Green');

  await expect(getVisibleText(page, 'Green')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Volkswagen Golf' })).toBeVisible();
});

test('acceptance 6: changing the renewal date preserves the policy number', async ({
  api,
  page,
  openApp,
}) => {
  const vehicle = await addVehicle(api, 'AB12CDE');
  await api.patch(`/v1/vehicles/${vehicle.id}`, {
    insuranceRenewal: '2027-03-01',
    insurancePolicyNo: 'PX-4471',
  });
  await openApp();

  await editField(page, 'Renewal date', '14/09/2027');

  await expect(getVisibleText(page, '14 Sep 2027').first()).toBeVisible();
  await expect(getVisibleText(page, 'PX-4471')).toBeVisible();
});

test('acceptance 12: the Garage stays readable in aeroplane mode', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();

  await goOfflineWithCachedGarage(page);

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getVehicleCard(page)).toBeVisible();
});

test('acceptance 12: the Garage loads from the cache on a cold start offline', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();
  await goOfflineWithCachedGarage(page);

  await restartApp(page);

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getVehicleCard(page)).toBeVisible();
});
