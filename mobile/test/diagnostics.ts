import { systemClock } from '../src/services/device/clock';
import { respondWithSubscription } from './billing';
import { buildPage, buildVehicle, NOW, VEHICLE_ID } from './builders';
import { advanceTimers, createTestApp, openVehicleTab, pressButton, renderApp } from './renderApp';

export const SESSIONS_PATH = `/v1/vehicles/${VEHICLE_ID}/obd-sessions`;
export const ENGINE_STATE = { rpm: 1_840, speedKph: 50, coolantTemperatureC: 89, voltage: 14.2 };

export async function renderDiagnostics({
  plan = 'premium',
  vehicles = [buildVehicle()],
  sessions = [],
} = {}) {
  const app = createTestApp({ vehicles });
  // Staleness needs a clock that advances with the fake timers.
  jest.setSystemTime(new Date(NOW));
  app.services.clock = systemClock;
  respondWithSubscription(app.api, { plan });
  app.api.respond(`GET ${SESSIONS_PATH}`, buildPage(sessions));
  app.api.respond(`POST ${SESSIONS_PATH}`, {});
  const { adapter } = app.services.obdTransport;
  adapter.vehicle.fixedState = ENGINE_STATE;

  await renderApp(app);
  await openVehicleTab('Diagnostics');
  return { ...app, adapter };
}

export async function pairAdapter() {
  await pressButton('Find my adapter');
  await pressButton(/^OBDII Link/);
}

export async function renderConnected() {
  const app = await renderDiagnostics();
  await pairAdapter();
  await advanceTimers(1_500);
  return app;
}
