import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, fullUUID } from 'react-native-ble-plx';

import { createDeviceObdTransport } from './deviceObdTransport';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function mockManager(methods) {
  BleManager.mockImplementation(() => methods);
}

function mockStates(...states) {
  mockManager({
    onStateChange(listener) {
      queueMicrotask(() => states.forEach(listener));
      return { remove: jest.fn() };
    },
  });
}

function mockAndroid(apiLevel, result) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ permission: result });
}

function buildCharacteristic(uuid, properties) {
  return {
    uuid: fullUUID(uuid),
    monitor: jest.fn(() => ({ remove: jest.fn() })),
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
    ...properties,
  };
}

function mockDevice(serviceUuid, characteristics) {
  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [{ uuid: fullUUID(serviceUuid), characteristics: async () => characteristics }],
    onDisconnected: jest.fn(() => ({ remove: jest.fn() })),
    cancelConnection: jest.fn(async () => device),
  };
  mockManager({ connectToDevice: async () => device });
  return device;
}

afterEach(() => jest.restoreAllMocks());

it('creates no BleManager until it is used', () => {
  createDeviceObdTransport();

  expect(BleManager).not.toHaveBeenCalled();
});

describe('requestAccess', () => {
  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('waits past Unknown and reports %s as %s', async (state, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockStates('Unknown', state);

    expect(await createDeviceObdTransport().requestAccess()).toBe(expectedStatus);
  });

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on Android API level %d requests %j', async (apiLevel, expectedPermissions) => {
    const requestMultiple = mockAndroid(apiLevel, 'granted');
    mockStates('PoweredOn');

    await createDeviceObdTransport().requestAccess();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('reports a refused Android permission as denied', async () => {
    mockAndroid(34, 'never_ask_again');

    expect(await createDeviceObdTransport().requestAccess()).toBe('denied');
  });
});

it("marks a scanned device that advertises an adapter's service", () => {
  const device = {
    id: 'A1',
    name: null,
    localName: 'IOS-Vlink',
    rssi: -60,
    serviceUUIDs: [fullUUID('18F0')],
  };
  mockManager({ startDeviceScan: async (_uuids, _options, listener) => listener(null, device) });
  const onDevice = jest.fn();

  createDeviceObdTransport().startScan(onDevice, jest.fn());

  expect(onDevice).toHaveBeenCalledWith({
    id: 'A1',
    name: 'IOS-Vlink',
    signalStrengthDbm: -60,
    hasAdapterService: true,
  });
});

describe('openLink', () => {
  async function openLink() {
    const output = buildCharacteristic('FFF1', { isNotifiable: true, isWritableWithResponse: true });
    const input = buildCharacteristic('FFF2', { isWritableWithoutResponse: true });
    const device = mockDevice('FFF0', [output, input]);
    const listener = { onData: jest.fn(), onDisconnect: jest.fn() };
    const link = await createDeviceObdTransport().openLink('A1', listener);
    return { link, device, input, output, listener };
  }

  it('writes Base64 to the write characteristic', async () => {
    const { link, input } = await openLink();

    await link.write('ATZ\r');

    expect(input.writeWithoutResponse).toHaveBeenCalledWith('QVRaDQ==');
  });

  it('decodes a notification', async () => {
    const { output, listener } = await openLink();

    output.monitor.mock.lastCall[0](null, { value: 'T0sNPg==' });

    expect(listener.onData).toHaveBeenCalledWith('OK\r>');
  });

  it('reports a disconnection', async () => {
    const { device, listener } = await openLink();

    device.onDisconnected.mock.lastCall[0](null, device);

    expect(listener.onDisconnect).toHaveBeenCalled();
  });

  it('disconnects from a device that has no serial service', async () => {
    const device = mockDevice('180F', []);

    await expect(createDeviceObdTransport().openLink('A1', {})).rejects.toThrow('no known serial service');
    expect(device.cancelConnection).toHaveBeenCalled();
  });
});
