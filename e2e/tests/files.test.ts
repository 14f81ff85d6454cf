import { pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { restartApp } from '../support/phone';
import { openRecordsTab } from '../support/records';
import { addVehicle } from '../support/vehicles';

test('a photo that is not on the phone is loaded from the server', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB18CDE');
  await openApp();
  await pressButton(page, 'Add record (Fiesta)');
  await pressButton(page, 'Take a photo');
  const photoTile = page.getByRole('button', { name: 'Open photo 1' });
  await photoTile.waitFor();
  await Promise.all([page.waitForResponse(/\/receipts\//), pressButton(page, /^Save/)]);
  await page.evaluate(() => window.previewServices.fileStore.deleteDirectory('account'));

  await restartApp(page);
  await openRecordsTab(page, 'AB18 CDE');
  await pressButton(page, /^Service, /);

  await expect(photoTile.locator('img')).toHaveJSProperty('naturalWidth', 720);
});
