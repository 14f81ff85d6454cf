import type { ObdTransport } from '@tickover/mobile/src/services/device/obdTransport';

export function addSimulatedAdapters(transport: ObdTransport): ObdTransport {
  return transport;
}
