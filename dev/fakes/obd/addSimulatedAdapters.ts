import type { ObdTransport } from '@tickover/mobile/src/services/device/obdTransport';

import { SimulatedAdapter } from './SimulatedAdapter';

const COMMANDS_PER_DROPPED_LINK = 100;

function createSimulatedAdapters(): SimulatedAdapter[] {
  const legacyAdapter = new SimulatedAdapter('Simulated: older car');
  legacyAdapter.latencyMs = 150;
  legacyAdapter.vehicle.protocol = 'legacy';
  legacyAdapter.vehicle.hasVoltagePid = false;
  legacyAdapter.vehicle.permanentCodes = null;

  const cloneAdapter = new SimulatedAdapter('Simulated: clone adapter');
  cloneAdapter.hangsOnMultiplePids = true;

  const ignitionOffAdapter = new SimulatedAdapter('Simulated: ignition off');
  ignitionOffAdapter.vehicle.isIgnitionOn = false;

  const unreliableAdapter = new SimulatedAdapter('Simulated: link drops', -90);
  let commandCount = 0;
  unreliableAdapter.onCommand = () => {
    commandCount += 1;
    if (commandCount % COMMANDS_PER_DROPPED_LINK === 0) unreliableAdapter.dropLink();
  };

  return [
    new SimulatedAdapter('Simulated: modern car'),
    legacyAdapter,
    cloneAdapter,
    ignitionOffAdapter,
    unreliableAdapter,
  ];
}

/** Lists simulated adapters beside the real ones, also on an emulator that has no Bluetooth. */
export function addSimulatedAdapters(transport: ObdTransport): ObdTransport {
  const adapters = createSimulatedAdapters();
  let hasBluetooth = true;

  return {
    async requestAccess() {
      const status = await transport.requestAccess();
      hasBluetooth = status !== 'unsupported';
      return hasBluetooth ? status : 'ready';
    },

    startScan(onDevice, onError) {
      for (const { device } of adapters) onDevice(device);
      return hasBluetooth ? transport.startScan(onDevice, onError) : () => undefined;
    },

    openLink(adapterId, listener) {
      const adapter = adapters.find(({ device }) => device.id === adapterId);
      return adapter ? adapter.openLink(listener) : transport.openLink(adapterId, listener);
    },
  };
}
