import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../../test/builders';
import { createAppWithRecords, VEHICLE_PATH } from '../../../../test/records';
import {
  createTestApp,
  fillField,
  openVehicle,
  openVehicleTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

const PATCH_ROUTE = `PATCH ${VEHICLE_PATH}`;

async function renderEditor() {
  const app = await renderApp(createTestApp({ vehicles: [buildVehicle()] }));
  app.api.respond(PATCH_ROUTE, ({ body }) => buildVehicle(body));
  await openVehicle();
  await pressButton('Edit car');
  return app;
}

it.each([
  ['Colour', 'Blue', { colour: 'Blue' }],
  ['Renewal date', '01062027', { insuranceRenewal: '2027-06-01' }],
  ['Renewal date', '1/6/2027', { insuranceRenewal: '2027-06-01' }],
  ['Policy number', ' ', { insurancePolicyNo: null }],
  ['Current mileage', '55,010', { mileage: 55_010 }],
])('patches only the field %s when it is set to "%s"', async (label, text, expectedPatch) => {
  const { api } = await renderEditor();

  await fillField(label, text);
  await pressButton('Save changes');

  expect(api.getRequests(PATCH_ROUTE)[0].body).toEqual(expectedPatch);
});

it.each([
  ['Renewal date', '31/02/2027', 'Enter a real date, like 28/01/2027'],
  ['Model', '', 'Fill this in'],
  ['Current mileage', '9999999', 'That looks too high'],
  ["Insurer's phone", '12', 'Enter a full phone number, with its area code'],
])('refuses %s "%s" with an inline error', async (label, text, expectedMessage) => {
  await renderEditor();

  await fillField(label, text);
  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the saved value in Car Detail', async () => {
  await renderEditor();

  await fillField('Insurer', 'Northgate Cover');
  await pressButton('Save changes');

  expect(await screen.findByText('Northgate Cover')).toBeOnTheScreen();
});

it('fetches the schedule again after the mileage is changed', async () => {
  const { api } = await renderApp(createAppWithRecords());
  api.respond(PATCH_ROUTE, ({ body }) => buildVehicle(body));
  await openVehicleTab('Records');
  await pressControl('tab', 'Overview');
  await pressButton('Edit car');
  await fillField('Current mileage', '61000');
  await pressButton('Save changes');

  await pressControl('tab', 'Records');

  expect(api.getRequests(`GET ${VEHICLE_PATH}/schedule-items`)).toHaveLength(2);
});

it.each([
  [/^Mileage, /, 'Current mileage'],
  [/^Insurance, /, 'Renewal date'],
  ['Edit notes', 'Notes'],
])('opens from %s with the focus in %s', async (buttonName, label) => {
  await renderApp(createTestApp({ vehicles: [buildVehicle()] }));
  await openVehicle();

  await pressButton(buttonName);

  expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true);
});

it('keeps the typed text after a failed save', async () => {
  const { api } = await renderEditor();
  api.failWithNetworkError(PATCH_ROUTE);

  await fillField('Notes', 'Tyres 32 psi');
  await pressButton('Save changes');

  await screen.findByText(/We can't connect/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Tyres 32 psi');
});

it('asks before discarding unsaved changes', async () => {
  await renderEditor();

  await fillField('Notes', 'Tyres 32 psi');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
