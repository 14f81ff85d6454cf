import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../../test/builders';
import {
  createTestApp,
  fillField,
  pressButton,
  renderApp,
  respondWithVehicles,
  setOnline,
} from '../../../../test/renderApp';

const LOOKUP_ROUTE = 'GET /v1/vehicle-lookups/AB18CDE';

async function findVehicle(text = 'ab18 cde') {
  await pressButton('Add a car');
  await fillField('Registration', text);
  await pressButton('Find my car');
}

it('shows the colour, year and fuel of the vehicle found', async () => {
  const { api } = await renderApp();
  api.respond(LOOKUP_ROUTE, buildVehicle());

  await findVehicle();

  expect(await screen.findByText('Red · 2018 · Petrol')).toBeOnTheScreen();
});

it('labels the MOT date of the vehicle found as its due date', async () => {
  const { api } = await renderApp();
  api.respond(LOOKUP_ROUTE, buildVehicle({ motDue: '2027-09-27' }));

  await findVehicle();

  expect(await screen.findByText('Due 27 Sep 2027')).toBeOnTheScreen();
});

it('opens Car Detail after saving', async () => {
  const { api } = await renderApp();
  api.respond(LOOKUP_ROUTE, buildVehicle());
  api.respond('POST /v1/vehicles', buildVehicle());
  await findVehicle();
  respondWithVehicles(api, [buildVehicle()]);

  await pressButton('Add to my garage');

  expect(await screen.findByText('Passed · 28 Sep 2026')).toBeOnTheScreen();
});

it.each(['', 'A', 'ABCDE 12345'])('refuses the registration "%s" without a request', async (text) => {
  await renderApp();

  await findVehicle(text);

  expect(await screen.findByText('Enter 2 to 8 letters or numbers')).toBeOnTheScreen();
});

it.each([
  [404, 'vehicle_not_found', 'No vehicle found'],
  [503, 'register_unreachable', 'Connect to add a car'],
])('reports %i %s as "%s"', async (status, code, message) => {
  const { api } = await renderApp();
  api.respondWithError(LOOKUP_ROUTE, status, code);

  await findVehicle();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows "Already in your garage" for a registration in the garage', async () => {
  await renderApp(createTestApp({ vehicles: [buildVehicle()] }));

  await findVehicle();

  expect(await screen.findByText('Already in your garage')).toBeOnTheScreen();
});

it('blocks the lookup with a message while offline', async () => {
  await setOnline(await renderApp(), false);

  await pressButton('Add a car');

  expect(await screen.findByText('Connect to add a car')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find my car' })).toBeDisabled();
});
