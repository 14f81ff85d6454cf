import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPage, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { buildBooking, buildProvider, createAppWithProvider, PROVIDER_ID } from '../../../test/directory';
import { buildServiceDeadline, respondWithRecords } from '../../../test/records';
import {
  advanceTimers,
  createTestApp,
  fillField,
  openMoreRow,
  openVehicle,
  pressButton,
  pressControl,
  renderApp,
  respondWithVehicles,
  restartApp,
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

describe('a due alert', () => {
  const PAST_BOOKING = { state: 'confirmed', slot: '2027-01-04T09:00:00.000Z', date: '2027-01-04' };
  const MOT_DUE = { motDue: '2027-01-28' };
  const SERVICE_DUE = { serviceDeadlines: [buildServiceDeadline({ dueDate: '2027-01-20' })] };

  function renderGarage(vehicleOverrides, bookingOverrides) {
    const app = createTestApp({ vehicles: [buildVehicle(vehicleOverrides)] });
    app.api.respond('GET /v1/bookings', buildPage([buildBooking(bookingOverrides)]));
    return renderApp(app);
  }

  it.each([
    ['MOT requested: 18 Jan, 09:00', MOT_DUE, { state: 'requested' }],
    ['MOT booked: 18 Jan, 09:00', MOT_DUE, { state: 'confirmed' }],
    ['Service booked: 18 Jan, 09:00', SERVICE_DUE, { state: 'confirmed', serviceType: 'service' }],
    [/^Service done on 4 Jan\?/, SERVICE_DUE, { ...PAST_BOOKING, serviceType: 'service' }],
  ])('shows %s', async (message, vehicleOverrides, bookingOverrides) => {
    await renderGarage(vehicleOverrides, bookingOverrides);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('opens its booking', async () => {
    await renderGarage(MOT_DUE, {});

    await pressButton('View booking: MOT');

    expect(await screen.findByText('Your request')).toBeOnTheScreen();
  });

  it.each([{ state: 'cancelled' }, { serviceType: 'tyres' }, { vehicleId: 'vehicle-2' }, PAST_BOOKING])(
    'still offers an MOT after a booking with %j',
    async (bookingOverrides) => {
      await renderGarage(MOT_DUE, bookingOverrides);
      await screen.findByText('Ford Fiesta');

      await advanceTimers(1_000);

      expect(screen.getByRole('button', { name: 'Book an MOT' })).toBeOnTheScreen();
    },
  );
});

it('names the existing booking when Book is pressed before the bookings have loaded', async () => {
  const app = createAppWithProvider(buildProvider(), [buildVehicle({ motDue: '2027-01-28' })]);
  app.api.failWithNetworkError('GET /v1/bookings');
  await renderApp(app);
  await screen.findByText('Ford Fiesta');
  app.api.respond('GET /v1/bookings', buildPage([buildBooking({ state: 'confirmed' })]));

  await pressButton('Book an MOT');

  expect(
    await screen.findByRole('button', { name: 'MOT already booked, Mon 18 Jan 2027 at 09:00' }),
  ).toBeOnTheScreen();
});

describe('Bookings', () => {
  const COMPLETED_BOOKING = buildBooking({
    state: 'confirmed',
    slot: '2027-01-04T09:00:00.000Z',
    date: '2027-01-04',
  });

  async function openBookings() {
    await openMoreRow(/^Bookings/);
  }

  async function renderBookings(...bookings) {
    const app = createTestApp({ vehicles: [buildVehicle()] });
    app.api.respond('GET /v1/bookings', buildPage(bookings));
    await renderApp(app);
    await openBookings();
    return app;
  }

  it('leads from an empty list to Services', async () => {
    await renderBookings();

    await pressButton('Find a garage');

    expect(await screen.findByText("See what's near you")).toBeOnTheScreen();
  });

  it('offers Call for a request that is unanswered after two working days', async () => {
    const { services } = await renderBookings(buildBooking({ responseDueAt: '2027-01-07T17:00:00.000Z' }));
    await screen.findByText(/hasn't replied in two working days/);

    await pressButton('Call the garage');

    expect(services.linkOpener.openedUrls).toEqual(['tel:01632960001']);
  });

  it('flags an MOT that is too early to keep the renewal date', async () => {
    await renderBookings(buildBooking());

    await pressButton(/^MOT, Calder Motors/);

    expect(await screen.findByText(/^Test on or after 28 Aug 2027/)).toBeOnTheScreen();
  });

  it('cancels a booking after confirmation', async () => {
    const booking = buildBooking({ state: 'confirmed' });
    const { api } = await renderBookings(booking);
    api.respond(`POST /v1/bookings/${booking.id}/cancel`, {
      ...booking,
      state: 'cancelled',
      cancelledBy: 'owner',
    });
    await pressButton(/^MOT, Calder Motors/);

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel');

    expect(await screen.findByText(/^You cancelled this booking/)).toBeOnTheScreen();
  });

  it('fills in a record from a confirmed booking that has passed', async () => {
    const { api } = await renderBookings(COMPLETED_BOOKING);
    respondWithRecords(api);

    await pressButton('Add to records');

    expect(await screen.findByDisplayValue('Calder Motors')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('04/01/2027')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('45.00')).toBeOnTheScreen();
  });

  it('stops offering a record that is waiting in the upload queue', async () => {
    const app = await renderBookings(COMPLETED_BOOKING);
    respondWithRecords(app.api);
    await pressButton(/^MOT, Calder Motors/);
    await pressButton('Add to records');
    await setOnline(app, false);

    await pressButton('Save');

    expect(await screen.findByText("It's in this car's records.")).toBeOnTheScreen();
  });

  it.each([
    ['2026-12-09', 1],
    ['2026-12-08', 0],
  ])('for a booking completed on %s, offers %i record on Car Detail', async (date, expectedCount) => {
    const app = createTestApp({ vehicles: [buildVehicle()] });
    const booking = { ...COMPLETED_BOOKING, date, slot: `${date}T09:00:00.000Z` };
    app.api.respond('GET /v1/bookings', buildPage([booking]));
    await renderApp(app);

    await openVehicle();
    await advanceTimers(1_000);

    expect(screen.queryAllByRole('button', { name: 'Add to records: MOT' })).toHaveLength(expectedCount);
  });

  it('shows saved bookings when the server is unreachable', async () => {
    const app = await renderBookings(buildBooking());
    await screen.findByText('Calder Motors');
    app.api.failWithNetworkError('GET /v1/bookings');

    await restartApp(app);
    await openBookings();

    expect(await screen.findByText('Calder Motors')).toBeOnTheScreen();
  });
});
