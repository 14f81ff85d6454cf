import { expect, it } from 'vitest';

import { startHttpServer } from '../../test/httpServer';
import { createHttpCheckProvider } from './httpCheckProvider';

async function fetchHistory(listener, options = {}) {
  const provider = createHttpCheckProvider({ baseUrl: await startHttpServer(listener), ...options });
  return provider.fetchCheck({ code: 'history', registration: 'AB18CDE', mileage: 54_200 });
}

it('sends the vehicle, the check and the API key', async () => {
  let received;

  await fetchHistory(
    (request, response) => {
      received = { url: request.url, authorization: request.headers.authorization };
      response.end('{}');
    },
    { apiKey: 'key' },
  );

  expect(received).toEqual({
    url: '/vehicles/AB18CDE/checks/history?mileage=54200',
    authorization: 'Bearer key',
  });
});

it('reads an absent list as not recorded, not as empty', async () => {
  const { result } = await fetchHistory((request, response) => response.end('{"thefts":[]}'));

  expect(result).toEqual({ writeOffs: null, thefts: [], financeAgreements: null, imports: null });
});

it('rejects an error status', async () => {
  await expect(fetchHistory((request, response) => response.writeHead(404).end('{}'))).rejects.toThrow(
    'status=404',
  );
});

it('rejects a result that breaks the contract', async () => {
  await expect(fetchHistory((request, response) => response.end('{"thefts":false}'))).rejects.toThrow(
    'thefts',
  );
});

it('rejects a response that does not complete within the timeout', async () => {
  await expect(fetchHistory((request, response) => response.write('{'), { timeoutMs: 50 })).rejects.toThrow(
    /timeout|aborted/,
  );
});
