import { screen, waitFor } from '@testing-library/react-native';

import { createAppWithRecords, VEHICLE_PATH } from '../../../test/records';
import { openVehicleTab, pressButton, pressControl, renderApp, setOnline } from '../../../test/renderApp';

const PREVIEW_ROUTE = `POST ${VEHICLE_PATH}/import-previews`;
const IMPORT_ROUTE = `POST ${VEHICLE_PATH}/imports`;

function buildPreview(overrides = {}) {
  return {
    format: 'spreadsheet',
    columns: [
      { header: 'Date', example: '01/02/2024', field: 'date' },
      { header: 'Gross', example: '£24.00', field: 'ignored' },
    ],
    questions: [],
    newCount: 2,
    totalGbpPence: 1248_75,
    dateRange: { from: '2024-02-01', to: '2024-03-01' },
    sampleRecords: [],
    duplicateCount: 0,
    deletedCount: 0,
    problems: [],
    ...overrides,
  };
}

async function openTransferScreen() {
  const app = await renderApp(createAppWithRecords());
  app.api.respond(PREVIEW_ROUTE, buildPreview());
  app.api.respond(IMPORT_ROUTE, { importedCount: 2 });
  await openVehicleTab('Records');
  await pressButton('Import and export');
  return app;
}

async function chooseFile() {
  await pressButton(/^Import records/);
  await pressButton('Choose a file');
}

function respondWithDateQuestion(api) {
  api.respond(PREVIEW_ROUTE, ({ params }) => {
    const question = {
      name: 'dateOrder',
      choices: ['dayFirst', 'monthFirst'],
      value: 'dayFirst',
      isAmbiguous: true,
      example: '01/02/2024',
    };
    return buildPreview({ questions: [{ ...question, needsAnswer: !params.dateOrder }] });
  });
}

describe('importing', () => {
  it('previews each bad row with its reason', async () => {
    const { api } = await openTransferScreen();
    const problems = [2, 3, 4, 5].map((rowNumber) => ({
      rowNumber,
      reason: 'invalidNumber',
      field: 'cost',
      value: `${rowNumber}k`,
    }));
    api.respond(PREVIEW_ROUTE, buildPreview({ problems }));

    await chooseFile();
    await pressButton('See all');

    expect(await screen.findByText("Cost “5k” isn't a number")).toBeOnTheScreen();
  });

  it('says that the rows of deleted records are left out', async () => {
    const { api } = await openTransferScreen();
    api.respond(PREVIEW_ROUTE, buildPreview({ deletedCount: 1 }));

    await chooseFile();

    expect(await screen.findByText('1 row is a record you deleted, so it is left out.')).toBeOnTheScreen();
  });

  it('cannot be confirmed while a question needs an answer', async () => {
    respondWithDateQuestion((await openTransferScreen()).api);

    await chooseFile();

    expect(await screen.findByRole('button', { name: 'Answer 1 question to import' })).toBeDisabled();
  });

  it('sends the answers and the changed columns', async () => {
    const { api } = await openTransferScreen();
    respondWithDateQuestion(api);
    await chooseFile();

    await pressButton('Gross column, read as Not imported');
    await pressControl('radio', 'Cost');
    await pressControl('radio', 'Month (US)');
    await pressButton('Import 2 records');

    await screen.findByText('2 records imported');
    expect(api.getRequests(IMPORT_ROUTE)).toMatchObject([
      { params: { dateOrder: 'monthFirst', columns: 'auto,cost' } },
    ]);
  });

  it('explains a file that is not CSV', async () => {
    const { api } = await openTransferScreen();
    api.respondWithError(PREVIEW_ROUTE, 415, 'import_not_csv');

    await chooseFile();

    expect(await screen.findByText(/^That isn't a CSV file/)).toBeOnTheScreen();
  });

  it('refuses a file over 10 MB without uploading it', async () => {
    const { api, services } = await openTransferScreen();
    services.documentPicker.documents.csv.sizeBytes = 10 * 1024 * 1024 + 1;

    await chooseFile();

    expect(await screen.findByText(/^That file is over 10 MB/)).toBeOnTheScreen();
    expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });
});

describe('exporting', () => {
  it("shares a vehicle's CSV under its registration", async () => {
    const { services } = await openTransferScreen();

    await pressButton(/^Export records/);

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'AB18CDE records.csv' }]),
    );
  });

  it('says to connect when offline', async () => {
    const app = await openTransferScreen();
    app.services.fileStore.canDownload = false;
    await setOnline(app, false);

    await pressButton(/^Export records/);

    expect(await screen.findByText("You're offline. Connect to export.")).toBeOnTheScreen();
  });
});
