import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import type { CheckCode } from '@tickover/contracts/billing';
import { FakeCheckProvider } from '@tickover/dev/server/fakes/fakeCheckProvider';
import { FakeVehicleRegister } from '@tickover/dev/server/fakes/fakeVehicleRegister';

import { findFreePort } from './findFreePort';

/** Serves the register's and the check provider's HTTP contracts, for any registration. */
export async function startProviderServer() {
  const clock = { now: () => new Date() };
  const register = new FakeVehicleRegister(clock);
  const checkProvider = new FakeCheckProvider(clock, register);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const behaviour = { delayMs: 0 };

  async function buildBody(requestPath = ''): Promise<unknown> {
    const [registration = '', , code] = new URL(requestPath, url).pathname.split('/').slice(2);
    await setTimeout(behaviour.delayMs);
    const record = register.saveRecord(registration);
    if (!code) return record;
    return (await checkProvider.fetchCheck({ code: code as CheckCode, registration, mileage: null })).result;
  }

  const httpServer = createServer((request, response) => {
    void buildBody(request.url).then((body) => response.end(JSON.stringify(body)));
  });
  const startServer = () => once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const stopServer = () => httpServer.close().closeAllConnections();

  await startServer();
  return { url, behaviour, httpServer, startServer, stopServer };
}
