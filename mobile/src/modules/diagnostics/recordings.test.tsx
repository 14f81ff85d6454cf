import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { renderConnected, renderDiagnostics, SESSIONS_PATH } from '../../../test/diagnostics';
import {
  advanceTimers,
  createTestApp,
  openVehicleTab,
  pressButton,
  pressControl,
  restartApp,
  setOnline,
} from '../../../test/renderApp';
import { saveSessionCharts, useSessionChartsStore } from './sessionChartsStore';

function buildSession(date, restingVoltage) {
  return {
    id: date,
    vehicleId: VEHICLE_ID,
    startedAt: `${date}T12:00:00.000Z`,
    endedAt: `${date}T12:10:00.000Z`,
    hasReadFaultCodes: true,
    faultCodes: [],
    clearedFaultCodes: [],
    freezeFrame: null,
    statistics: { restingVoltage, chargingVoltage: null, maxCoolantTemperatureC: null, warmIdleRpm: null },
  };
}

async function openRecording(name) {
  await pressButton(/^Recordings/);
  await pressButton(name);
}

async function restartOffline(app) {
  await setOnline(app, false);
  await restartApp(app);
  await openVehicleTab('Diagnostics');
}

function getUploadedSessions({ api }) {
  return api.getRequests(`POST ${SESSIONS_PATH}`).map(({ body }) => body);
}

it('saves when the tab is left', async () => {
  const app = await renderConnected();

  await pressControl('tab', 'Overview');

  expect(getUploadedSessions(app)).toMatchObject([{ faultCodes: ['P0301', 'P0171'] }]);
});

it('saves when a dropped link cannot be restored', async () => {
  const app = await renderConnected();

  app.adapter.isInRange = false;
  await act(async () => app.adapter.dropLink());
  await advanceTimers(8_000);

  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  expect(getUploadedSessions(app)).toHaveLength(1);
});

it('saves the last checkpoint after the app is killed', async () => {
  const app = await renderConnected();
  await advanceTimers(15_000);
  const relaunchedApp = createTestApp({ vehicles: [buildVehicle()] });
  relaunchedApp.api.respond(`POST ${SESSIONS_PATH}`, {});
  for (const [key, value] of app.services.keyValueStore.items)
    relaunchedApp.services.keyValueStore.items.set(key, value);

  await restartApp(relaunchedApp);

  await waitFor(() =>
    expect(getUploadedSessions(relaunchedApp)).toMatchObject([{ faultCodes: ['P0301', 'P0171'] }]),
  );
});

it('shows the readings of a recording made offline', async () => {
  await setOnline(await renderConnected(), false);

  await pressButton('Stop and save');
  await openRecording(/2 fault codes$/);

  expect(await screen.findByText('Steady at 1,840')).toBeOnTheScreen();
});

it('shows the charts of a recording that was opened before, offline after a restart', async () => {
  const session = buildSession('2027-01-06', 12.3);
  const readings = [{ t: session.startedAt, pid: '0C', value: 900 }];
  const app = await renderDiagnostics({ sessions: [session] });
  app.api.respond(`GET ${SESSIONS_PATH}/${session.id}`, { ...session, readings });
  await openRecording(/10 min/);
  await screen.findByText('Steady at 900');

  await restartOffline(app);
  await openRecording(/10 min/);

  expect(await screen.findByText('Steady at 900')).toBeOnTheScreen();
});

it('shows the charts of a recording that this phone uploaded, offline after a restart', async () => {
  const app = await renderConnected();
  app.api.respond(`GET ${SESSIONS_PATH}`, () =>
    buildPage(getUploadedSessions(app).map(({ id }) => ({ ...buildSession('2027-01-06', 12.3), id }))),
  );
  await pressButton('Stop and save');

  await restartOffline(app);
  await openRecording(/10 min/);

  expect(await screen.findByText('Steady at 1,840')).toBeOnTheScreen();
});

it('evicts the oldest stored charts after 20 recordings', async () => {
  await renderDiagnostics();

  for (let index = 0; index <= 20; index++) saveSessionCharts(`session-${index}`, []);

  expect(useSessionChartsStore.getState().entries.at(-1).sessionId).toBe('session-1');
});

it('charts a trend from the oldest recording to the newest', async () => {
  await renderDiagnostics({
    sessions: [buildSession('2027-01-06', 12.3), buildSession('2026-12-01', 12.7)],
  });

  expect(
    await screen.findByLabelText('Battery at rest, volts, across 2 recordings, from 12.7 to 12.3'),
  ).toBeOnTheScreen();
});

it('removes a deleted recording from the list', async () => {
  const session = buildSession('2027-01-06', 12.3);
  const { api } = await renderDiagnostics({ sessions: [session] });
  api.respond(`GET ${SESSIONS_PATH}/${session.id}`, { ...session, readings: [] });
  api.leavePending(`DELETE ${SESSIONS_PATH}/${session.id}`);
  await openRecording(/10 min/);

  await pressButton('Delete recording');
  await pressButton('Delete');

  expect(await screen.findByText('No recordings')).toBeOnTheScreen();
});
