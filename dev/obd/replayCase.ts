import { CommandChannel } from '@tickover/mobile/src/modules/diagnostics/obd/CommandChannel';
import {
  ADAPTER_VOLTAGE_COMMAND,
  buildFaultCodesCommand,
  buildFreezeFrameValueCommand,
  buildSettingCommand,
  buildSupportedPidsCommand,
  buildValuesCommand,
  CLEAR_FAULT_CODES_COMMAND,
  FREEZE_FRAME_CODE_COMMAND,
  MONITOR_STATUS_COMMAND,
  type Command,
} from '@tickover/mobile/src/modules/diagnostics/obd/commands';
import { isKnownPid, PID_DEFINITIONS, type Pid } from '@tickover/mobile/src/modules/diagnostics/obd/pids';
import type { ObdLinkListener } from '@tickover/mobile/src/services/device/obdTransport';
import { z } from 'zod';

import { splitIntoFragments } from '../fakes/obd/splitIntoFragments';

export const replayCaseSchema = z.object({
  id: z.string(),
  protocol: z.enum(['can', 'legacy']),
  headers: z.boolean(),
  command: z.string(),
  response: z.string().min(1),
  expected: z.record(z.string(), z.unknown()),
});
export type ReplayCase = z.infer<typeof replayCaseSchema>;

function toNamedReadings(values: Iterable<[Pid, number]>) {
  return {
    readings: Object.fromEntries([...values].map(([pid, value]) => [PID_DEFINITIONS[pid].name, value])),
  };
}

/** Sends `text` with the parser that the client uses for it, and returns the result in the shape of `expected`. */
async function runCommandText(channel: CommandChannel, text: string): Promise<object> {
  const sendCommand = <Result>(command: Command<Result>) => channel.sendCommand({ ...command, text });
  // An odd final digit is the number of responses to wait for, and is not matched.
  const [mode = '', ...parameters] = text.replaceAll(' ', '').toUpperCase().match(/../g) ?? [];
  const [parameter = ''] = parameters;

  switch (mode + parameter) {
    case 'ATRV':
      return { readings: { batteryVoltage: await sendCommand(ADAPTER_VOLTAGE_COMMAND) } };
    case '0100':
    case '0120':
    case '0140':
      return {
        readings: { supportedPids: await sendCommand(buildSupportedPidsCommand(parseInt(parameter, 16))) },
      };
    case '0101': {
      const status = await sendCommand(MONITOR_STATUS_COMMAND);
      return { readings: { milOn: status.isWarningLightOn, faultCodeCount: status.storedCodeCount } };
    }
    case '0202':
      return { readings: { freezeFrameFaultCode: await sendCommand(FREEZE_FRAME_CODE_COMMAND) } };
    case '03':
      return { faultCodes: await sendCommand(buildFaultCodesCommand('stored')) };
    case '07':
      return { faultCodes: await sendCommand(buildFaultCodesCommand('pending')) };
    case '0A':
      return { faultCodes: await sendCommand(buildFaultCodesCommand('permanent')) };
    case '04':
      await sendCommand(CLEAR_FAULT_CODES_COMMAND);
      return { faultCodes: [] };
  }

  if (mode === '01')
    return toNamedReadings(await sendCommand(buildValuesCommand(parameters.filter(isKnownPid))));
  if (mode === '02' && isKnownPid(parameter)) {
    return toNamedReadings([[parameter, await sendCommand(buildFreezeFrameValueCommand(parameter))]]);
  }
  await sendCommand(buildSettingCommand(text));
  return { readings: {} };
}

/** Delivers the recorded response to a real `CommandChannel`, in fragments of `fragmentLength` bytes. */
export async function replayCase(
  { protocol, headers, command, response }: ReplayCase,
  fragmentLength: number,
): Promise<object> {
  const openLink = async (_adapterId: string, { onData }: ObdLinkListener) => ({
    write: async () => splitIntoFragments(response, fragmentLength).forEach((fragment) => onData(fragment)),
    close: async () => undefined,
  });
  const channel = new CommandChannel();
  channel.format = { protocol, hasHeaders: headers };
  await channel.open({ openLink }, 'replay');

  try {
    return await runCommandText(channel, command);
  } catch (error) {
    // Not `instanceof ObdError`: tsx loads a second copy of a CommonJS module for an ES module importer.
    if (error instanceof Error && 'code' in error) return { error: error.code };
    throw error;
  }
}
