import { FakeObdTransport } from '../../dev/fakes/FakeObdTransport';
import type { SimulatedAdapter } from '../../dev/fakes/obd/SimulatedAdapter';
import { Elm327Client } from '../src/modules/diagnostics/obd/Elm327Client';

const MAX_TIMER_COUNT = 1_000;

/** Runs fake timers one at a time until `promise` settles. Throws if it never does. */
export async function runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));

  for (let timerCount = 0; timerCount < MAX_TIMER_COUNT; timerCount += 1) {
    await jest.advanceTimersToNextTimerAsync();
    if (isSettled) return promise;
  }
  throw new Error(`Promise did not settle: timerCount=${MAX_TIMER_COUNT}`);
}

/** Connects the real client to a simulated adapter. `commands` collects what it is sent from then on. */
export async function createConnectedClient(configureAdapter?: (adapter: SimulatedAdapter) => void) {
  const transport = new FakeObdTransport();
  const { adapter } = transport;
  configureAdapter?.(adapter);

  const client = new Elm327Client(transport, adapter.device.id);
  await runUntilSettled(client.connect());

  const commands: string[] = [];
  adapter.onCommand = (command) => commands.push(command);
  return { client, adapter, vehicle: adapter.vehicle, commands };
}
