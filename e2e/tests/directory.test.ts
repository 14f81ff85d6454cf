import { fillField, pressButton } from '../support/actions';
import {
  chooseFirstDate,
  denyLocation,
  openBookingForm,
  openBookings,
  openServices,
  readGarageLink,
  requestBooking,
} from '../support/directory';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/phone';
import { addVehicle } from '../support/vehicles';

test('finds the cheapest fuel by postcode when location is denied', async ({ page, openApp }) => {
  await denyLocation(page);
  await openApp();
  await openServices(page, 'Fuel');

  await fillField(page, 'Postcode', 'ls14ap');
  await pressButton(page, 'Use this postcode');

  await expect(getVisibleText(page, 'Leeds, LS1')).toBeVisible();
  await expect(page.getByRole('button', { name: /miles? · as of/ }).first()).toHaveAccessibleName(
    /Cheapest, About/,
  );
});

test('books a due MOT from the Garage', async ({ api, page, openApp }) => {
  const vehicle = await addVehicle(api, 'AB18CDE');
  await openApp();

  await pressButton(page, /^Book.* MOT/);
  await pressButton(page, 'Use my location');
  await openBookingForm(page);
  await chooseFirstDate(page);
  await fillField(page, 'Your name', 'Sam Carter');
  await pressButton(page, 'Request booking');

  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
  expect((await api.get('/v1/bookings')).data.items).toMatchObject([
    { vehicleId: vehicle.id, serviceType: 'mot' },
  ]);
});

test('shows a booking as confirmed after the garage uses its emailed link', async ({
  api,
  page,
  openApp,
}) => {
  await requestBooking(api, 'YO1', 'Priya Nair');
  await page.goto(await readGarageLink(api, 'Priya Nair'));
  await pressButton(page, 'Confirm booking');
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();

  await openApp();
  await openBookings(page);

  await expect(page.getByRole('button', { name: /^MOT, .*, Confirmed$/ })).toBeVisible();
});
