import type { Page } from 'playwright-core';

import { pressButton, waitForText } from '../../support/actions';
import { chooseImportFile, openImportScreen } from '../../support/imports';
import { setOffline } from '../../support/phone';
import { openRecordsTab } from '../../support/records';
import { addVehicle } from '../../support/vehicles';
import type { Scenario } from '../scenario';

const UK_SHEET = `Fiesta running costs
Date,Mileage,Type,Details,Litres,Pence per litre,Cost
14/03/2024,"31,204",Service,Full service,,,£219.00
02/04/2024,"31,610",Petrol,,38.2,142.9,
31/04/2024,"32,004",Petrol,,36.9,146.9,
19/05/2024,32k,Petrol,,37.5,147.9,
21/06/2024,,Insurance,Refund,,,-£42.00
,,Repair,Wiper blades,,,£24.00
02/09/2024,"35,870",Tyres,Two front tyres,,,£164.50
19/03/2025,"40,112",Repair,Clutch and flywheel,,,"£1,048.75"`;

const AMBIGUOUS_SHEET = `Date,Odometer,FuelConsumed,Cost,IsFillToFull
05/08/2024,34210,38.331,55.16,True
06/09/2024,34620,39.913,56.24,True`;

function buildScenario(
  name: string,
  performSteps: (page: Page) => Promise<void>,
  expectedText: string,
): Scenario {
  return {
    name,
    login: 'newUser',
    arrange: ({ api }) => addVehicle(api, 'AB18CDE'),
    steps: async ({ page }) => {
      await openRecordsTab(page, 'AB18 CDE');
      await performSteps(page);
      await waitForText(page, expectedText);
    },
  };
}

function buildPreviewScenario(name: string, buttonNames: RegExp[], expectedText: string): Scenario {
  async function performSteps(page: Page) {
    await chooseImportFile(page, UK_SHEET);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }
  return buildScenario(name, performSteps, expectedText);
}

async function openOffline(page: Page): Promise<void> {
  await openImportScreen(page);
  await setOffline(page, true);
}

async function importSheet(page: Page): Promise<void> {
  await chooseImportFile(page, UK_SHEET);
  await pressButton(page, 'Import 4 records');
  await pressButton(page, 'See records');
}

async function importTwice(page: Page): Promise<void> {
  await importSheet(page);
  await chooseImportFile(page, UK_SHEET);
}

async function importAgainAfterDeletion(page: Page): Promise<void> {
  await importSheet(page);
  await pressButton(page, /£1,048\.75/);
  await pressButton(page, 'Delete record');
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'DELETE'),
    pressButton(page, 'Delete'),
  ]);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await chooseImportFile(page, UK_SHEET);
}

export const scenarios: Scenario[] = [
  buildScenario('introduction', openImportScreen, 'Bring your history with you'),
  buildScenario('offline', openOffline, 'Connect to import'),
  buildPreviewScenario('preview', [], 'in total'),
  buildScenario('questions', (page) => chooseImportFile(page, AMBIGUOUS_SHEET), 'Choose one'),
  buildPreviewScenario('column', [/^Details column/], "What's in"),
  buildPreviewScenario('skipped-rows', [/^See all/], 'Row 8'),
  buildPreviewScenario('imported', [/^Import 4 records/], '4 records imported'),
  buildScenario('nothing-new', importTwice, 'Nothing new'),
  buildScenario('deleted-rows', importAgainAfterDeletion, 'a record you deleted'),
  buildScenario('wrong-file', (page) => chooseImportFile(page, '%PDF-1.4'), "isn't a CSV file"),
];
