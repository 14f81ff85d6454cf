import { act, screen, waitFor } from '@testing-library/react-native';

import { buyPlan, respondWithSubscription } from '../../../test/billing';
import { buildPage, buildVehicle, NOW, VEHICLE_ID } from '../../../test/builders';
import {
  advanceTimers,
  createTestApp,
  openVehicleTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';
import { VEHICLE_TABS } from '../../navigation/vehicleTabs';
import { systemClock } from '../../services/device/clock';
import { Dial } from './components/Dial';
import { saveSessionCharts, useSessionChartsStore } from './sessionChartsStore';

jest.mock('./components/Dial', () => ({ Dial: jest.fn(jest.requireActual('./components/Dial').Dial) }));

const SESSIONS_PATH = `/v1/vehicles/${VEHICLE_ID}/obd-sessions`;
const ENGINE_STATE = { rpm: 1_840, speedKph: 50, coolantTemperatureC: 89, voltage: 14.2 };
const TWO_VEHICLES = [
  buildVehicle(),
  buildVehicle({ id: 'other', make: 'Kia', model: 'Niro', registration: 'EV22TKO' }),
];
const MISFIRE_TITLE = 'P0301 · Cylinder 1 misfire';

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

async function renderDiagnostics({ plan = 'premium', vehicles = [buildVehicle()], sessions = [] } = {}) {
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

async function pairAdapter() {
  await pressButton('Find my adapter');
  await pressButton(/^OBDII Link/);
}

async function renderConnected() {
  const app = await renderDiagnostics();
  await pairAdapter();
  await advanceTimers(1_500);
  return app;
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

describe('the upgrade prompt', () => {
  it('says that the adapter is sold separately', async () => {
    await renderDiagnostics({ plan: 'plus' });

    expect(await screen.findByText('Adapter sold separately')).toBeOnTheScreen();
  });

  it('warns the owner of an electric vehicle', async () => {
    await renderDiagnostics({ plan: 'plus', vehicles: [buildVehicle({ fuelType: 'electric' })] });

    expect(await screen.findByText('May not work with this car')).toBeOnTheScreen();
  });

  it('starts pairing after an upgrade to Premium', async () => {
    const { api } = await renderDiagnostics({ plan: 'plus' });

    await pressButton('See plans');
    await buyPlan(api, 'premium');

    expect(await screen.findByText('Looking for your adapter')).toBeOnTheScreen();
  });
});

describe('pairing', () => {
  it.each([
    ['off', 'Bluetooth is off'],
    ['denied', 'Open settings'],
  ])('explains bluetoothStatus=%s with "%s"', async (bluetoothStatus, expectedText) => {
    const { services } = await renderDiagnostics();
    services.obdTransport.bluetoothStatus = bluetoothStatus;

    await pressButton('Find my adapter');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a scan that finds no adapter', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.isInRange = false;

    await pressButton('Find my adapter');
    await advanceTimers(12_000);

    expect(screen.getByText('No adapter found')).toBeOnTheScreen();
  });

  it('finds an adapter on a second scan', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.isInRange = false;
    await pressButton('Find my adapter');
    await advanceTimers(12_000);
    adapter.isInRange = true;

    await pressButton('Search again');

    expect(await screen.findByText('OBDII Link')).toBeOnTheScreen();
  });

  it('asks for the ignition when the vehicle does not respond', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.vehicle.isIgnitionOn = false;

    await pairAdapter();

    expect(await screen.findByText('Switch the ignition on')).toBeOnTheScreen();
  });

  it('asks an owner of two vehicles to confirm before it connects', async () => {
    const { adapter } = await renderDiagnostics({ vehicles: TWO_VEHICLES });

    await pairAdapter();

    expect(await screen.findByText('Is it plugged into this car?')).toBeOnTheScreen();
    expect(adapter.isConnected).toBe(false);
  });

  it('asks an owner of two vehicles to confirm again after the connection is lost', async () => {
    const { adapter } = await renderDiagnostics({ vehicles: TWO_VEHICLES });
    await pairAdapter();
    await pressButton('Yes, connect');
    await advanceTimers(1_500);
    adapter.isInRange = false;
    await act(async () => adapter.dropLink());
    await advanceTimers(8_000);

    await pressButton('Try again');

    expect(await screen.findByText('Is it plugged into this car?')).toBeOnTheScreen();
  });

  it('connects to the remembered adapter after a restart', async () => {
    await restartApp(await renderConnected());
    await openVehicleTab('Diagnostics');

    await pressButton('Connect');

    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });
});

describe('gauges', () => {
  it('shows each reading with its verdict', async () => {
    await renderConnected();

    expect(screen.getByLabelText('Engine speed, 1,840 rpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed, 31 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coolant · normal, 89 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery · charging, 14.2 volts')).toBeOnTheScreen();
  });

  it('renders only the gauge whose reading changed', async () => {
    const { adapter } = await renderConnected();
    Dial.mockClear();

    adapter.vehicle.fixedState = { ...ENGINE_STATE, rpm: 3_500 };
    await advanceTimers(2_000);

    expect(Dial.mock.calls.map(([props]) => props.fraction)).toEqual([0.5]);
  });

  it('shows a reading that stops arriving as stale', async () => {
    const { adapter } = await renderConnected();

    adapter.vehicle.hasVoltagePid = false;
    await advanceTimers(6_000);

    expect(screen.getByText('Battery · no update')).toBeOnTheScreen();
  });

  it('says what to do when the engine is overheating', async () => {
    const { adapter } = await renderConnected();

    adapter.vehicle.fixedState = { ...ENGINE_STATE, coolantTemperatureC: 124 };
    await advanceTimers(1_000);

    expect(screen.getByText(/Never open the coolant cap/)).toBeOnTheScreen();
  });

  it('holds the wake lock only while connected', async () => {
    const { services } = await renderConnected();
    const connectedLockCount = services.wakeLock.lockCount;

    await pressButton('Stop and save');

    expect([connectedLockCount, services.wakeLock.lockCount]).toEqual([1, 0]);
  });
});

describe('fault codes', () => {
  it('opens a code with its freeze frame', async () => {
    await renderConnected();

    await pressButton(/^P0301/);

    expect(await screen.findByText('2,310 rpm')).toBeOnTheScreen();
  });

  it('leads from a code to the garage search', async () => {
    await renderConnected();

    await pressButton(/^P0301/);
    await pressButton('Find a garage');

    expect(await screen.findByRole('heading', { name: 'Choose a garage' })).toBeOnTheScreen();
  });

  it('leads from a code that says to stop driving to Help Now', async () => {
    const { adapter } = await renderDiagnostics();
    adapter.vehicle.storedCodes = ['P0524'];
    await pairAdapter();
    await advanceTimers(1_500);

    await pressButton(/^P0524/);
    await pressButton('Open Help Now');

    expect(await screen.findByText("What's happened?")).toBeOnTheScreen();
  });

  it('passes a question about the code to the Ask tab', async () => {
    const AskTab = jest
      .spyOn(
        VEHICLE_TABS.find(({ name }) => name === 'ask'),
        'Content',
      )
      .mockReturnValue(null);
    await renderConnected();

    await pressButton(/^P0301/);
    await pressButton('Ask about this code');

    expect(AskTab.mock.lastCall[0].question).toBe('What does fault code P0301 mean?');
  });

  it('does not show a failed read as no faults', async () => {
    const { adapter } = await renderConnected();
    adapter.scriptedResponses.set('03', 'NO DATA');

    await pressButton('Read again');

    expect(await screen.findByText("We couldn't read the codes")).toBeOnTheScreen();
    expect(screen.queryByText('No fault codes')).toBeNull();
  });

  it('warns when the vehicle sends fewer stored codes than it counts', async () => {
    const { adapter } = await renderConnected();
    adapter.vehicle.storedCodes = ['P0301', 'P0524'];
    adapter.scriptedResponses.set('03', '7E80443010301');

    await pressButton('Read again');

    expect(await screen.findByText(/^The car counts 2 stored codes/)).toBeOnTheScreen();
  });

  it('does not offer to clear a permanent code', async () => {
    const { adapter } = await renderConnected();
    Object.assign(adapter.vehicle, { storedCodes: [], pendingCodes: [], permanentCodes: ['P0420'] });

    await pressButton('Read again');

    await screen.findByText('1 fault code');
    expect(screen.queryByRole('button', { name: 'Clear fault codes' })).not.toBeOnTheScreen();
  });

  it('clears nothing when the confirmation is cancelled', async () => {
    const { adapter } = await renderConnected();

    await pressButton('Clear fault codes');
    await pressButton('Cancel');
    await advanceTimers(1_000);

    expect(adapter.vehicle.storedCodes).toEqual(['P0301']);
  });

  it('reads again after clearing', async () => {
    await renderConnected();

    await pressButton('Clear fault codes');
    await pressButton('Clear codes');
    await advanceTimers(1_500);

    expect(await screen.findByText('No fault codes')).toBeOnTheScreen();
  });

  it('still lists the codes when the vehicle refuses to clear them', async () => {
    const { adapter } = await renderConnected();
    adapter.vehicle.canClearCodes = false;

    await pressButton('Clear fault codes');
    await pressButton('Clear codes');
    await advanceTimers(1_500);

    expect(await screen.findByText(/^The car didn't confirm/)).toBeOnTheScreen();
    expect(screen.getByText(MISFIRE_TITLE)).toBeOnTheScreen();
  });
});

describe('recordings', () => {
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
});
