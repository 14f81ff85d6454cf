import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { User } from '@tickover/contracts/account';
import type { VehicleDetail } from '@tickover/contracts/vehicles';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../src/App';
import { assertValidScreen } from './assertValidScreen';
import { respondToBillingLaunchRequests } from './billing';
import { buildPage, buildUser, NOW } from './builders';
import { FakeApi } from './FakeApi';
import { respondToHelpNowLaunchRequests } from './helpNow';

/** Longer than the query cache's persist throttle. */
const PERSIST_DELAY_MS = 1_000;

interface TestAppOptions {
  /** Null for a phone that is signed out. */
  user?: User | null;
  vehicles?: VehicleDetail[];
}

export type TestApp = ReturnType<typeof createTestApp>;

export function respondWithVehicles(api: FakeApi, vehicles: VehicleDetail[]): void {
  api.respond('GET /v1/vehicles', buildPage(vehicles));
  for (const vehicle of vehicles) {
    api.respond(`GET /v1/vehicles/${vehicle.id}`, vehicle);
    api.respond(`POST /v1/vehicles/${vehicle.id}/sync`, vehicle);
  }
}

/** Returns fake services and an API scripted with the requests that every launch makes. */
export function createTestApp({ user = buildUser(), vehicles = [] }: TestAppOptions = {}) {
  const api = new FakeApi();
  api.respond('GET /v1/account', user ?? buildUser());
  api.respond('GET /v1/reminders', buildPage([]));
  api.respond('GET /v1/bookings', buildPage([]));
  respondWithVehicles(api, vehicles);
  respondToBillingLaunchRequests(api);
  respondToHelpNowLaunchRequests(api);

  const services = { ...createFakeServices(), httpAdapter: api.adapter };
  services.clock.setNow(NOW);
  services.notifier.permissionStatus = 'granted';
  services.keyValueStore.items.set('preferences', JSON.stringify({ state: { hasSeenIntroduction: true } }));
  if (user !== null) {
    services.keyValueStore.items.set('localAccount', JSON.stringify({ state: { user } }));
    void services.tokenStore.saveToken('test-token');
  }

  return { api, services };
}

/** Renders the whole app and waits for its first screen. */
export async function renderApp(app: TestApp = createTestApp()): Promise<TestApp> {
  render(<App services={app.services} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return app;
}

export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Simulates a cold start: what the fakes store is kept, and the React tree and query client are not. */
export async function restartApp(app: TestApp): Promise<void> {
  await advanceTimers(PERSIST_DELAY_MS);
  screen.unmount();
  await renderApp(app);
}

export async function setOnline({ services }: TestApp, isOnline: boolean): Promise<void> {
  await act(async () => services.networkMonitor.setOnline(isOnline));
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  assertValidScreen();
  await userEvent.press(control);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens Car Detail of `buildVehicle()` from the Garage. */
export async function openVehicle(): Promise<void> {
  await pressButton(/^Ford Fiesta, /);
}

export async function openVehicleTab(tabName: string): Promise<void> {
  await openVehicle();
  await pressControl('tab', tabName);
}

export async function openMoreRow(rowName: string | RegExp): Promise<void> {
  await pressControl('tab', 'More');
  await pressButton(rowName);
}
