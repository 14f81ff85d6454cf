import { createSignedInClient } from './client';
import { runJobs } from './jobs';
import { createProvider } from './providers';
import type { TestContext } from './testContext';
import { createVehicle } from './vehicles';

/** 09:00 on the Monday after the test clock's start. */
export const SLOT = '2027-01-11T09:00:00.000Z';

/** Open on Monday mornings only. */
export function createBookableGarage(context: TestContext) {
  return createProvider(context, {
    bookingEmail: 'calder@example.com',
    openingHours: [{ opens: '09:00', closes: '11:30' }, null, null, null, null, null, null],
    services: [{ type: 'mot', priceGbpPence: 45_00 }],
  });
}

/** A user with a vehicle, and a function that requests an MOT for it at SLOT. */
export async function createCustomer(context: TestContext, providerId: string) {
  const client = await createSignedInClient(context);
  const { id: vehicleId } = await createVehicle(client);
  const request = { vehicleId, providerId, serviceType: 'mot', slot: SLOT, contactName: 'Sam Carter' };

  return {
    ...client,
    vehicleId,
    requestBooking: (overrides = {}) => client.post('/v1/bookings', { ...request, ...overrides }),
    listBookings: async () => (await client.get('/v1/bookings')).json().items,
  };
}

/** Requests a booking and delivers its email. `pagePath` is the link that the garage received. */
export async function createBooking(context: TestContext, overrides = {}) {
  const garage = await createBookableGarage(context);
  const customer = await createCustomer(context, garage.id);
  const booking = (await customer.requestBooking(overrides)).json();
  await runJobs(context);

  const [requestEmail] = context.mailer.sentEmails.splice(0);
  const pagePath = requestEmail?.text.match(/\/booking-requests\/\S+/)?.[0];
  return { garage, customer, booking, requestEmail, pagePath };
}
