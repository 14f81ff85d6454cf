import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPage, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { buildBooking, buildProvider, createAppWithProvider, PROVIDER_ID } from '../../../test/directory';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  respondWithVehicles,
  setOnline,
} from '../../../test/renderApp';

const SLOTS_ROUTE = `GET /v1/providers/${PROVIDER_ID}/slots`;
const SLOTS = ['2027-01-18', '2027-01-29'].flatMap((date) =>
  ['09:00', '10:00'].map((time) => ({ slot: `${date}T${time}:00.000Z`, date, time })),
);

describe('the booking form', () => {
  /** Follows "Book" from the Garage for an MOT that expires on 28 January. */
  async function openMotForm() {
    const app = createAppWithProvider(buildProvider(), [buildVehicle({ motDue: '2027-01-28' })]);
    app.api.respond(SLOTS_ROUTE, buildPage(SLOTS));
    app.api.respond('POST /v1/bookings', ({ body }) => buildBooking(body));
    app.api.leavePending('GET /v1/bookings');
    await renderApp(app);
    await pressButton(/^Book.* MOT/);
    await pressButton(/^Calder Motors, /);
    await pressButton('Book a slot');
    await fillField('Your name', 'Sam Carter');
    return app;
  }

  async function openFormFromServices(app) {
    await renderApp(app);
    await pressControl('tab', 'Services');
    await pressButton(/^Calder Motors, /);
    await pressButton('Book a slot');
  }

  it('requests the MOT of the car that was due', async () => {
    const { api } = await openMotForm();

    await pressControl('radio', '18 Jan 2027');
    await pressButton('Request booking');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    expect(api.getRequests('POST /v1/bookings')[0].body).toMatchObject({
      vehicleId: VEHICLE_ID,
      providerId: PROVIDER_ID,
      serviceType: 'mot',
      slot: '2027-01-18T09:00:00.000Z',
    });
  });

  it('selects a time with the picker', async () => {
    await openMotForm();
    await pressControl('radio', '18 Jan 2027');

    if (Platform.OS === 'ios') await pressButton('Time, 09:00');
    await act(async () => fireEvent(screen.getAllByLabelText('Time').at(-1), 'valueChange', SLOTS[1].slot));

    expect(screen.getByText('Mon 18 Jan 2027 at 10:00')).toBeOnTheScreen();
  });

  it('flags a date after the MOT expires', async () => {
    await openMotForm();

    await pressControl('radio', '29 Jan 2027');

    expect(screen.getByText('After the MOT expiry date')).toBeOnTheScreen();
  });

  it('disables a day that has no slot', async () => {
    await openMotForm();

    expect(screen.getByRole('radio', { name: '19 Jan 2027' })).toBeDisabled();
  });

  it('asks for a date when none is chosen', async () => {
    await openMotForm();

    await pressButton('Request booking');

    expect(await screen.findAllByText('Choose a date and time')).not.toHaveLength(0);
  });

  it('keeps the typed details when someone else takes the slot', async () => {
    const { api } = await openMotForm();
    api.respondWithError('POST /v1/bookings', 409, 'slot_unavailable');
    await pressControl('radio', '18 Jan 2027');

    await pressButton('Request booking');

    await screen.findAllByText('That time has just gone. Choose another.');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Carter');
  });

  it('warns before a request is made offline', async () => {
    const app = await openMotForm();

    await setOnline(app, false);

    expect(screen.getByText("You're offline. Connect to send your request.")).toBeOnTheScreen();
  });

  it('retries with the same ID after a network failure', async () => {
    const { api } = await openMotForm();
    api.failWithNetworkError('POST /v1/bookings');
    await pressControl('radio', '18 Jan 2027');

    await pressButton('Request booking');
    await screen.findByText(/We can't connect/);
    await pressButton('Request booking');

    const [firstRequest, secondRequest] = api.getRequests('POST /v1/bookings');
    expect(secondRequest.body).toHaveProperty('id', firstRequest.body.id);
  });

  it('says so when an earlier attempt had already booked another slot', async () => {
    const { api } = await openMotForm();
    api.respond('POST /v1/bookings', ({ body }) => buildBooking({ ...body, ...SLOTS[1] }));
    await pressControl('radio', '18 Jan 2027');

    await pressButton('Request booking');

    expect(await screen.findByText(/^Your first request had already gone through/)).toBeOnTheScreen();
  });

  it('offers Call when the garage has no free slot', async () => {
    const app = createAppWithProvider(buildProvider(), [buildVehicle()]);
    app.api.respond(SLOTS_ROUTE, buildPage([]));
    await openFormFromServices(app);

    await pressButton('Call the garage');

    expect(app.services.linkOpener.openedUrls).toEqual(['tel:01632960001']);
  });

  it('asks a user with no car to add one', async () => {
    const app = createAppWithProvider();
    app.api.respond(SLOTS_ROUTE, buildPage(SLOTS));

    await openFormFromServices(app);

    expect(await screen.findByText('Add your car to book')).toBeOnTheScreen();
  });

  it('resumes after the car is added', async () => {
    const app = createAppWithProvider();
    app.api.respond(SLOTS_ROUTE, buildPage(SLOTS));
    app.api.respond('GET /v1/vehicle-lookups/AB18CDE', buildVehicle());
    app.api.respond('POST /v1/vehicles', buildVehicle());
    await openFormFromServices(app);
    await pressButton('Add a car');
    await fillField('Registration', 'AB18CDE');
    await pressButton('Find my car');
    respondWithVehicles(app.api, [buildVehicle()]);

    await pressButton('Add to my garage');

    expect(await screen.findByRole('button', { name: 'Request booking' })).toBeOnTheScreen();
  });
});
