import { MS_PER_DAY } from '@tickover/contracts/common';

import { createConnectedClient, runUntilSettled } from '../../../../test/obd';
import { systemClock } from '../../../services/device/clock';
import { LiveSession } from './LiveSession';

async function startSession(configureAdapter) {
  const connection = await createConnectedClient(configureAdapter);
  const saveCheckpoint = jest.fn(async () => undefined);
  const onEnd = jest.fn();
  const session = new LiveSession({ client: connection.client, clock: systemClock, saveCheckpoint, onEnd });
  session.start();
  await jest.advanceTimersByTimeAsync(1_000);
  return { ...connection, session, saveCheckpoint, onEnd };
}

afterEach(() => jest.clearAllTimers());

it('marks only the reading that stopped arriving as stale', async () => {
  const { session, vehicle } = await startSession();

  vehicle.hasVoltagePid = false;
  await jest.advanceTimersByTimeAsync(6_000);

  expect(session.store.getState().readings).toMatchObject({
    '42': { isStale: true },
    '0C': { isStale: false },
  });
});

it('polls every other PID while they are watched', async () => {
  const { session } = await startSession();

  session.watchOtherPids();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(Object.keys(session.store.getState().readings)).toHaveLength(15);
});

it('continues the same recording after a dropped link', async () => {
  const { adapter, session, onEnd } = await startSession();

  adapter.dropLink();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.store.getState()).toMatchObject({
    isReconnecting: false,
    readings: { '0C': { isStale: false } },
  });
  expect(onEnd).not.toHaveBeenCalled();
});

it('initialises the adapter again after a bus error', async () => {
  const { adapter, commands } = await startSession();

  jest.spyOn(adapter.scriptedResponses, 'get').mockReturnValueOnce('LV RESET');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(commands).toContain('ATZ');
});

it('ends with its recording when the ignition stays off', async () => {
  const { vehicle, onEnd } = await startSession();

  vehicle.isIgnitionOn = false;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(onEnd.mock.calls).toMatchObject([[{ faultCodes: ['P0301', 'P0171'] }, 'connectionLost']]);
});

describe('when the link dropped while the app was suspended overnight', () => {
  async function resumeNextDay() {
    const { adapter, vehicle, onEnd } = await startSession();
    jest.setSystemTime(Date.now() + MS_PER_DAY);
    vehicle.storedCodes = ['P0420'];
    adapter.dropLink();
    await jest.advanceTimersByTimeAsync(10_000);
    return onEnd;
  }

  it('ends without reconnecting, because the adapter may be in another vehicle', async () => {
    const onEnd = await resumeNextDay();

    expect(onEnd.mock.calls).toMatchObject([[{ faultCodes: ['P0301', 'P0171'] }, 'connectionLost']]);
  });

  it('ends the recording at the last response', async () => {
    const [{ startedAt, endedAt }] = (await resumeNextDay()).mock.lastCall;

    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBeLessThanOrEqual(1_000);
  });
});

it('releases the adapter and its timers when stopped', async () => {
  const { session, adapter } = await startSession();

  session.stop();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(adapter.isConnected).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('records a failed code read as not read', async () => {
  const { session, onEnd } = await startSession((adapter) => adapter.scriptedResponses.set('03', 'BUS BUSY'));

  session.stop();

  expect(onEnd.mock.lastCall[0]).toMatchObject({ hasReadFaultCodes: false });
});

describe('clearFaults', () => {
  it('sends no clear command when the codes cannot be saved', async () => {
    const { session, saveCheckpoint, commands } = await startSession();
    saveCheckpoint.mockRejectedValue(new Error('Disk full'));

    await expect(runUntilSettled(session.clearFaults())).rejects.toThrow('Disk full');
    expect(commands).not.toContain('04');
  });

  it('preserves the erased codes and freeze frame in the recording', async () => {
    const { session, onEnd } = await startSession(({ vehicle }) => (vehicle.permanentCodes = ['P0420']));

    await runUntilSettled(session.clearFaults());
    session.stop();

    expect(onEnd.mock.lastCall[0]).toMatchObject({
      faultCodes: ['P0301', 'P0171', 'P0420'],
      clearedFaultCodes: ['P0301', 'P0171'],
      freezeFrame: { faultCode: 'P0301' },
    });
  });
});
