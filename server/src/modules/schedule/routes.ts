import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import {
  scheduleItemInputSchema,
  scheduleItemParamsSchema,
  scheduleItemSchema,
} from '@tickover/contracts/schedule';

import type { ServerContext } from '../../context';
import type { App } from '../../http/types';
import { getSchedule, removeScheduleItem, saveScheduleItem } from './service';

/** Every route returns the whole schedule, because a change can reorder it. */
const response = { 200: createPageSchema(scheduleItemSchema) };

export function registerScheduleRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicles/:id/schedule-items',
    { schema: { params: idParamsSchema, response } },
    ({ userId, params }) => getSchedule(context, userId, params.id),
  );

  app.put(
    '/v1/vehicles/:id/schedule-items/:task',
    { schema: { params: scheduleItemParamsSchema, body: scheduleItemInputSchema, response } },
    ({ userId, params, body }) => saveScheduleItem(context, userId, params, body),
  );

  app.delete(
    '/v1/vehicles/:id/schedule-items/:task',
    { schema: { params: scheduleItemParamsSchema, response } },
    ({ userId, params }) => removeScheduleItem(context, userId, params),
  );
}
