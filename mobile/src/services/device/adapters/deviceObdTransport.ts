import type { ObdTransport } from '../obdTransport';

export function createDeviceObdTransport(): ObdTransport {
  return {};
}
