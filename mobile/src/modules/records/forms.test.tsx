import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getFakeId } from '../../../../dev/fakes/FakeIdGenerator';
import { buildMotTest, buildPage, buildVehicle } from '../../../test/builders';
import { buildRecord, createAppWithRecords, VEHICLE_PATH } from '../../../test/records';
import {
  fillField,
  openVehicleTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const NEW_RECORD_ROUTE = `PUT ${VEHICLE_PATH}/records/${getFakeId(1)}`;
const NEW_FUEL_ENTRY_ROUTE = `PUT ${VEHICLE_PATH}/fuel-entries/${getFakeId(1)}`;
const FULL_PAGE = Array.from({ length: 50 }, (_, index) => buildRecord({ id: `record-${index}` }));

/** Opens a form through its shortcut on the Garage card. */
async function renderForm(shortcutLabel, vehicleOverrides = {}) {
  const app = createAppWithRecords([], buildVehicle(vehicleOverrides));
  app.api.respond(NEW_RECORD_ROUTE, {});
  app.api.respond(NEW_FUEL_ENTRY_ROUTE, {});
  await renderApp(app);
  await pressButton(`${shortcutLabel} (Fiesta)`);
  return app;
}

async function renderRecordDetail(record) {
  const app = await renderApp(createAppWithRecords([record]));
  await openVehicleTab('Records');
  await pressButton(/, 2 Nov 2026/);
  return app;
}

async function waitForRequestBody({ api }, route) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}

async function turnOnSwitch(name) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);
}

describe('record form', () => {
  it('saves what was entered, dated today', async () => {
    const app = await renderForm('Add record');
    await pressControl('radio', 'Repair');
    await fillField('Cost', '1,249.50');
    await fillField('Mileage', '54,310');
    await pressControl('checkbox', 'Brake pads');

    await pressButton('Save');

    expect(await waitForRequestBody(app, NEW_RECORD_ROUTE)).toEqual({
      category: 'repair',
      date: '2027-01-08',
      costGbpPence: 124_950,
      mileage: 54_310,
      workItems: ['brakePads'],
      fixedAdvisories: [],
      garage: '',
      notes: '',
      updatesVehicleMileage: false,
    });
  });

  it('refuses a future date', async () => {
    await renderForm('Add record');
    await fillField('Date', '09/01/2027');

    await pressButton('Save');

    expect(await screen.findByText("That date hasn't come yet")).toBeOnTheScreen();
  });

  it('marks an advisory of the newest MOT test as fixed', async () => {
    const motTest = buildMotTest({ id: getFakeId(99), advisories: ['Tyre worn (5.2.3 (e))'] });
    const app = await renderForm('Add record', { motTests: [motTest] });
    await turnOnSwitch('Tyre worn');

    await pressButton('Save');

    const { fixedAdvisories } = await waitForRequestBody(app, NEW_RECORD_ROUTE);
    expect(fixedAdvisories).toEqual([{ motTestId: motTest.id, text: 'Tyre worn (5.2.3 (e))' }]);
  });

  it('asks before discarding typed text', async () => {
    await renderForm('Add record');
    await fillField('Notes', 'Rattle at idle');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('fuel entry form', () => {
  it('derives the litres from the price and the total', async () => {
    await renderForm('Add fuel');

    await fillField('Total', '55.96');
    await fillField('Price per litre', '139.9');

    expect(screen.getByLabelText('Litres')).toHaveDisplayValue('40.00');
  });

  it("saves a plug-in hybrid's charge in kWh", async () => {
    const app = await renderForm('Add fuel', { fuelType: 'hybrid', isPlugIn: true });
    await pressControl('radio', 'Charging');
    await fillField('kWh', '9.5');

    await pressButton('Save');

    expect(await waitForRequestBody(app, NEW_FUEL_ENTRY_ROUTE)).toMatchObject({ kwh: 9.5, litres: null });
  });

  it('saves a total with no litres', async () => {
    const app = await renderForm('Add fuel');
    await fillField('Total', '45');

    await pressButton('Save');

    const body = await waitForRequestBody(app, NEW_FUEL_ENTRY_ROUTE);
    expect(body).toMatchObject({ category: 'fuel', litres: null, costGbpPence: 45_00 });
  });

  it('asks for the litres or the total when both are blank', async () => {
    await renderForm('Add fuel');

    await pressButton('Save');

    expect(await screen.findByText('Enter this or the total')).toBeOnTheScreen();
  });

  it("updates the vehicle's mileage when the owner asks", async () => {
    const app = await renderForm('Add fuel');
    await fillField('Mileage', '54310');
    await fillField('Litres', '40');
    await turnOnSwitch("Update the car's mileage");

    await pressButton('Save');

    expect((await waitForRequestBody(app, NEW_FUEL_ENTRY_ROUTE)).updatesVehicleMileage).toBe(true);
  });

  it('keeps a saved total when a price is added to an entry with no litres', async () => {
    await renderRecordDetail(buildRecord({ category: 'fuel', litres: null, costGbpPence: 55_96 }));
    await pressButton('Edit record');

    await fillField('Price per litre', '1');
    await fillField('Price per litre', '139.9');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('55.96');
  });

  it('preserves the amounts when only the mileage is corrected', async () => {
    const app = await renderRecordDetail(
      buildRecord({ category: 'fuel', litres: 53.812, costGbpPence: 7_527 }),
    );
    const route = `PUT ${VEHICLE_PATH}/fuel-entries/record-1`;
    app.api.respond(route, {});
    await pressButton('Edit record');
    await fillField('Mileage', '52090');

    await pressButton('Save');

    const body = await waitForRequestBody(app, route);
    expect(body).toMatchObject({ mileage: 52_090, litres: 53.812, costGbpPence: 7_527 });
  });
});

describe('upload queue', () => {
  it('shows an entry made offline as waiting after a restart', async () => {
    const app = await renderForm('Add fuel');
    await setOnline(app, false);
    await fillField('Litres', '40');
    await pressButton('Save');

    await restartApp(app);
    await openVehicleTab('Records');

    expect(await screen.findByRole('button', { name: /^40 litres/ })).toHaveTextContent(/Waiting/);
  });

  it('removes a record from the timeline when it is deleted offline', async () => {
    const app = await renderRecordDetail(buildRecord());
    await setOnline(app, false);
    await pressButton('Delete record');

    await pressButton('Delete');

    expect(await screen.findByText("Start this car's history")).toBeOnTheScreen();
  });

  it('keeps a sent record in the timeline when its failed refresh is retried', async () => {
    const recordsRoute = `GET ${VEHICLE_PATH}/records`;
    const app = createAppWithRecords();
    app.api.respond(NEW_RECORD_ROUTE, {});
    app.api.respond(recordsRoute, { items: FULL_PAGE, nextCursor: 'next' });
    await renderApp(app);
    await openVehicleTab('Records');
    await pressButton('Add record');
    app.api.failWithNetworkError(recordsRoute);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Try again' });
    const items = [buildRecord({ id: getFakeId(1), date: '2027-01-08' })];
    app.api.respond(recordsRoute, ({ params }) => buildPage(params.cursor ? [] : items));

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Service, 8 Jan 2027, £189.00' })).toBeOnTheScreen();
  });

  it('reopens the record of a rejected receipt', async () => {
    const { api } = await renderForm('Add record');
    api.respond(`GET ${VEHICLE_PATH}/records/${getFakeId(1)}`, buildRecord({ id: getFakeId(1) }));
    api.respondWithError(`${NEW_RECORD_ROUTE}/receipts/${getFakeId(2)}`, 409, 'too_many_files');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Open photo 1' });
    await pressButton('Save');
    await pressButton('See uploads');

    await pressButton(/^Fix: Receipt/);

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('reopens a rejected record with its input', async () => {
    const { api } = await renderForm('Add record');
    api.respondWithError(NEW_RECORD_ROUTE, 400, 'validation_failed');
    await fillField('Garage', 'Abbey Tyres');
    await pressButton('Save');
    await pressButton('See uploads');

    await pressButton(/^Fix: Service/);

    expect(await screen.findByDisplayValue('Abbey Tyres')).toBeOnTheScreen();
  });
});
