import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { fillField, pressButton, selectOption, waitForText } from '../../support/actions';
import { addPlusVehicle, openAskTab } from '../../support/ask';
import { leavePending, respondWithError } from '../../support/network';
import { setOffline } from '../../support/phone';
import { enterFuelEntry, openRecordsTab } from '../../support/records';
import { addVehicle } from '../../support/vehicles';
import type { Scenario, ScenarioContext } from '../scenario';
import { runSteps, type Step } from '../steps';

const FIESTA = { login: 'owner@example.com', plateText: 'AB18 CDE' } as const;
const NIRO = { login: 'owner@example.com', plateText: 'EV22 TKO' } as const;
/** A plug-in hybrid with no records. */
const OUTLANDER = { login: 'newUser', plateText: 'PH69 EVV' } as const;
const FUEL_ENTRY = { mileage: '54310', litres: '36.4', total: '49.83' };

function buildScenario(
  name: string,
  { login, plateText }: { login: Scenario['login']; plateText: string },
  steps: Step[],
  expectedText: string,
): Scenario {
  return {
    name,
    login,
    arrange: login === 'newUser' ? ({ api }) => addVehicle(api, plateText) : undefined,
    steps: async ({ page }) => {
      await openRecordsTab(page, plateText);
      await runSteps(page, steps);
      await waitForText(page, expectedText);
    },
  };
}

function buildSearchStep(text: string): Step {
  return (page) => fillField(page, 'Search records', text);
}

function buildOptionStep(name: string): Step {
  return (page) => selectOption(page, name);
}

async function saveFuelEntryOffline(page: Page) {
  await waitForText(page, 'Spent since');
  await setOffline(page, true);
  await enterFuelEntry(page, FUEL_ENTRY);
  await pressButton(page, 'Save');
  await selectOption(page, 'Fuel');
}

/** Gives a new user's Outlander an overdue item, a mistyped mileage and a record with long text. */
async function addFlawedHistory({ api }: ScenarioContext) {
  const vehiclePath = `/v1/vehicles/${(await addVehicle(api, OUTLANDER.plateText)).id}`;
  await api.put(`${vehiclePath}/schedule-items/airConditioning`, {
    intervalMonths: 18,
    intervalMiles: 20_000,
  });
  const mileagesByDate = { '2026-10-05': 58_200, '2026-11-05': 58_650, '2026-12-05': 5_910 };
  for (const [date, mileage] of Object.entries(mileagesByDate)) {
    const fill = { date, mileage, litres: 32.5, costGbpPence: 45_47, isFullTank: true };
    await api.post(`${vehiclePath}/fuel-entries`, fill);
  }
  await api.post(`${vehiclePath}/records`, {
    category: 'repair',
    date: '2026-12-18',
    costGbpPence: 12_480_50,
    garage: 'Thames Valley Hybrid and Electric Vehicle Specialists',
    notes: 'Drive battery and on-board charger replaced after water damage',
  });
}

/** Leaves a reply in Ask that links to a deleted record. */
async function askAboutDeletedRecord({ api }: ScenarioContext) {
  const vehiclePath = `/v1/vehicles/${(await addPlusVehicle(api)).id}`;
  const recordPath = `${vehiclePath}/records/${randomUUID()}`;
  await api.put(recordPath, { category: 'service', date: '2026-12-18' });
  await api.post(`${vehiclePath}/ask-messages`, { text: 'When was it last serviced?' });
  await api.delete(recordPath);
}

function buildFlawedHistoryScenario(name: string, steps: Step[], expectedText: string): Scenario {
  return { ...buildScenario(name, OUTLANDER, steps, expectedText), arrange: addFlawedHistory };
}

export const scenarios: Scenario[] = [
  buildScenario('timeline', FIESTA, [], 'Spent since'),
  buildScenario('timeline-electric', NIRO, [], 'Spent since'),
  buildScenario('timeline-empty', OUTLANDER, [], 'MOT passed'),
  buildScenario('timeline-search', FIESTA, [buildSearchStep('brake')], '£364.00'),
  buildScenario('timeline-no-match', FIESTA, [buildSearchStep('turbo')], 'Nothing matches'),
  buildScenario('timeline-waiting', FIESTA, [saveFuelEntryOffline], '36.4 litres'),
  {
    ...buildScenario('timeline-error', FIESTA, [], "That didn't load"),
    arrange: ({ page }) => respondWithError(page, '**/records'),
  },
  {
    ...buildScenario('timeline-loading', FIESTA, [], 'Add fuel'),
    arrange: ({ page }) => leavePending(page, '**/records'),
  },
  buildFlawedHistoryScenario('timeline-long-text', [buildSearchStep('e')], '£12,480.50'),
  buildScenario('detail', FIESTA, [buildSearchStep('stamped'), /^Service, .*£189/], 'Receipts'),
  buildScenario(
    'detail-fuel',
    FIESTA,
    [
      (page) =>
        page
          .getByRole('button', { name: /litres/ })
          .first()
          .click(),
    ],
    'Price per litre',
  ),
  buildFlawedHistoryScenario('detail-long-text', [/^Drive battery/], 'Notes'),
  buildFlawedHistoryScenario('detail-delete', [/^Drive battery/, 'Delete record'], 'Its receipts go too'),
  {
    name: 'detail-deleted',
    login: 'newUser',
    arrange: askAboutDeletedRecord,
    steps: async ({ page }) => {
      await runSteps(page, [openAskTab, /^See the .* record/]);
      await waitForText(page, 'no longer in');
    },
  },
  buildScenario('form', FIESTA, ['Add record'], 'MOT advisories fixed'),
  buildScenario('form-fuel', FIESTA, [(page) => enterFuelEntry(page, FUEL_ENTRY)], 'Last reading'),
  buildScenario('form-fuel-invalid', OUTLANDER, ['Add fuel', 'Save'], 'Enter this or the total'),
  buildScenario('form-charge', NIRO, ['Add charge'], 'Last reading'),
  buildScenario('economy', FIESTA, [/^Economy/], 'Recent tanks'),
  buildScenario('economy-electric', NIRO, [/^Economy/], 'Recent charges'),
  buildScenario('economy-empty', OUTLANDER, [/^Economy/], 'Two full tanks to go'),
  buildFlawedHistoryScenario('economy-not-counted', [/^Economy/], 'Not counted'),
  buildScenario('costs', FIESTA, [/^See running costs,/], 'By category'),
  buildScenario('costs-all-time', FIESTA, [/^See running costs,/, buildOptionStep('All time')], 'By year'),
  buildFlawedHistoryScenario(
    'costs-empty',
    [/^See running costs,/, buildOptionStep(String(new Date().getFullYear()))],
    'No costs in this period',
  ),
  buildScenario('schedule', FIESTA, [/^Brake fluid,/], 'Timing belt'),
  buildFlawedHistoryScenario('schedule-overdue', [/^Air conditioning,/], 'counted from new'),
  buildScenario('schedule-empty', OUTLANDER, [/^Servicing/], 'Never miss a service'),
  buildScenario('schedule-tasks', OUTLANDER, [/^Servicing/, /^Something else/], 'What needs doing?'),
  buildScenario('schedule-form', FIESTA, [/^Brake fluid,/, 'Edit reminder: Service'], 'Repeat every'),
  buildScenario('import-and-export', FIESTA, ['Import and export'], 'Export records'),
];
