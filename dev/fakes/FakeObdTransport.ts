import type {
  BluetoothStatus,
  DiscoveredDevice,
  ObdLink,
  ObdLinkListener,
  ObdTransport,
} from '@tickover/mobile/src/services/device/obdTransport';

import { SimulatedAdapter } from './obd/SimulatedAdapter';

export class FakeObdTransport implements ObdTransport {
  readonly adapter = new SimulatedAdapter('OBDII Link');
  bluetoothStatus: BluetoothStatus = 'ready';
  /** Devices that a scan finds and that refuse a link. */
  otherDevices: DiscoveredDevice[] = [
    { id: 'headphones', name: 'Studio Buds', signalStrengthDbm: -48, hasAdapterService: false },
  ];

  async requestAccess(): Promise<BluetoothStatus> {
    return this.bluetoothStatus;
  }

  startScan(onDevice: (device: DiscoveredDevice) => void): () => void {
    for (const device of this.otherDevices) onDevice(device);
    if (this.adapter.isInRange) onDevice(this.adapter.device);
    return () => undefined;
  }

  async openLink(adapterId: string, listener: ObdLinkListener): Promise<ObdLink> {
    if (adapterId !== this.adapter.device.id)
      throw new Error(`Device has no serial service: id=${adapterId}`);
    return this.adapter.openLink(listener);
  }
}
