import { countDaysBetween } from '@tickover/contracts/common';

import { pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { configureFakes } from '../support/phone';
import { addVehicle } from '../support/vehicles';

/** The fake register dates this vehicle's MOT expiry 20 days from today. */
const MOT_DUE_IN_20_DAYS = 'AB12CDE';

function getLeadDays(reminders, dueDate) {
  return reminders
    .map(({ sendAt }) => countDaysBetween(sendAt.slice(0, 10), dueDate))
    .sort((first, second) => second - first);
}

async function listMotNotifications(page) {
  const notifications = await page.evaluate(() => window.previewServices.notifier.listScheduledReminders());
  return notifications.filter(({ title }) => title.includes('MOT'));
}

test('acceptance 4: an MOT due in 20 days has reminders for 7 and 1 days, and none for 30', async ({
  api,
}) => {
  const vehicle = await addVehicle(api, MOT_DUE_IN_20_DAYS);

  const response = await api.get(`/v1/vehicles/${vehicle.id}/reminders`);

  const motReminders = response.data.items.filter(({ kind }) => kind === 'mot');
  expect(getLeadDays(motReminders, vehicle.motDue)).toEqual([7, 1]);
});

test("schedules the server's reminders as notifications on the phone", async ({ api, page, openApp }) => {
  const vehicle = await addVehicle(api, MOT_DUE_IN_20_DAYS);

  await openApp();

  await expect
    .poll(async () => getLeadDays(await listMotNotifications(page), vehicle.motDue))
    .toEqual([7, 1]);
});

test('requests the notification permission when the owner turns reminders on', async ({
  api,
  page,
  openApp,
}) => {
  await addVehicle(api, MOT_DUE_IN_20_DAYS);
  await configureFakes(page, ({ notifier }) => {
    notifier.permissionStatus = 'undetermined';
  });
  await openApp();

  await pressButton(page, 'Turn on reminders');

  await expect
    .poll(() => page.evaluate(() => window.previewServices.notifier.permissionStatus))
    .toBe('granted');
});
