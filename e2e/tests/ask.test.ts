import { pressButton } from '../support/actions';
import { addPlusVehicle, openAskTab, sendQuestion } from '../support/ask';
import { setPlan } from '../support/billing';
import { openDiagnostics, pairAdapter } from '../support/diagnostics';
import { expect, test } from '../support/fixtures';
import { getVisibleText, restartApp, setOffline, waitForStoredText } from '../support/phone';
import { addVehicle } from '../support/vehicles';

test('keeps a reply readable offline, with the input disabled', async ({ api, page, openApp }) => {
  await addPlusVehicle(api);
  await openApp();
  await openAskTab(page);
  await sendQuestion(page, 'whens my mto due');
  await waitForStoredText(page, 'The MOT is due on');

  await setOffline(page, true);
  await restartApp(page);
  await openAskTab(page);

  await expect(getVisibleText(page, /^The MOT is due on .*, in 20 days/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your question' })).not.toBeEditable();
});

test('leads from a fault code through its answer to a garage', async ({ api, page, openApp }) => {
  await setPlan(api, 'premium');
  await addVehicle(api, 'AB18CDE');
  await openApp();
  await openDiagnostics(page);
  await pairAdapter(page);
  await pressButton(page, /^P0301/);

  await pressButton(page, 'Ask about this code');
  await expect(getVisibleText(page, /^P0301: Cylinder 1 misfire/)).toBeVisible();
  await pressButton(page, 'Find a garage');

  await expect(page.getByRole('heading', { name: 'Choose a garage' })).toBeVisible();
});
