import formBody from '@fastify/formbody';
import {
  bookingRequestSchema,
  bookingSchema,
  bookingSlotSchema,
  getBookingStatus,
  isBookingUpcoming,
} from '@tickover/contracts/bookings';
import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { sendPage } from '../../rendering/sendPage';
import { describeBooking } from './emails';
import { applyGarageDecision, findBookingRequest, GARAGE_DECISIONS } from './garageResponse';
import { toBooking } from './mappers';
import { cancelBooking, listAvailableSlots, listBookings, requestBooking } from './service';

const tokenParamsSchema = z.object({ token: z.string() });
const decisionBodySchema = z.object({ decision: z.enum(GARAGE_DECISIONS) });

export function registerBookingRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/providers/:id/slots',
    { schema: { params: idParamsSchema, response: { 200: createPageSchema(bookingSlotSchema) } } },
    ({ params }) => listAvailableSlots(context, params.id),
  );

  app.get('/v1/bookings', { schema: { response: { 200: createPageSchema(bookingSchema) } } }, ({ userId }) =>
    listBookings(context, userId),
  );

  app.post(
    '/v1/bookings',
    { schema: { body: bookingRequestSchema, response: { 201: bookingSchema } } },
    async ({ userId, body }, reply) => reply.status(201).send(await requestBooking(context, userId, body)),
  );

  app.post(
    '/v1/bookings/:id/cancel',
    { schema: { params: idParamsSchema, response: { 200: bookingSchema } } },
    ({ userId, params }) => cancelBooking(context, userId, params.id),
  );
}

export async function registerGarageRoutes(app: App, context: ServerContext): Promise<void> {
  await app.register(formBody);

  // Mail scanners follow links, so GET must change nothing.
  app.get(
    '/booking-requests/:token',
    { schema: { params: tokenParamsSchema } },
    async ({ params }, reply) => {
      const row = await findBookingRequest(context, params.token);
      if (!row) return sendPage(reply.status(404), 'bookings/requestNotFound');

      const booking = toBooking(row);
      return sendPage(reply, 'bookings/request', {
        ...describeBooking(row),
        booking,
        ownerEmail: row.ownerEmail,
        status: getBookingStatus(booking, context.clock.now()),
        isUpcoming: isBookingUpcoming(booking, context.clock.now()),
      });
    },
  );

  app.post(
    '/booking-requests/:token',
    { schema: { params: tokenParamsSchema, body: decisionBodySchema } },
    async ({ params, body }, reply) => {
      await applyGarageDecision(context, params.token, body.decision);
      // Relative, so that it also holds when PUBLIC_URL has a path.
      return reply.redirect(`./${encodeURIComponent(params.token)}`, 303);
    },
  );
}
