import { expect, it, vi } from 'vitest';

import { startHttpServer } from '../../test';
import { createHttpVehicleRegister } from './httpVehicleRegister';

const RECORD = { make: 'FORD', year: 2018, taxStatus: 'taxed', motTests: [] };

async function findVehicleWithResponse(status, body) {
  const baseUrl = await startHttpServer((_request, response) => response.writeHead(status).end(body));
  return createHttpVehicleRegister({ baseUrl }).findVehicle('AB12CDE');
}

it('requests the registration with the API key', async () => {
  const listener = vi.fn((_request, response) => response.end(JSON.stringify(RECORD)));
  const baseUrl = `${await startHttpServer(listener)}/register`;

  await createHttpVehicleRegister({ baseUrl, apiKey: 'test-key' }).findVehicle('AB12CDE');

  const [request] = listener.mock.calls[0];
  expect([request.url, request.headers.authorization]).toEqual([
    '/register/vehicles/AB12CDE',
    'Bearer test-key',
  ]);
});

it('returns the record of a 200 response', async () => {
  expect(await findVehicleWithResponse(200, JSON.stringify(RECORD))).toEqual(RECORD);
});

it('returns null for a 404 with the code vehicle_not_found', async () => {
  expect(await findVehicleWithResponse(404, '{"error":{"code":"vehicle_not_found"}}')).toBeNull();
});

it.each([
  [404, '<h1>Not Found</h1>'],
  [404, '{}'],
  [401, '{}'],
  [429, '{}'],
  [503, ''],
  [200, '<h1>Maintenance</h1>'],
  [200, '{"make":"FORD"}'],
])('rejects on status %i with body %j', async (status, body) => {
  await expect(findVehicleWithResponse(status, body)).rejects.toThrow();
});

it.each([
  ['headers', () => {}],
  ['body', (_request, response) => response.write('{')],
])('rejects after timeoutMs while waiting for the %s', async (_part, listener) => {
  const register = createHttpVehicleRegister({ baseUrl: await startHttpServer(listener), timeoutMs: 100 });

  await expect(register.findVehicle('AB12CDE')).rejects.toMatchObject({ name: 'TimeoutError' });
});
