import axios from 'axios';

import { assertNoUnscriptedRequests, FakeApi } from './FakeApi';

function createClient() {
  const api = new FakeApi();
  return { api, client: axios.create({ baseURL: 'https://api.tickover.example', adapter: api.adapter }) };
}

it('responds with the latest script for a route', async () => {
  const { api, client } = createClient();
  api.failWithNetworkError('GET /v1/vehicles');
  api.respond('GET /v1/vehicles', { items: [] });

  expect(await client.get('/v1/vehicles')).toMatchObject({ status: 200, data: { items: [] } });
});

it("rejects with the API's error body", async () => {
  const { api, client } = createClient();
  api.respondWithError('POST /v1/vehicles', 409, 'vehicle_already_added');

  await expect(client.post('/v1/vehicles')).rejects.toMatchObject({
    response: { status: 409, data: { error: { code: 'vehicle_already_added' } } },
  });
});

it('records the body, params and headers of a request', async () => {
  const { api, client } = createClient();
  api.respond('POST /v1/vehicles');

  await client.post(
    '/v1/vehicles',
    { registration: 'A1' },
    { params: { limit: 5 }, headers: { 'X-Test': '1' } },
  );

  expect(api.getRequests('POST /v1/vehicles')).toMatchObject([
    { body: { registration: 'A1' }, params: { limit: 5 }, headers: { 'X-Test': '1' } },
  ]);
});

it('fails the test on an unscripted request, even when the caller catches the rejection', async () => {
  const { client } = createClient();

  await client.get('/v1/account').catch(() => undefined);

  expect(assertNoUnscriptedRequests).toThrow('FakeApi has no script for: GET /v1/account');
});
