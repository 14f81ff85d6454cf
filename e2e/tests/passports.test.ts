import { findAccessibilityViolations } from '../screenshots/accessibility';
import { pressButton, waitForText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { addVehicleWithPassport, createShareUrl, openPassport } from '../support/passports';

test('acceptance 11: the old link shows "No longer available" after a revoke', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicleWithPassport(api, 'EV22TKO');
  await openApp();
  await openPassport(page, 'EV22 TKO');
  await pressButton(page, 'Share Passport');
  await pressButton(page, /^Copy link/);
  const shareUrl = await page.evaluate(() => window.previewServices.clipboard.text);
  await expect(await page.request.get(shareUrl)).toBeOK();

  await pressButton(page, /^Revoke link/);
  await pressButton(page, 'Revoke');
  await waitForText(page, 'Link revoked');
  await page.goto(shareUrl);

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});

test('the public page has no serious accessibility violation in either colour scheme', async ({
  api,
  page,
}) => {
  await page.goto(await createShareUrl(api, 'PH69EVV'));
  await expect(page.getByRole('heading', { name: 'MOT history' })).toBeVisible();

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect(await findAccessibilityViolations(page), colorScheme).toEqual([]);
  }
});

test('the public page does not overflow a viewport 320 wide', async ({ api, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(await createShareUrl(api, 'PH69EVV'));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
