import fc from 'fast-check';

import { createConnectedClient, runUntilSettled } from '../../../../test/obd';
import { Elm327Client } from './Elm327Client';
import { ObdError } from './ObdError';

const ENGINE_STATE = { rpm: 1_840, speedKph: 50, coolantTemperatureC: 89, voltage: 14.2 };
const GAUGE_VALUES = { '0C': 1_840, '0D': 50, '05': 89, '42': 14.2 };
const GAUGES_COMMAND = '010C0D0542';

async function readGauges(client) {
  return Object.fromEntries(await runUntilSettled(client.readGauges()));
}

describe('connect', () => {
  it('rejects with UNABLE_TO_CONNECT when the ignition is off', async () => {
    const connection = createConnectedClient(({ vehicle }) => (vehicle.isIgnitionOn = false));

    await expect(connection).rejects.toMatchObject({ code: 'UNABLE_TO_CONNECT' });
  });

  it('rejects with NOT_AN_ADAPTER when the device ignores ATZ', async () => {
    const connection = createConnectedClient((adapter) => adapter.scriptedResponses.set('ATZ', null));

    await expect(connection).rejects.toMatchObject({ code: 'NOT_AN_ADAPTER' });
  });
});

describe('readGauges', () => {
  describe.each([
    ['CAN with PID 42', 1, () => undefined],
    ['CAN without PID 42', 2, ({ vehicle }) => (vehicle.hasVoltagePid = false)],
    ['CAN without headers', 1, (adapter) => adapter.scriptedResponses.set('ATH1', '?')],
    ['a legacy protocol', 4, ({ vehicle }) => (vehicle.protocol = 'legacy')],
    ['a clone that hangs on a batch', 4, (adapter) => (adapter.hangsOnMultiplePids = true)],
    [
      'a clone that answers one PID of a batch',
      4,
      (adapter) => adapter.scriptedResponses.set(GAUGES_COMMAND, '7E804410C1CC0'),
    ],
  ])('on %s', (_name, roundTripCount, configureAdapter) => {
    it('decodes all four gauges', async () => {
      const { client, vehicle } = await createConnectedClient(configureAdapter);
      vehicle.fixedState = ENGINE_STATE;

      expect(await readGauges(client)).toEqual(GAUGE_VALUES);
    });

    it(`refreshes with roundTripCount=${roundTripCount}`, async () => {
      const { client, commands } = await createConnectedClient(configureAdapter);
      await readGauges(client);
      commands.length = 0;

      await readGauges(client);

      expect(commands).toHaveLength(roundTripCount);
    });
  });

  it('repeats a request whose response was damaged', async () => {
    const { client, adapter, vehicle } = await createConnectedClient();
    vehicle.fixedState = ENGINE_STATE;
    jest.spyOn(adapter.scriptedResponses, 'get').mockReturnValueOnce('7E804410C0000<RX ERROR');

    expect(await readGauges(client)).toEqual(GAUGE_VALUES);
  });

  it('rejects with DISCONNECTED when the link drops during a request', async () => {
    const { client, adapter } = await createConnectedClient();
    adapter.onCommand = () => adapter.dropLink();

    await expect(readGauges(client)).rejects.toMatchObject({ code: 'DISCONNECTED' });
  });
});

describe('readValues', () => {
  it.each([
    ['04', '7E8034104FF', 100],
    ['05', '7E8 03 41 05 23 ', -5],
    ['06', '7E803410660', -25],
    ['0C', '7E80441\x000C0C81', 800.25],
    ['0D', '7E903410D31\r7E803410D32', 50],
    ['0E', '18DAF11003410E95', 10.5],
    ['10', '7E804411001F4AAAAAA', 5],
    ['23', '7E80441230BB8', 30_000],
    ['5E', '7E804415E0064', 5],
  ])('decodes PID %s from %j as %d', async (pid, response, expectedValue) => {
    const { client, adapter } = await createConnectedClient();
    client.supportedPids = [pid];
    adapter.scriptedResponses.set(`01${pid}`, response);

    expect((await runUntilSettled(client.readValues([pid]))).get(pid)).toBe(expectedValue);
  });

  it('skips a late response to another PID', async () => {
    const { client, adapter } = await createConnectedClient();
    adapter.scriptedResponses.set('010D', '7E803410581\r\r>7E803410D32');

    expect([...(await runUntilSettled(client.readValues(['0D'])))]).toEqual([['0D', 50]]);
  });

  it('sends ATI before the first request after a timeout', async () => {
    const { client, adapter, commands } = await createConnectedClient();
    adapter.scriptedResponses.set('010D', null);

    await runUntilSettled(Promise.allSettled([client.readValues(['0D']), client.readValues(['04'])]));

    expect(commands).toEqual(['010D', 'ATI', '0104']);
  });
});

describe('readFaultReport', () => {
  async function readReportWith(scriptedResponses) {
    const { client, adapter } = await createConnectedClient();
    for (const [command, response] of Object.entries(scriptedResponses))
      adapter.scriptedResponses.set(command, response);
    return runUntilSettled(client.readFaultReport());
  }

  it.each(['can', 'legacy'])('reads each kind of code on protocol=%s', async (protocol) => {
    const { client, vehicle } = await createConnectedClient(
      (adapter) => (adapter.vehicle.protocol = protocol),
    );
    vehicle.storedCodes = ['P0301', 'C1104', 'B21AB', 'U0100'];
    vehicle.permanentCodes = ['P0420'];

    expect((await runUntilSettled(client.readFaultReport())).codesByKind).toEqual({
      stored: ['P0301', 'C1104', 'B21AB', 'U0100'],
      pending: ['P0171'],
      permanent: ['P0420'],
    });
  });

  it('separates the interleaved frames of two ECUs', async () => {
    const report = await readReportWith({
      '03': '7E81008430303010302\r7E91008430307000715\r7E8210303\r7E9210730',
    });

    expect(report.codesByKind.stored).toEqual(['P0301', 'P0302', 'P0303', 'P0700', 'P0715', 'P0730']);
  });

  it('reads the freeze frame', async () => {
    const { freezeFrame } = await readReportWith({});

    expect(freezeFrame).toEqual({
      faultCode: 'P0301',
      readings: expect.arrayContaining([{ pid: '0C', value: 2_310 }]),
    });
  });

  it("decodes a diesel's readiness monitors", async () => {
    const { monitors } = await readReportWith({ '0101': '7E8064101810CC040' });

    expect(monitors).toEqual([
      { name: 'components', isComplete: true },
      { name: 'particulateFilter', isComplete: false },
      { name: 'egr', isComplete: true },
    ]);
  });

  it('reports unsupported permanent codes as null', async () => {
    expect((await readReportWith({ '0A': '7E8037F0A11' })).codesByKind.permanent).toBeNull();
  });

  it('accepts NO DATA as no stored codes when the status counts none', async () => {
    const report = await readReportWith({ '0101': '7E80641010007E500', '03': 'NO DATA' });

    expect(report.codesByKind.stored).toEqual([]);
  });

  it.each([
    ['NO DATA although the status counts a code', { '03': 'NO DATA' }],
    ['a corrupt line beside an empty list', { '07': '7E804470103\r7E9024700' }],
    ['one ECU refusing', { '07': '7E8037F0722\r7E9024700' }],
    ['one ECU left pending', { '07': '7E8037F0778\r7E9024700' }],
    ['a missing frame', { '03': '7E81008430303010302' }],
    ['a bus error', { '03': 'CAN ERROR' }],
    ['no response', { '03': null }],
  ])('rejects on %s', async (_name, scriptedResponses) => {
    await expect(readReportWith(scriptedResponses)).rejects.toBeInstanceOf(ObdError);
  });
});

it('never repeats the clear command', async () => {
  const { client, adapter, commands } = await createConnectedClient();
  adapter.scriptedResponses.set('04', 'BUFFER FULL');

  await runUntilSettled(Promise.allSettled([client.clearFaultCodes()]));

  expect(commands).toEqual(['04']);
});

describe('arbitrary input', () => {
  const TOKENS = [
    '>',
    '\r',
    '7E8',
    '7E9',
    '10',
    '21',
    '06',
    '41',
    '42',
    '43',
    '7F',
    '00',
    '01',
    '0C',
    '0:',
    'ELM',
    'A6',
    '?',
  ];
  const byteArbitrary = fc.nat(255).map((byte) => String.fromCharCode(byte));
  const responseArbitrary = fc.oneof(
    fc.string({ unit: byteArbitrary, maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 30, size: 'max' }),
    fc.stringMatching(/^7E80[0-7](41|42|43|44|47|7F)(0[0-5CD]|[0-9A-F]{2}){0,7}$/),
  );
  const PROPERTY_OPTIONS = { seed: 327, numRuns: 100 };

  async function expectOnlyObdErrors(client) {
    for (const method of ['readGauges', 'readFaultReport', 'clearFaultCodes', 'connect']) {
      const [result] = await runUntilSettled(Promise.allSettled([client[method]()]));
      expect(result.status === 'fulfilled' || result.reason instanceof ObdError).toBe(true);
    }
  }

  it('settles when a device sends arbitrary bytes', async () => {
    const property = fc.asyncProperty(fc.infiniteStream(responseArbitrary), async (responses) => {
      const openLink = async (_adapterId, { onData }) => ({
        write: async () => onData(responses.next().value),
        close: async () => undefined,
      });
      await expectOnlyObdErrors(new Elm327Client({ openLink }, 'device'));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('settles when a connected adapter starts to send arbitrary responses', async () => {
    const property = fc.asyncProperty(fc.infiniteStream(responseArbitrary), async (responses) => {
      const { client, adapter } = await createConnectedClient();
      // The status stays valid, so that the fault code parsers are reached.
      adapter.scriptedResponses.get = (command) => (command === '0101' ? undefined : responses.next().value);
      await expectOnlyObdErrors(client);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
