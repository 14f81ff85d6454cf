import { fillField, pressButton, waitForText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getVisibleText, restartApp, setOffline, waitForStoredText } from '../support/phone';
import { enterFuelEntry, openRecordsTab } from '../support/records';
import { addVehicle } from '../support/vehicles';

test('a second full fill gives the economy', async ({ api, page, openApp }) => {
  const vehicle = await addVehicle(api, 'AB12CDE');
  const firstFill = {
    date: '2026-01-05',
    mileage: 213_848,
    litres: 48,
    costGbpPence: 6_715,
    isFullTank: true,
  };
  await api.post(`/v1/vehicles/${vehicle.id}/fuel-entries`, firstFill);
  await openApp();
  await openRecordsTab(page, 'AB12 CDE');
  await enterFuelEntry(page, { mileage: '214269', litres: '53.8', total: '75.27' });

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Economy, 35.6 mpg' })).toBeVisible();
});

test('a record and its receipt made offline upload once after a restart', async ({ api, page, openApp }) => {
  const vehicle = await addVehicle(api, 'AB12CDE');
  const fetchJson = async (path) => (await api.get(`/v1/vehicles/${vehicle.id}${path}`)).data;
  await openApp();
  await waitForStoredText(page, 'AB12CDE');
  await setOffline(page, true);
  await pressButton(page, 'Add record (Golf)');
  await fillField(page, 'Garage', 'Abbey Tyres');
  await pressButton(page, 'Take a photo');
  await page.getByRole('button', { name: 'Open photo 1' }).waitFor();
  await pressButton(page, 'Save');
  await waitForStoredText(page, '/receipts/');

  await restartApp(page);
  await openRecordsTab(page, 'AB12 CDE');
  await waitForText(page, 'Waiting');
  await setOffline(page, false);

  await expect.poll(async () => (await fetchJson('/record-overview')).receipts).toHaveLength(1);
  expect((await fetchJson('/records')).items).toMatchObject([{ garage: 'Abbey Tyres' }]);
});

test('a record completes an overdue schedule item', async ({ api, page, openApp }) => {
  const vehicle = await addVehicle(api, 'AB12CDE');
  await api.put(`/v1/vehicles/${vehicle.id}/schedule-items/brakeFluid`, { intervalMonths: 24 });
  await openApp();
  await openRecordsTab(page, 'AB12 CDE');
  await pressButton(page, /^Brake fluid, Overdue/);
  await pressButton(page, 'Mark as done: Brake fluid');

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'In 2 years')).toBeVisible();
});
