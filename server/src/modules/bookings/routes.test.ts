import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { createClient, expectError, findTablesContaining, it, runJobs } from '../../../test';
import { createBookableGarage, createBooking, createCustomer, SLOT } from '../../../test/bookings';
import { createProvider } from '../../../test/providers';
import { exportBookings } from './service';

describe('POST /v1/bookings', () => {
  it('stores a request at the listed price', async ({ context }) => {
    const { customer } = await createBooking(context);

    expect(await customer.listBookings()).toMatchObject([
      {
        state: 'requested',
        serviceType: 'mot',
        slot: SLOT,
        date: '2027-01-11',
        time: '09:00',
        priceGbpPence: 4500,
        hasRecord: false,
      },
    ]);
  });

  it('emails the garage, with replies going to the owner', async ({ context }) => {
    const { customer, requestEmail } = await createBooking(context);

    expect(requestEmail).toMatchObject({
      to: 'calder@example.com',
      replyTo: customer.email,
      subject: 'Booking request: MOT for AB12 CDE, Mon 11 Jan 2027 at 09:00',
    });
  });

  it('gives a slot to only one of two simultaneous requests', async ({ context }) => {
    const garage = await createBookableGarage(context);
    const customers = [await createCustomer(context, garage.id), await createCustomer(context, garage.id)];

    const responses = await Promise.all(customers.map((customer) => customer.requestBooking()));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
  });

  it('returns the same booking when a request is repeated', async ({ context }) => {
    const { customer, booking } = await createBooking(context, { id: randomUUID() });

    const response = await customer.requestBooking({ id: booking.id });
    await runJobs(context);

    expect(response.json()).toEqual(booking);
    expect(context.mailer.sentEmails).toEqual([]);
  });

  it("does not return another user's booking for its ID", async ({ context }) => {
    const { garage, booking } = await createBooking(context);
    const otherCustomer = await createCustomer(context, garage.id);

    expectError(await otherCustomer.requestBooking({ id: booking.id }), 409, 'slot_unavailable');
  });

  it.for([
    ['a slot that ends after closing', { slot: '2027-01-11T11:00:00Z' }, 'slot_unavailable'],
    ['a slot between the hours', { slot: '2027-01-11T09:30:00Z' }, 'slot_unavailable'],
    ['a past slot', { slot: '2027-01-04T09:00:00Z' }, 'slot_unavailable'],
    ['a service that the garage lacks', { serviceType: 'tyres' }, 'service_not_offered'],
  ])('refuses %s', async ([, overrides, expectedCode], { context }) => {
    const customer = await createCustomer(context, (await createBookableGarage(context)).id);

    expectError(await customer.requestBooking(overrides), 409, expectedCode);
  });

  it('refuses a garage with no booking address', async ({ context }) => {
    const customer = await createCustomer(context, (await createProvider(context)).id);

    expectError(await customer.requestBooking(), 409, 'provider_not_bookable');
  });

  it("returns 404 for another user's vehicle", async ({ context }) => {
    const garage = await createBookableGarage(context);
    const { vehicleId } = await createCustomer(context, garage.id);
    const otherCustomer = await createCustomer(context, garage.id);

    expectError(await otherCustomer.requestBooking({ vehicleId }), 404, 'not_found');
  });

  it('refuses the eleventh request in an hour', async ({ context }) => {
    const customer = await createCustomer(context, (await createBookableGarage(context)).id);
    for (let requestCount = 0; requestCount < 10; requestCount += 1) await customer.requestBooking();

    expectError(await customer.requestBooking(), 429, 'rate_limited');
  });
});

it('omits a reserved slot from the available ones', async ({ context }) => {
  const { customer, garage } = await createBooking(context);

  const response = await customer.get(`/v1/providers/${garage.id}/slots`);

  expect(response.json().items[0]).toEqual({
    slot: '2027-01-11T10:00:00.000Z',
    date: '2027-01-11',
    time: '10:00',
  });
});

describe('GET /v1/bookings', () => {
  it("omits other users' bookings", async ({ context }) => {
    const { garage } = await createBooking(context);
    const otherCustomer = await createCustomer(context, garage.id);

    expect(await otherCustomer.listBookings()).toEqual([]);
  });

  it.for([
    [true, 'the record that the booking fills in', {}],
    [true, 'a record with an edited garage name', { garage: "Calder's" }],
    [false, 'a record of other work in the same visit', { category: 'service' }],
    [false, 'a record of another day', { date: '2027-01-10' }],
  ])('sets hasRecord=%s for %s', async ([expectedHasRecord, , overrides], { context }) => {
    const { customer } = await createBooking(context);
    context.clock.setTime('2027-01-12T12:00:00Z');
    const record = { category: 'mot', date: '2027-01-11', garage: 'Calder Motors', ...overrides };

    await customer.post(`/v1/vehicles/${customer.vehicleId}/records`, record);

    expect(await customer.listBookings()).toMatchObject([{ hasRecord: expectedHasRecord }]);
  });
});

describe('cancelling', () => {
  const CANCELLATION_EMAIL = {
    to: 'calder@example.com',
    subject: expect.stringMatching(/^Booking cancelled/),
  };

  it('frees the slot', async ({ context }) => {
    const { customer, booking } = await createBooking(context);

    await customer.post(`/v1/bookings/${booking.id}/cancel`);

    expect((await customer.requestBooking()).statusCode).toBe(201);
  });

  it('emails the garage once', async ({ context }) => {
    const { customer, booking } = await createBooking(context);

    await customer.post(`/v1/bookings/${booking.id}/cancel`);
    await customer.post(`/v1/bookings/${booking.id}/cancel`);
    await runJobs(context);

    expect(context.mailer.sentEmails).toMatchObject([CANCELLATION_EMAIL]);
  });

  it('is refused after the slot', async ({ context }) => {
    const { customer, booking } = await createBooking(context);
    context.clock.setTime(SLOT);

    expectError(await customer.post(`/v1/bookings/${booking.id}/cancel`), 409, 'booking_in_past');
  });

  it("returns 404 for another user's booking", async ({ context }) => {
    const { garage, booking } = await createBooking(context);
    const otherCustomer = await createCustomer(context, garage.id);

    expectError(await otherCustomer.post(`/v1/bookings/${booking.id}/cancel`), 404, 'not_found');
  });

  it('follows the removal of the vehicle', async ({ context }) => {
    const { customer } = await createBooking(context);

    await customer.delete(`/v1/vehicles/${customer.vehicleId}`);

    expect(await customer.listBookings()).toMatchObject([{ state: 'cancelled', cancelledBy: 'owner' }]);
  });

  it('emails the garage when deleting the account deletes the booking', async ({ context }) => {
    const { customer } = await createBooking(context);

    await customer.delete('/v1/account');
    await runJobs(context);

    expect(await findTablesContaining(context, 'Sam Carter')).toEqual([]);
    expect(context.mailer.sentEmails).toMatchObject([CANCELLATION_EMAIL]);
  });
});

describe("the garage's page", () => {
  async function submitDecision(context, pagePath, decision) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    await context.app.inject({ method: 'POST', url: pagePath, headers, payload: `decision=${decision}` });
    await runJobs(context);
  }

  it('changes nothing when it is opened', async ({ context }) => {
    const { customer, pagePath } = await createBooking(context);

    const response = await createClient(context).get(`${pagePath}?decision=confirm`);

    expect(response.body).toContain('Confirm booking');
    expect(await customer.listBookings()).toMatchObject([{ state: 'requested' }]);
  });

  it.for([
    ['confirm', { state: 'confirmed', cancelledBy: null }],
    ['decline', { state: 'cancelled', cancelledBy: 'garage' }],
  ])('applies the decision to %s', async ([decision, expectedBooking], { context }) => {
    const { customer, pagePath } = await createBooking(context);

    await submitDecision(context, pagePath, decision);

    expect(await customer.listBookings()).toMatchObject([expectedBooking]);
  });

  it.for([
    ['confirm', 'Booking confirmed'],
    ['decline', 'Booking declined'],
  ])(
    'emails the owner once for a repeated decision to %s',
    async ([decision, expectedSubject], { context }) => {
      const { customer, pagePath } = await createBooking(context);

      await submitDecision(context, pagePath, decision);
      await submitDecision(context, pagePath, decision);

      expect(context.mailer.sentEmails).toMatchObject([
        { to: customer.email, subject: expect.stringContaining(expectedSubject) },
      ]);
    },
  );

  it('cannot confirm a booking that the owner cancelled', async ({ context }) => {
    const { customer, booking, pagePath } = await createBooking(context);
    await customer.post(`/v1/bookings/${booking.id}/cancel`);

    await submitDecision(context, pagePath, 'confirm');

    expect(await customer.listBookings()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('cannot confirm after the slot', async ({ context }) => {
    const { customer, pagePath } = await createBooking(context);
    context.clock.setTime(SLOT);

    await submitDecision(context, pagePath, 'confirm');

    expect(await customer.listBookings()).toMatchObject([{ state: 'requested' }]);
  });

  it("stops showing the owner's details after the slot", async ({ context }) => {
    const { customer, pagePath } = await createBooking(context);
    context.clock.setTime(SLOT);

    const { body } = await createClient(context).get(pagePath);

    expect(body).toContain('This request has expired');
    expect(body).not.toContain(customer.email);
  });

  it('shows markup in a note as text', async ({ context }) => {
    const { pagePath } = await createBooking(context, { notes: '<b>Rattle</b>' });

    expect((await createClient(context).get(pagePath)).body).toContain('&lt;b&gt;Rattle&lt;/b&gt;');
  });

  it('returns 404 for an unknown token', async ({ context }) => {
    expect((await createClient(context).get('/booking-requests/unknown')).statusCode).toBe(404);
  });
});

it('includes bookings in the account export', async ({ context }) => {
  const { customer, booking } = await createBooking(context);

  expect(await exportBookings(context, customer.userId)).toEqual({ bookings: [booking] });
});
