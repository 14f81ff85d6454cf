import { screen } from '@testing-library/react-native';

import { buildMotTest, buildPage, buildVehicle } from '../../../test/builders';
import {
  buildCostSummary,
  buildFuelEconomy,
  buildRecord,
  buildRecordOverview,
  buildScheduleItem,
  createAppWithRecords,
  VEHICLE_PATH,
} from '../../../test/records';
import {
  fillField,
  openVehicleTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const RECORDS_ROUTE = `GET ${VEHICLE_PATH}/records`;
const SERVICE_ROW = { name: 'Service, 2 Nov 2026, £189.00' };

async function renderRecordsTab(app = createAppWithRecords([buildRecord()])) {
  await renderApp(app);
  await openVehicleTab('Records');
  return app;
}

describe('timeline', () => {
  it('offers an import when there are no records', async () => {
    await renderRecordsTab(createAppWithRecords());

    expect(await screen.findByRole('button', { name: 'Import records' })).toBeOnTheScreen();
  });

  it('shows the cached records on a cold start offline', async () => {
    const app = await renderRecordsTab();
    await screen.findByRole('button', SERVICE_ROW);
    await setOnline(app, false);
    app.api.failWithNetworkError(RECORDS_ROUTE);

    await restartApp(app);
    await openVehicleTab('Records');

    expect(await screen.findByRole('button', SERVICE_ROW)).toBeOnTheScreen();
  });

  it('says when no record is in the chosen category', async () => {
    await renderRecordsTab();

    await pressControl('radio', 'Tyres');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  it('searches on the server while older pages are not cached', async () => {
    const app = createAppWithRecords();
    const oldRecord = buildRecord({
      id: 'old',
      category: 'repair',
      date: '2020-01-01',
      workItems: ['clutch'],
    });
    app.api.respond(RECORDS_ROUTE, ({ params }) =>
      params.search === 'clutch' ? buildPage([oldRecord]) : { items: [buildRecord()], nextCursor: 'next' },
    );
    await renderRecordsTab(app);

    await fillField('Search records', 'clutch');

    expect(await screen.findByRole('button', { name: /^Clutch, 1 Jan 2020/ })).toBeOnTheScreen();
  });

  it('marks a fixed advisory in the MOT history', async () => {
    const text = 'Tyre worn (5.2.3 (e))';
    const motTest = buildMotTest({ defects: [{ severity: 'advisory', text }] });
    const app = createAppWithRecords([], buildVehicle({ motTests: [motTest] }));
    const fixedAdvisories = [{ motTestId: motTest.id, text, recordId: 'record-1', date: '2026-11-02' }];
    app.api.respond(`GET ${VEHICLE_PATH}/record-overview`, buildRecordOverview({ fixedAdvisories }));
    await renderRecordsTab(app);

    await pressButton(/^MOT passed/);

    expect(await screen.findByText('Marked fixed on 2 Nov 2026')).toBeOnTheScreen();
  });
});

describe('economy', () => {
  it('says why an interval was not counted', async () => {
    const app = createAppWithRecords([buildRecord()]);
    const fill = { quantity: 40, costGbpPence: null, isFullTank: true, hasMissedFill: false };
    const fills = [
      { ...fill, id: 'fill-1', date: '2026-12-01', mileage: 53_000 },
      { ...fill, id: 'fill-2', date: '2026-12-20', mileage: 534_000 },
    ];
    app.api.respond(`GET ${VEHICLE_PATH}/fuel-economy`, buildFuelEconomy(fills));
    await renderRecordsTab(app);

    await pressButton(/^Economy/);

    expect(await screen.findByText('Check the mileage, or a missed entry')).toBeOnTheScreen();
  });
});

describe('costs', () => {
  it("shows the chosen year's total", async () => {
    const app = createAppWithRecords([buildRecord()]);
    const yearSummary = { totalGbpPence: 123_400, months: [{ month: '2026-03-01', totalGbpPence: 123_400 }] };
    app.api.respond(`GET ${VEHICLE_PATH}/costs`, ({ params }) =>
      buildCostSummary(params.from === '2026-01-01' ? yearSummary : {}),
    );
    await renderRecordsTab(app);
    await pressButton(/^See running costs, /);

    await pressControl('radio', '2026');

    expect(await screen.findByText('£1,234')).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  const ITEM_PATH = `${VEHICLE_PATH}/schedule-items/brakeFluid`;

  async function renderSchedule(items = []) {
    const app = createAppWithRecords();
    app.api.respond(`GET ${VEHICLE_PATH}/schedule-items`, buildPage(items));
    await renderRecordsTab(app);
    await pressButton(/^Servicing/);
    return app;
  }

  it("saves a preset's interval", async () => {
    const { api } = await renderSchedule();
    api.respond(`PUT ${ITEM_PATH}`, buildPage([]));
    await pressButton(/^Brake fluid/);

    await pressButton('Save reminder');

    await screen.findByText('Reminder saved');
    expect(api.getRequests(`PUT ${ITEM_PATH}`)[0].body).toMatchObject({
      intervalMonths: 24,
      intervalMiles: null,
    });
  });

  it('requires months or miles', async () => {
    await renderSchedule();
    await pressButton(/^Brake fluid/);
    await fillField('Months', '');

    await pressButton('Save reminder');

    expect(await screen.findByText('Enter months or miles')).toBeOnTheScreen();
  });

  it('removes an item after confirmation', async () => {
    const { api } = await renderSchedule([buildScheduleItem({ task: 'brakeFluid' })]);
    api.respond(`DELETE ${ITEM_PATH}`, buildPage([]));
    await pressButton('Edit reminder: Brake fluid');
    await pressButton('Remove reminder');

    await pressButton('Remove');

    expect(await screen.findByText('Reminder removed')).toBeOnTheScreen();
  });

  it('says that work marked as done offline is waiting to upload', async () => {
    const app = await renderSchedule([buildScheduleItem({ task: 'brakeFluid' })]);
    await pressButton('Mark as done: Brake fluid');
    await setOnline(app, false);

    await pressButton('Save');

    expect(await screen.findByText('1 change waiting to upload')).toBeOnTheScreen();
  });

  it('starts a record of the work from "Mark as done"', async () => {
    await renderSchedule([buildScheduleItem({ task: 'brakeFluid' })]);

    await pressButton('Mark as done: Brake fluid');

    expect(await screen.findByRole('checkbox', { name: 'Brake fluid' })).toBeChecked();
  });
});
