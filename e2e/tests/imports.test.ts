import { pressButton, selectTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';
import { getVisibleText } from '../support/phone';
import { openRecordsTab } from '../support/records';
import { addVehicle } from '../support/vehicles';

async function readSharedFile(page) {
  const uri = await page.waitForFunction(() => window.previewServices.shareSheet.sharedFiles[0]?.uri);
  return (await fetch(await uri.jsonValue())).text();
}

test('an imported spreadsheet appears in the timeline', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();
  await openRecordsTab(page, 'AB12 CDE');

  await chooseImportFile(
    page,
    `Date;Work done;Cost\n${new Date(Date.now() - 86_400_000).toISOString()};New alternator;£648,75`,
  );
  await pressButton(page, 'Import 1 record');
  await pressButton(page, 'See records');

  await expect(getVisibleText(page, 'New alternator')).toBeVisible();
});

test("Settings shares the account's data as JSON", async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB12CDE');
  await openApp();
  await selectTab(page, 'More');
  await pressButton(page, /^Settings/);

  await pressButton(page, /^Export your data/);

  expect(JSON.parse(await readSharedFile(page)).vehicles).toMatchObject([{ registration: 'AB12CDE' }]);
});
