import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, fullUUID, ScanMode, State, type Device } from 'react-native-ble-plx';

import type {
  BluetoothStatus,
  DiscoveredDevice,
  ObdLink,
  ObdLinkListener,
  ObdTransport,
} from '../obdTransport';

// Hermes provides both, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(text: string): string;

const CONNECT_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;
const MIN_SIGNAL_STRENGTH_DBM = -127;

/** The serial services of Vgate (two), Veepeak and OBDLink, and LELink adapters. */
const SERIAL_SERVICE_UUIDS = ['18F0', 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'FFF0', 'FFE0'].map(fullUUID);
/** Preferred where a serial service has several writable characteristics. */
const WRITE_CHARACTERISTIC_UUIDS = ['2AF1', 'FFF2', 'FFE1'].map(fullUUID);

/** `Unknown` and `Resetting` are absent because another state follows them. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === 'granted');
}

function waitForStatus(manager: BleManager): Promise<BluetoothStatus> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const status = STATUS_BY_STATE[state];
      if (!status) return;
      subscription.remove();
      resolve(status);
    }, true);
  });
}

function toDiscoveredDevice(device: Device): DiscoveredDevice {
  return {
    id: device.id,
    name: device.localName ?? device.name,
    signalStrengthDbm: device.rssi ?? MIN_SIGNAL_STRENGTH_DBM,
    hasAdapterService: (device.serviceUUIDs ?? []).some((uuid) => SERIAL_SERVICE_UUIDS.includes(uuid)),
  };
}

async function findSerialCharacteristics(device: Device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();

  for (const service of services.filter(({ uuid }) => SERIAL_SERVICE_UUIDS.includes(uuid))) {
    const characteristics = await service.characteristics();
    const output = characteristics.find(({ isNotifiable }) => isNotifiable);
    const writable = characteristics.filter(
      (candidate) => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse,
    );
    const input = writable.find(({ uuid }) => WRITE_CHARACTERISTIC_UUIDS.includes(uuid)) ?? writable[0];
    if (input && output) return { input, output };
  }
  throw new Error(`Device has no known serial service: id=${device.id}`);
}

async function createLink(device: Device, { onData, onDisconnect }: ObdLinkListener): Promise<ObdLink> {
  const { input, output } = await findSerialCharacteristics(device);
  const subscriptions = [
    device.onDisconnected(() => onDisconnect()),
    // A monitor error needs no handling: a disconnection or a command timeout follows it.
    output.monitor((_error, characteristic) => {
      if (characteristic?.value) onData(atob(characteristic.value));
    }),
  ];

  return {
    async write(text) {
      if (input.isWritableWithResponse) await input.writeWithResponse(btoa(text));
      else await input.writeWithoutResponse(btoa(text));
    },
    async close() {
      for (const subscription of subscriptions) subscription.remove();
      await disconnectDevice(device);
    },
  };
}

async function disconnectDevice(device: Device): Promise<void> {
  // Rejects when the device has already disconnected.
  await device.cancelConnection().catch(() => undefined);
}

export function createDeviceObdTransport(): ObdTransport {
  let manager: BleManager | undefined;

  /** Constructing the manager shows iOS's Bluetooth prompt, so it is created on first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    async requestAccess() {
      if (Platform.OS === 'android' && !(await requestAndroidPermissions(Platform.Version))) return 'denied';
      return waitForStatus(getManager());
    },

    startScan(onDevice, onError) {
      // Unfiltered, because many adapters do not advertise their serial service.
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) onError();
          else if (device) onDevice(toDiscoveredDevice(device));
        })
        .catch(onError);
      // Stopping rejects when Bluetooth was switched off, which has already ended the scan.
      return () =>
        void getManager()
          .stopDeviceScan()
          .catch(() => undefined);
    },

    async openLink(adapterId, listener) {
      const device = await getManager().connectToDevice(adapterId, { timeout: CONNECT_TIMEOUT_MS });
      try {
        return await createLink(device, listener);
      } catch (error) {
        await disconnectDevice(device);
        throw error;
      }
    },
  };
}
