import sharp from 'sharp';

import { fillField, pressButton, selectTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { startIncidentFlow, takeAccidentPhotos } from '../support/helpNow';
import { getVisibleText, restartApp, setOffline, waitForStoredText } from '../support/phone';
import { addVehicle } from '../support/vehicles';

const MAX_REPORT_BYTES = 5_000_000;

/** Noise at the size and quality that a phone embeds. It compresses worse than a photo. */
async function createNoiseDataUri() {
  const noise = { type: 'gaussian', mean: 128, sigma: 25 };
  const jpeg = await sharp({ create: { width: 1024, height: 768, channels: 3, noise } })
    .jpeg({ quality: 60 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

test('acceptance 9: shows the 999 banner first, and local recovery above nationwide', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, 'AB18CDE');
  await openApp();

  await selectTab(page, 'Help Now');
  await expect(page.getByRole('heading').first()).toHaveText('In an emergency call 999 first');
  await startIncidentFlow(page, 'Breakdown');

  await expect(page.getByRole('button', { name: /^Call / })).toContainText([
    '999',
    /miles? · /,
    /^AA/,
    /^RAC/,
    /^Green Flag/,
  ]);
});

test('acceptance 10: shows the capture time of each photo in the report', async ({ api, page, openApp }) => {
  await addVehicle(api, 'AB18CDE');
  await openApp();
  await startIncidentFlow(page, 'Accident');

  await takeAccidentPhotos(page, 2);
  await pressButton(page, 'Back');
  await pressButton(page, 'Finish and see report');

  await expect(getVisibleText(page, /^Taken \d{1,2}\s\w{3} \d{4}, \d\d:\d\d$/)).toHaveCount(2);
});

test('uploads an offline accident whole and once after a restart and the removal of its vehicle', async ({
  api,
  page,
  openApp,
}) => {
  const vehicle = await addVehicle(api, 'AB18CDE');
  await openApp();
  await waitForStoredText(page, 'AB18CDE');
  await setOffline(page, true);
  await startIncidentFlow(page, 'Accident');
  await takeAccidentPhotos(page, 2);

  await restartApp(page);
  await pressButton(page, 'What happened');
  await fillField(page, 'Notes', 'Hit from behind');
  await api.delete(`/v1/vehicles/${vehicle.id}`);
  await setOffline(page, false);

  await expect
    .poll(async () => (await api.get('/v1/incidents')).data.items)
    .toMatchObject([
      {
        vehicle: { registration: 'AB18CDE' },
        notes: 'Hit from behind',
        photos: [{ subject: 'scene' }, { subject: 'ownDamage' }],
      },
    ]);
});

test('prints a report with 12 photos in under 5 MB', async ({ browser, page, openApp }) => {
  await openApp();
  await startIncidentFlow(page, 'Accident');
  await takeAccidentPhotos(page, 12);
  await pressButton(page, 'Back');
  await pressButton(page, 'Finish and see report');
  await pressButton(page, 'Share as PDF');
  const htmlHandle = await page.waitForFunction(() => window.previewServices.pdfPrinter.printedHtml[0]);

  const printPage = await browser.newPage();
  await printPage.setContent(await htmlHandle.jsonValue());
  const images = await printPage.locator('img').all();
  for (const image of images) {
    await image.evaluate(
      (element, src) => Object.assign(element, { src }).decode(),
      await createNoiseDataUri(),
    );
  }
  const pdf = await printPage.pdf({ format: 'A4' });
  await printPage.close();

  expect(images).toHaveLength(12);
  expect(pdf.length).toBeLessThan(MAX_REPORT_BYTES);
});
