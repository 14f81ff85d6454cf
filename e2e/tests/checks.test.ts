import { pressButton, waitForText } from '../support/actions';
import { openChecksStore } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { getVisibleText, restartApp, setOffline, waitForStoredText } from '../support/phone';
import { addVehicle } from '../support/vehicles';

async function pressBuyHistory(page) {
  await pressButton(page, /^Full history/);
  await pressButton(page, 'Buy for £9.99');
}

test('acceptance 7: a free user buys the history check and sees its four rows', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();
  await openChecksStore(page, 'AB12 CDE');

  await pressBuyHistory(page);
  await pressButton(page, 'Pay £9.99');

  for (const name of ['Write-off', 'Theft', 'Finance', 'Import']) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('acceptance 12: Buy shows an offline message in aeroplane mode', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();
  await waitForStoredText(page, 'motDue');
  await setOffline(page, true);
  await restartApp(page);
  await openChecksStore(page, 'AB12 CDE');

  await pressBuyHistory(page);

  await expect(getVisibleText(page, "You're offline. Connect to buy.")).toBeVisible();
});

test('a pending payment completes at the next launch, for the right vehicle', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, 'AB12CDE');
  await addVehicle(api, 'LO15WER');
  await openApp();
  await openChecksStore(page, 'LO15 WER');
  await pressBuyHistory(page);
  await pressButton(page, 'Leave pending');
  await waitForText(page, 'waiting for approval');

  await restartApp(page);
  await openChecksStore(page, 'LO15 WER');

  await expect(page.getByRole('button', { name: 'Full history, 4 warnings found' })).toBeVisible();
});

test('a Passport opens with its checks after the payment', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();
  await openChecksStore(page, 'AB12 CDE');

  await pressButton(page, 'Get Passport');
  await pressButton(page, 'Buy for £19.99');
  await pressButton(page, 'Pay £19.99');

  await expect(getVisibleText(page, 'All recalls fixed').first()).toBeVisible();
});
