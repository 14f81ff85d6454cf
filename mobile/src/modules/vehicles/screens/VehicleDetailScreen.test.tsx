import { screen, waitFor } from '@testing-library/react-native';

import { buildMotTest, buildVehicle } from '../../../../test/builders';
import { respondWithRecords, VEHICLE_PATH } from '../../../../test/records';
import {
  createTestApp,
  fillField,
  openVehicle,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

async function renderDetail(overrides) {
  const app = await renderApp(createTestApp({ vehicles: [buildVehicle(overrides)] }));
  await openVehicle();
  return app;
}

it('draws the cached vehicle before its requests complete', async () => {
  const { api } = await renderApp(createTestApp({ vehicles: [buildVehicle()] }));
  api.leavePending(`GET ${VEHICLE_PATH}`);
  api.leavePending(`POST ${VEHICLE_PATH}/sync`);

  await openVehicle();

  expect(screen.getByText('PX-4471902')).toBeOnTheScreen();
});

it('shows the result of the sync that opening it starts', async () => {
  const { api } = await renderApp(createTestApp({ vehicles: [buildVehicle()] }));
  api.respond(`POST ${VEHICLE_PATH}/sync`, buildVehicle({ motDue: '2027-01-28' }));

  await openVehicle();

  expect(await screen.findByText('20 days left')).toBeOnTheScreen();
});

it.each([
  ['firstTest', 'First MOT due 27 Sep 2027'],
  ['firstTestEstimate', 'First MOT due about 27 Sep 2027 (an estimate)'],
])('describes motDueSource=%s as "%s"', async (motDueSource, expectedText) => {
  await renderDetail({ motDueSource, motTests: [], lastMotResult: null });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('warns when a mileage reading falls', async () => {
  await renderDetail({
    motTests: [buildMotTest({ odometer: 40_000 }), buildMotTest({ date: '2025-09-28', odometer: 70_000 })],
  });

  expect(await screen.findByText(/It fell from 70,000 miles to 40,000 miles/)).toBeOnTheScreen();
});

it('points out an advisory that recurs', async () => {
  const advisories = ['Front brake disc worn (1.1.14 (a) (ii))'];

  await renderDetail({
    motTests: [buildMotTest({ advisories }), buildMotTest({ date: '2025-09-28', advisories })],
  });

  expect(await screen.findByText('Noted at 2 MOTs')).toBeOnTheScreen();
});

it('groups the defects of a test by severity, most severe first', async () => {
  const defects = [
    { severity: 'advisory', text: 'Tyre worn' },
    { severity: 'dangerous', text: 'Brake pipe leaking' },
  ];
  const { api } = await renderDetail({ motTests: [buildMotTest({ result: 'fail', defects })] });
  respondWithRecords(api);

  await pressButton('See details');

  const [firstGroup, secondGroup] = await screen.findAllByText(/^(Dangerous|Advisory) · /);
  expect(firstGroup).toHaveTextContent(/^Dangerous/);
  expect(secondGroup).toHaveTextContent(/^Advisory/);
});

it('gives no advice about the defects of a superseded test', async () => {
  const defects = [{ severity: 'dangerous', text: 'Brake pipe leaking' }];
  const { api } = await renderDetail({
    motTests: [buildMotTest(), buildMotTest({ result: 'fail', defects })],
  });
  respondWithRecords(api);

  await pressButton('See details');

  await screen.findByText('Brake pipe leaking');
  expect(screen.queryByText(/Don't drive until repaired/)).toBeNull();
});

it('says offline that the MOT history has not been fetched', async () => {
  const app = await renderApp(createTestApp({ vehicles: [buildVehicle()] }));
  await screen.findByText('Ford Fiesta');
  await setOnline(app, false);

  await openVehicle();

  expect(await screen.findByText('Connect to see its tests')).toBeOnTheScreen();
});

it('opens GOV.UK to tax the vehicle', async () => {
  const { services } = await renderDetail();

  await pressControl('link', /Tax this car/);

  expect(services.linkOpener.openedUrls).toEqual(['https://www.gov.uk/vehicle-tax']);
});

it('dials the insurer without the spaces of the number', async () => {
  const { services } = await renderDetail();

  await pressButton('Call 0808 157 0192');

  expect(services.linkOpener.openedUrls).toEqual(['tel:08081570192']);
});

it('explains a register mismatch', async () => {
  await renderDetail({ hasRegisterMismatch: true });

  expect(await screen.findByText('Has this car changed its plate?')).toBeOnTheScreen();
});

it('shows the new plate after the registration is changed', async () => {
  const { api } = await renderDetail();
  api.respond(`PUT ${VEHICLE_PATH}/registration`, ({ body }) => buildVehicle(body));

  await pressButton(/^Change registration/);
  await fillField('New registration', 's4 mmy');
  await pressButton('Save registration');

  expect(await screen.findByLabelText('Registration S4 MMY')).toBeOnTheScreen();
});

it('clears a registration error when the text is changed', async () => {
  const { api } = await renderDetail();
  api.respondWithError(`PUT ${VEHICLE_PATH}/registration`, 404, 'vehicle_not_found');
  await pressButton(/^Change registration/);
  await fillField('New registration', 's4 mmx');
  await pressButton('Save registration');
  await screen.findByText('No vehicle found');

  await fillField('New registration', 's4 mmy');

  await waitFor(() => expect(screen.queryByText('No vehicle found')).toBeNull());
});

it('returns to an empty Garage after a confirmed removal', async () => {
  const { api } = await renderDetail();
  api.respond(`DELETE ${VEHICLE_PATH}`);

  await pressButton('Remove this car');
  await pressButton('Remove car');

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});

it('sends no request when the removal is cancelled', async () => {
  const { api } = await renderDetail();

  await pressButton('Remove this car');
  await pressButton('Cancel');

  expect(api.getRequests(`DELETE ${VEHICLE_PATH}`)).toEqual([]);
});
