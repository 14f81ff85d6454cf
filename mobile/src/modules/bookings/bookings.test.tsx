import { screen } from '@testing-library/react-native';

import { buildPage, buildVehicle } from '../../../test/builders';
import { buildBooking, buildProvider, createAppWithProvider } from '../../../test/directory';
import { buildServiceDeadline, respondWithRecords } from '../../../test/records';
import {
  advanceTimers,
  createTestApp,
  openMoreRow,
  openVehicle,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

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

  it.each(['owner', 'garage'])('offers to book again when cancelledBy=%s', async (cancelledBy) => {
    await renderBookings(buildBooking({ state: 'cancelled', cancelledBy }));

    await pressButton('Book again');

    expect(await screen.findByText('Choose a garage')).toBeOnTheScreen();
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
