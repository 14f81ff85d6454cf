import type { Page } from 'playwright-core';

import { pressButton, selectTab, waitForText } from '../../support/actions';
import { configureFakes, setOffline } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

function buildScenario(
  name: string,
  performSteps: (page: Page) => Promise<void>,
  expectedText: string,
): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: async ({ api, page }) => {
      await addVehicle(api, 'AB18CDE');
      await configureFakes(page, ({ documentPicker, photoPicker }) => {
        photoPicker.source.subject = 'receipt';
        // The server rejects this file.
        documentPicker.documents.pdf = { name: 'Invoice.pdf', text: 'damaged' };
      });
    },
    steps: async ({ page }) => {
      await pressButton(page, 'Add record (Fiesta)');
      await pressButton(page, 'Choose from library');
      await pressButton(page, 'Attach a PDF');
      await waitForText(page, 'Invoice');
      await performSteps(page);
      await waitForText(page, expectedText);
    },
  };
}

async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.camera.promptResult = 'denied';
  });
  await pressButton(page, 'Take a photo');
}

async function saveOffline(page: Page): Promise<void> {
  await setOffline(page, true);
  await pressButton(page, /^Save/);
  await selectTab(page, 'More');
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

async function openWaitingUploads(page: Page): Promise<void> {
  await saveOffline(page);
  await pressButton(page, 'See uploads');
}

async function openRejectedUpload(page: Page): Promise<void> {
  await openWaitingUploads(page);
  await setOffline(page, false);
}

async function discardRejectedUpload(page: Page): Promise<void> {
  await openRejectedUpload(page);
  await pressButton(page, /^Discard: /);
  await pressButton(page, 'Discard');
}

async function startSignOut(page: Page): Promise<void> {
  await saveOffline(page);
  await pressButton(page, /^Settings/);
  await pressButton(page, 'Sign out');
}

export const scenarios: Scenario[] = [
  buildScenario('attachments', async () => {}, 'Invoice'),
  buildScenario('camera-denied', denyCamera, 'Camera access is off'),
  buildScenario('photo-viewer', (page) => pressButton(page, 'Open photo 1'), 'Photo 1 of 1'),
  buildScenario('notice', saveOffline, 'waiting to upload'),
  buildScenario('waiting', openWaitingUploads, 'Everything here is saved'),
  buildScenario('rejected', openRejectedUpload, "We can't read that file"),
  buildScenario('all-uploaded', discardRejectedUpload, 'All uploaded'),
  buildScenario('sign-out-warning', startSignOut, "haven't uploaded"),
];
