import type { DiscoveredDevice } from '../../../services/device/obdTransport';

const ADAPTER_NAME_PATTERN = /obd|elm|v-?link|vgate|veepeak|lelink|icar|konnwei|carista/i;

function getAdapterScore({ name, hasAdapterService }: DiscoveredDevice): number {
  return (ADAPTER_NAME_PATTERN.test(name ?? '') ? 2 : 0) + (hasAdapterService ? 1 : 0);
}

/** Drops devices that have neither a name nor an adapter's service. Ties keep their order of discovery. */
export function rankDevices(devices: DiscoveredDevice[]) {
  return {
    adapters: devices
      .filter((device) => getAdapterScore(device) > 0)
      .sort((first, second) => getAdapterScore(second) - getAdapterScore(first)),
    otherDevices: devices.filter((device) => getAdapterScore(device) === 0 && device.name !== null),
  };
}
