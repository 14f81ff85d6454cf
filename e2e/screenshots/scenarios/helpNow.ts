import { MS_PER_DAY } from '@tickover/contracts/common';
import { MAX_INCIDENT_PHOTOS } from '@tickover/contracts/helpNow';
import type { Page } from 'playwright-core';

import { fillField, pressButton, selectOption, selectTab, waitForText } from '../../support/actions';
import { buyPlan, setPlan } from '../../support/billing';
import { respondWithNoItems } from '../../support/network';
import { startIncidentFlow, takeAccidentPhotos } from '../../support/helpNow';
import { setOffline, waitForStoredText } from '../../support/phone';
import { addVehicle } from '../../support/vehicles';
import type { Scenario, ScenarioContext } from '../scenario';
import { runSteps, type Step } from '../steps';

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

function buildOwnerScenario(name: string, steps: Step[], expectedText: string | RegExp): Scenario {
  return {
    name,
    login: 'owner@example.com',
    steps: async ({ page }) => {
      await selectTab(page, 'Help Now');
      await runSteps(page, steps);
      await waitForText(page, expectedText);
    },
  };
}

function buildFlowScenario(
  name: string,
  steps: Step[],
  expectedText: string | RegExp,
  trialAgeDays?: number,
): Scenario {
  return {
    ...buildOwnerScenario(name, steps, expectedText),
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

async function disableTexts(page: Page) {
  await page.evaluate(() => {
    window.previewServices.smsComposer.result = 'unavailable';
  });
}

async function disableCamera(page: Page) {
  await page.evaluate(() => {
    window.previewServices.camera.canStart = false;
  });
}

/** Reconnects after the list has become stale, so that the app fetches it again and finds it empty. */
async function deleteReportsElsewhere(page: Page) {
  await respondWithNoItems(page, '**/v1/incidents*');
  await setOffline(page, true);
  await advanceOneHour(page);
  await setOffline(page, false);
}

async function lookUpOtherVehicle(page: Page, registration = 'ab12 cde') {
  await pressButton(page, 'Other vehicle');
  await fillField(page, 'Their registration', registration);
  await pressButton(page, 'Look it up');
}

const startBreakdown = (page: Page) => startIncidentFlow(page, 'Breakdown');
const startAccident = (page: Page) => startIncidentFlow(page, 'Accident');
const advanceOneHour = (page: Page) => page.clock.setSystemTime(Date.now() + 3_600_000);
const reportInjury = (page: Page) => selectOption(page, 'Someone is hurt');
const enterPostcode = (page: Page) => fillField(page, 'Postcode', 'rg1 1aa');
const removeProviders = (page: Page) => respondWithNoItems(page, '**/v1/providers?*');

function addSecondVehicle(scenario: Scenario): Scenario {
  return {
    ...scenario,
    arrange: async (context) => {
      await scenario.arrange?.(context);
      await addVehicle(context.api, 'EV22TKO');
    },
  };
}

export const scenarios: Scenario[] = [
  buildOwnerScenario('home', [], '2 reports'),
  { ...buildOwnerScenario('home-no-car', [], 'Free for 14 days'), login: 'buyer@example.com' },
  buildFlowScenario('home-trial-ending', [startAccident, 'Back'], 'Tap to carry on', 12),
  buildFlowScenario('home-trial-ended', [], 'Your free trial has ended', 20),
  buildFlowScenario('locked', [startBreakdown], 'With Basic', 20),
  buildFlowScenario('locked-accident', [startAccident], 'With Basic', 20),
  buildFlowScenario(
    'unlocked',
    [startAccident, 'See plans', (page) => buyPlan(page, 'Basic')],
    'Help Now is ready',
    20,
  ),
  buildFlowScenario('get-safe', [/^Breakdown, /], 'Wait behind the barrier'),
  buildFlowScenario(
    'get-safe-other-road',
    [/^Breakdown, /, (page) => selectOption(page, 'Other road')],
    'Pull over',
  ),
  buildFlowScenario('recovery', [startBreakdown], /miles? · /),
  addSecondVehicle(
    buildFlowScenario(
      'recovery-postcode-two-cars',
      [denyPermissions, startBreakdown, enterPostcode, 'Use this postcode'],
      /miles? · /,
    ),
  ),
  buildFlowScenario('recovery-none-nearby', [removeProviders, startBreakdown], 'Try a nationwide service'),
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
  buildFlowScenario(
    'notify-unavailable',
    [disableTexts, startAccident, /^Notify contacts/, 'Open message'],
    "can't send texts",
  ),
  {
    ...buildOwnerScenario(
      'notify-no-contacts-or-location',
      [denyPermissions, startBreakdown, /^Notify contacts/],
      'Add your location',
    ),
    login: 'newUser',
  },
  buildOwnerScenario('accident-advice', [/^After an accident/], 'Give your details'),
  buildFlowScenario('checklist', [startAccident, 'Injuries', reportInjury, 'Next', 'Back'], '1 of 9 steps'),
  buildFlowScenario('injuries', [startAccident, 'Injuries', reportInjury], 'Who is hurt'),
  buildFlowScenario('photos-empty', [startAccident, 'Photos'], 'The whole scene'),
  buildFlowScenario('photos', [startAccident, (page) => takeAccidentPhotos(page, 2)], /^Taken /),
  buildFlowScenario('camera', [startAccident, 'Photos', 'Take photos', 'Take photo'], '1 photo saved'),
  buildFlowScenario(
    'camera-denied',
    [denyPermissions, startAccident, 'Photos', 'Take photos'],
    'Camera access is off',
  ),
  buildFlowScenario('camera-failed', [disableCamera, startAccident, 'Photos', 'Take photos'], "didn't start"),
  buildFlowScenario(
    'photos-limit',
    [startAccident, 'Photos', 'Take photos', ...Array<Step>(MAX_INCIDENT_PHOTOS).fill('Take photo')],
    'Remove one to add another',
  ),
  buildFlowScenario(
    'photo-remove',
    [startAccident, (page) => takeAccidentPhotos(page, 1), /^Remove/],
    'Remove this photo?',
  ),
  buildFlowScenario('other-vehicle', [startAccident, lookUpOtherVehicle], 'Volkswagen Golf'),
  buildFlowScenario(
    'other-vehicle-offline',
    [goOffline, startAccident, lookUpOtherVehicle],
    'Registration saved',
  ),
  buildFlowScenario(
    'other-vehicle-not-found',
    [startAccident, (page) => lookUpOtherVehicle(page, 'zz9')],
    'No vehicle found',
  ),
  buildFlowScenario('other-driver', [startAccident, 'Other driver'], 'Their name'),
  buildFlowScenario('own-details', [startAccident, 'Your details'], 'Your policy number'),
  addSecondVehicle(
    buildFlowScenario('own-details-two-cars', [startAccident, 'Your details'], 'Your policy number'),
  ),
  buildFlowScenario('witnesses', [startAccident, 'Witnesses'], 'Name of witness 1'),
  buildFlowScenario('when-and-where', [startAccident, /^When and where/], 'Accurate to'),
  buildFlowScenario(
    'amend-invalid-time',
    [
      denyPermissions,
      startAccident,
      'Finish and see report',
      'Check now',
      (page) => fillField(page, 'Time (24-hour)', '1465'),
    ],
    'Enter a time',
  ),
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
  buildOwnerScenario(
    'report-missing',
    [/^Incident reports/, /^Breakdown, \d/, deleteReportsElsewhere],
    'Report not found',
  ),
  buildOwnerScenario('reports', [/^Incident reports/], '4 photos'),
  buildFlowScenario(
    'reports-offline',
    [goOffline, startAccident, 'Back', /^Incident reports/],
    'not confirmed',
  ),
  buildFlowScenario('reports-empty', [/^Incident reports/], 'No reports'),
  buildOwnerScenario('cover', ['Edit breakdown cover'], 'Remove cover'),
  buildOwnerScenario('cover-remove', ['Edit breakdown cover', 'Remove cover'], 'Remove your cover?'),
  buildFlowScenario('cover-saved', ['Edit breakdown cover', 'Save cover'], /saved/),
  {
    ...buildOwnerScenario('cover-errors', [/^Your breakdown cover/, 'Save cover'], 'Fill this in'),
    login: 'buyer@example.com',
  },
  buildOwnerScenario(
    'contact-errors',
    [/^Emergency contacts/, 'Add a contact', 'Save contact'],
    'Fill this in',
  ),
  buildOwnerScenario('contacts', [/^Emergency contacts/], 'Priya Shah'),
  buildOwnerScenario('contact-edit', [/^Emergency contacts/, 'Edit Priya Shah'], 'Delete contact'),
  {
    ...buildOwnerScenario('contacts-empty', [/^Emergency contacts/], 'Who should know?'),
    login: 'buyer@example.com',
  },
];
