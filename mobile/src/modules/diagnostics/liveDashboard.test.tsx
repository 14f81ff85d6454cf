import { screen } from '@testing-library/react-native';

import { buildPage, VEHICLE_ID } from '../../../test/builders';
import { ENGINE_STATE, pairAdapter, renderConnected, renderDiagnostics } from '../../../test/diagnostics';
import { advanceTimers, pressButton } from '../../../test/renderApp';
import { Dial } from './components/Dial';

jest.mock('./components/Dial', () => ({ Dial: jest.fn(jest.requireActual('./components/Dial').Dial) }));

const THREAD_PATH = `/v1/vehicles/${VEHICLE_ID}/ask-messages`;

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

  it('sends a question about the code from the Ask tab', async () => {
    const { api } = await renderConnected();
    api.respond(`GET ${THREAD_PATH}`, buildPage([]));
    api.leavePending(`POST ${THREAD_PATH}`);

    await pressButton(/^P0301/);
    await pressButton('Ask about this code');

    await screen.findByRole('progressbar', { name: 'Writing a reply' });
    expect(api.getRequests(`POST ${THREAD_PATH}`)).toMatchObject([
      { body: { text: 'What does fault code P0301 mean?' } },
    ]);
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
    expect(screen.getByText('P0301 · Cylinder 1 misfire')).toBeOnTheScreen();
  });
});
