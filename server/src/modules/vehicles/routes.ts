import { createPageSchema, idParamsSchema } from '@tickover/contracts/common';
import {
  registrationRequestSchema,
  vehicleDetailSchema,
  vehicleLookupSchema,
  vehiclePatchSchema,
  vehicleSchema,
} from '@tickover/contracts/vehicles';

import type { ServerContext } from '../../context';
import { noContentSchema } from '../../http/schemas';
import type { App } from '../../http/types';
import {
  addVehicle,
  changeRegistration,
  getVehicle,
  listVehicles,
  lookUpVehicle,
  patchVehicle,
  removeVehicle,
  syncVehicle,
} from './service';

export function registerVehicleRoutes(app: App, context: ServerContext): void {
  app.get(
    '/v1/vehicle-lookups/:registration',
    { schema: { params: registrationRequestSchema, response: { 200: vehicleLookupSchema } } },
    ({ userId, params }) => lookUpVehicle(context, userId, params.registration),
  );

  app.get('/v1/vehicles', { schema: { response: { 200: createPageSchema(vehicleSchema) } } }, ({ userId }) =>
    listVehicles(context, userId),
  );

  app.post(
    '/v1/vehicles',
    { schema: { body: registrationRequestSchema, response: { 201: vehicleDetailSchema } } },
    async ({ userId, body }, reply) => {
      const vehicle = await addVehicle(context, userId, body.registration);
      return reply.status(201).send(vehicle);
    },
  );

  app.get(
    '/v1/vehicles/:id',
    { schema: { params: idParamsSchema, response: { 200: vehicleDetailSchema } } },
    ({ userId, params }) => getVehicle(context, userId, params.id),
  );

  app.patch(
    '/v1/vehicles/:id',
    { schema: { params: idParamsSchema, body: vehiclePatchSchema, response: { 200: vehicleDetailSchema } } },
    ({ userId, params, body }) => patchVehicle(context, userId, params.id, body),
  );

  app.delete(
    '/v1/vehicles/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await removeVehicle(context, userId, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/v1/vehicles/:id/sync',
    { schema: { params: idParamsSchema, response: { 200: vehicleDetailSchema } } },
    ({ userId, params }) => syncVehicle(context, userId, params.id),
  );

  app.put(
    '/v1/vehicles/:id/registration',
    {
      schema: {
        params: idParamsSchema,
        body: registrationRequestSchema,
        response: { 200: vehicleDetailSchema },
      },
    },
    ({ userId, params, body }) => changeRegistration(context, userId, params.id, body.registration),
  );
}
