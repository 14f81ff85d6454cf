import { screen } from '@testing-library/react-native';

import { buildVehicle, VEHICLE_ID } from '../../../../test/builders';
import { buildServiceDeadline } from '../../../../test/records';
import {
  advanceTimers,
  createTestApp,
  openVehicle,
  pressButton,
  renderApp,
  respondWithVehicles,
  restartApp,
  setOnline,
} from '../../../../test/renderApp';

function renderGarage(overrides) {
  return renderApp(createTestApp({ vehicles: [buildVehicle(overrides)] }));
}

it('shows "Add your first car" for an empty account', async () => {
  await renderApp();

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});

it.each([
  [{ motDue: '2027-02-08' }, 'Up to date'],
  [{ motDue: '2027-02-07' }, 'MOT due soon'],
  [{ motDue: '2027-01-08' }, 'MOT due soon'],
  [{ motDue: '2027-01-07' }, 'MOT expired'],
  [{ motDue: null }, 'Dates not recorded'],
  [{ lastMotResult: 'fail' }, 'MOT failed'],
  [{ taxDue: '2027-02-01' }, 'Tax due soon'],
  [{ taxStatus: 'untaxed' }, 'Tax due now'],
  [{ taxStatus: 'sorn', motDue: '2025-01-01' }, 'Off the road'],
  [{ serviceDeadlines: [buildServiceDeadline({ dueDate: '2027-01-20' })] }, 'Service due soon'],
  [
    { serviceDeadlines: [buildServiceDeadline({ task: 'brakeFluid', dueDate: '2027-01-07' })] },
    'Brake fluid overdue',
  ],
  [{ lastSyncedAt: '2026-12-31T12:00:00.000Z' }, 'May be out of date'],
])('labels a vehicle with %j as "%s"', async (overrides, badge) => {
  await renderGarage(overrides);

  expect(await screen.findByRole('button', { name: new RegExp(`, ${badge},`) })).toBeOnTheScreen();
});

it('does not label a stale vehicle "Up to date"', async () => {
  await renderGarage({ lastSyncedAt: '2026-12-31T12:00:00.000Z' });

  await screen.findByText('May be out of date');

  expect(screen.queryByText('Up to date')).toBeNull();
});

it('leads with the most urgent alert across all vehicles', async () => {
  const vehicles = [
    buildVehicle({ motDue: '2027-01-28' }),
    buildVehicle({ id: 'vehicle-2', make: 'Kia', model: 'Niro', taxDue: '2027-01-15' }),
  ];

  await renderApp(createTestApp({ vehicles }));

  expect(await screen.findByText('Niro tax due in 7 days')).toBeOnTheScreen();
});

it.each([
  ['2027-09-27', 'Fiesta service overdue'],
  ['2027-01-28', 'Fiesta MOT due in 20 days'],
])('with an overdue service and the MOT due on %s, leads with "%s"', async (motDue, title) => {
  await renderGarage({ motDue, serviceDeadlines: [buildServiceDeadline({ dueDate: '2026-11-01' })] });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it.each([
  ['Book an MOT', { motDue: '2027-01-28' }],
  ['Book a garage', { serviceDeadlines: [buildServiceDeadline({ dueDate: '2027-01-20' })] }],
])('starts a booking from "%s"', async (buttonName, overrides) => {
  await renderGarage(overrides);

  await pressButton(buttonName);

  expect(await screen.findByRole('heading', { name: 'Choose a garage' })).toBeOnTheScreen();
});

it('names the earliest test date when a test today would lose the renewal date', async () => {
  const app = createTestApp({ vehicles: [buildVehicle({ motDue: '2027-03-15' })] });
  app.services.clock.setNow('2027-02-13T12:00:00.000Z');

  await renderApp(app);

  expect(await screen.findByText('Test from 16 Feb 2027 to keep your renewal date')).toBeOnTheScreen();
});

it('moves a passed insurance date on a year with one tap', async () => {
  const { api } = await renderGarage({ insuranceRenewal: '2027-01-04' });
  api.respond(`PATCH /v1/vehicles/${VEHICLE_ID}`, ({ body }) => buildVehicle(body));

  await pressButton('Yes, renewed for a year');

  expect(await screen.findByText('4 Jan 2028')).toBeOnTheScreen();
});

it('ignores a late layout event from a row that no longer exists', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', make: 'Kia', model: 'Niro' })];
  const { api } = await renderApp(createTestApp({ vehicles }));
  api.respond(`DELETE /v1/vehicles/${VEHICLE_ID}`);
  let cell = await screen.findByText('Kia Niro');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await openVehicle();
  await pressButton('Remove this car');
  await pressButton('Remove car');
  await screen.findByText('1 car');

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 300 } } })).not.toThrow();
});

it('loads after a retry of a failed request', async () => {
  const app = createTestApp();
  app.api.respondWithError('GET /v1/vehicles', 500, 'internal_error');
  await renderApp(app);
  await screen.findByText("That didn't load");

  respondWithVehicles(app.api, [buildVehicle()]);
  await pressButton('Try again');

  expect(await screen.findByText('Ford Fiesta')).toBeOnTheScreen();
});

it('draws a month-old cache on an offline cold start', async () => {
  const app = await renderGarage();
  await screen.findByText('Ford Fiesta');
  await setOnline(app, false);
  await advanceTimers(1_000);

  jest.setSystemTime(Date.now() + 30 * 86_400_000);
  await restartApp(app);

  expect(await screen.findByText('Ford Fiesta')).toBeOnTheScreen();
});

it('keeps the stored cache after a refetch fails', async () => {
  const app = await renderGarage();
  await screen.findByText('Ford Fiesta');
  app.api.failWithNetworkError('GET /v1/vehicles');
  await advanceTimers(60_000);
  await restartApp(app);
  await screen.findByText(/Showing what's saved on this phone/);

  await restartApp(app);

  expect(await screen.findByText('Ford Fiesta')).toBeOnTheScreen();
});
