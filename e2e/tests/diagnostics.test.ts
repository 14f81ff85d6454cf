import { pressButton, waitForText } from '../support/actions';
import { buyPlan, setPlan } from '../support/billing';
import { openDiagnostics, pairAdapter } from '../support/diagnostics';
import { expect, test } from '../support/fixtures';
import { getVisibleText, setOffline, waitForStoredText } from '../support/phone';
import { addVehicle } from '../support/vehicles';

test('acceptance 8: a Plus user sees the upgrade prompt, and pairing starts after buying Premium', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, 'AB18CDE');
  await setPlan(api, 'plus');
  await openApp();
  await openDiagnostics(page);
  await expect(getVisibleText(page, /^With Premium/)).toBeVisible();

  await pressButton(page, 'See plans');
  await buyPlan(page, 'Premium');

  await expect(getVisibleText(page, 'Looking for your adapter')).toBeVisible();
});

test('uploads codes that were cleared offline, after a restart', async ({ api, page, openApp }) => {
  const vehicle = await addVehicle(api, 'AB18CDE');
  await setPlan(api, 'premium');
  await openApp();
  await openDiagnostics(page);
  await pairAdapter(page);
  await setOffline(page, true);
  await pressButton(page, 'Clear fault codes');
  await pressButton(page, 'Clear codes');
  await waitForText(page, 'No fault codes');
  await waitForStoredText(page, 'P0301');

  await setOffline(page, false);
  await page.reload();

  await expect(async () => {
    const response = await api.get(`/v1/vehicles/${vehicle.id}/obd-sessions`);
    expect(response.data.items).toMatchObject([
      { faultCodes: ['P0301', 'P0171'], freezeFrame: { faultCode: 'P0301' } },
    ]);
  }).toPass({ timeout: 15_000 });
});
