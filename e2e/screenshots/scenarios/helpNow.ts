import { MS_PER_DAY } from '@tickover/contracts/common';
import type { Page } from 'playwright-core';

import { fillField, pressButton, selectTab, waitForText } from '../../support/actions';
import { setPlan } from '../../support/billing';
import { startIncidentFlow, takeAccidentPhotos } from '../../support/helpNow';
import { setOffline, waitForStoredText } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario, ScenarioContext } from '../scenario';

/** The name of a button to press, or any other action. */
type Action = string | RegExp | ((page: Page) => Promise<unknown>);

async function createDriverData({ api }: ScenarioContext, trialAgeDays?: number) {
  const vehicle = await addVehicle(api, 'AB18CDE');
  await api.patch(`/v1/vehicles/${vehicle.id}`, {
    insurerName: 'Harbour Mutual',
    insurerPhone: '0808 157 0192',
    insurancePolicyNo: 'PX-4471902',
  });
  await api.post('/v1/emergency-contacts', {
    name: 'Priya Shah',
    phone: '07700 900123',
    relation: 'Partner',
  });
  await api.put('/v1/breakdown-cover', {
    providerName: 'Roadside Club',
    phone: '0808 157 0500',
    membershipNo: '6354 0127',
  });
  if (trialAgeDays)
    await setPlan(api, 'free', new Date(Date.now() - trialAgeDays * MS_PER_DAY).toISOString());
}

function buildOwnerScenario(name: string, actions: Action[], expectedText: string | RegExp): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await selectTab(page, 'Help Now');
      for (const action of actions)
        await (typeof action === 'function' ? action(page) : pressButton(page, action));
      await waitForText(page, expectedText);
    },
  };
}

function buildFlowScenario(
  name: string,
  actions: Action[],
  expectedText: string | RegExp,
  trialAgeDays?: number,
): Scenario {
  return {
    ...buildOwnerScenario(name, actions, expectedText),
    login: 'newUser',
    arrange: (context) => createDriverData(context, trialAgeDays),
  };
}

async function goOffline(page: Page) {
  await waitForStoredText(page, 'Roadside Club');
  await waitForStoredText(page, 'AB18CDE');
  await setOffline(page, true);
}

async function denyPermissions(page: Page) {
  await page.evaluate(() => {
    window.previewServices.locator.promptResult = 'denied';
    window.previewServices.camera.promptResult = 'denied';
  });
}

async function setApproximatePosition(page: Page) {
  await page.evaluate(() => {
    const position = { lat: 51.45, lng: -0.97, accuracyMetres: 3_000 };
    window.previewServices.locator.result = { status: 'found', position };
  });
}

async function lookUpOtherVehicle(page: Page) {
  await pressButton(page, 'Other vehicle');
  await fillField(page, 'Their registration', 'ab12 cde');
  await pressButton(page, 'Look it up');
}

const startBreakdown = (page: Page) => startIncidentFlow(page, 'Breakdown');
const startAccident = (page: Page) => startIncidentFlow(page, 'Accident');
const advanceOneHour = (page: Page) => page.clock.setSystemTime(Date.now() + 3_600_000);
const reportInjury = (page: Page) => page.getByRole('radio', { name: 'Someone is hurt' }).click();

export const scenarios: Scenario[] = [
  buildOwnerScenario('home', [], '2 reports'),
  { ...buildOwnerScenario('home-no-car', [], 'Free for 14 days'), login: 'buyer@example.com' },
  buildFlowScenario('home-trial-ending', [startAccident, 'Back'], 'Tap to carry on', 12),
  buildFlowScenario('locked', [startBreakdown], 'With Basic', 20),
  buildFlowScenario('get-safe', [/^Breakdown, /], 'Wait behind the barrier'),
  buildFlowScenario('recovery', [startBreakdown], /miles? · /),
  buildFlowScenario('recovery-location-denied', [denyPermissions, startBreakdown], 'Location is off'),
  buildFlowScenario('recovery-offline', [goOffline, startBreakdown], 'without a connection'),
  buildFlowScenario('recovery-approximate', [setApproximatePosition, startBreakdown], 'rough position'),
  buildFlowScenario(
    'recovery-reopened',
    [startBreakdown, 'Back', advanceOneHour, /^Breakdown, /],
    'Update location',
  ),
  buildFlowScenario('recovery-change-location', [startBreakdown, 'Change location'], 'Remove location'),
  buildFlowScenario('notify', [startBreakdown, /^Notify contacts/], 'maps.google.com'),
  buildOwnerScenario('accident-advice', [/^After an accident/], 'Give your details'),
  buildFlowScenario('checklist', [startAccident], '0 of 9 steps'),
  buildFlowScenario('injuries', [startAccident, 'Injuries', reportInjury], 'Who is hurt'),
  buildFlowScenario('photos', [startAccident, (page) => takeAccidentPhotos(page, 2)], /^Taken /),
  buildFlowScenario('camera', [startAccident, 'Photos', 'Take photos', 'Take photo'], '1 photo saved'),
  buildFlowScenario(
    'camera-denied',
    [denyPermissions, startAccident, 'Photos', 'Take photos'],
    'Camera access is off',
  ),
  buildFlowScenario('other-vehicle', [startAccident, lookUpOtherVehicle], 'Volkswagen Golf'),
  buildFlowScenario(
    'other-vehicle-offline',
    [goOffline, startAccident, lookUpOtherVehicle],
    'Registration saved',
  ),
  buildFlowScenario('other-driver', [startAccident, 'Other driver'], 'Their name'),
  buildFlowScenario('own-details', [startAccident, 'Your details'], 'Your policy number'),
  {
    ...buildFlowScenario('own-details-two-cars', [startAccident, 'Your details'], 'Wrong car?'),
    arrange: async (context) => {
      await createDriverData(context);
      await addVehicle(context.api, 'EV22TKO');
    },
  },
  buildFlowScenario('witnesses', [startAccident, 'Witnesses'], 'Name of witness 1'),
  buildFlowScenario('when-and-where', [startAccident, /^When and where/], 'Accurate to'),
  buildFlowScenario('police', [startAccident, 'Police'], 'Police reference'),
  buildFlowScenario('notes', [startAccident, 'What happened'], 'Speed, direction'),
  buildOwnerScenario('report', [/^Incident reports/, /^Accident, \d/], 'Volkswagen Golf'),
  buildFlowScenario(
    'report-offline',
    [goOffline, startAccident, 'Finish and see report'],
    'waiting to upload',
  ),
  buildOwnerScenario('report-breakdown', [/^Incident reports/, /^Breakdown, \d/], 'RG7 4AB'),
  buildOwnerScenario(
    'report-delete',
    [/^Incident reports/, /^Breakdown, \d/, 'Delete report'],
    'Delete this report?',
  ),
  buildOwnerScenario('reports', [/^Incident reports/], '4 photos'),
  buildFlowScenario('reports-empty', [/^Incident reports/], 'No reports'),
  buildOwnerScenario('cover', ['Edit breakdown cover'], 'Remove cover'),
  buildOwnerScenario('contacts', [/^Emergency contacts/], 'Priya Shah'),
  buildOwnerScenario('contact-edit', [/^Emergency contacts/, 'Edit Priya Shah'], 'Delete contact'),
  {
    ...buildOwnerScenario('contacts-empty', [/^Emergency contacts/], 'Who should know?'),
    login: 'buyer@example.com',
  },
];
