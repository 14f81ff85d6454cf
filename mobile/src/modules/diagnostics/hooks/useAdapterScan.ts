import { useEffect, useState } from 'react';

import type { DiscoveredDevice } from '../../../services/device/obdTransport';
import { useServices } from '../../../services/ServicesContext';

const SCAN_DURATION_MS = 12_000;

/** Android repeats each advertisement. A repeat matters only when it supplies a missing name. */
function addDevice(devices: DiscoveredDevice[], device: DiscoveredDevice): DiscoveredDevice[] {
  const listedDevice = devices.find(({ id }) => id === device.id);
  if (!listedDevice) return [...devices, device];
  if (listedDevice.name !== null || device.name === null) return devices;
  return devices.map((candidate) => (candidate === listedDevice ? device : candidate));
}

/** Scans for `SCAN_DURATION_MS` after mounting. */
export function useAdapterScan() {
  const { obdTransport } = useServices();
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);
  const [isScanning, setIsScanning] = useState(true);

  useEffect(() => {
    if (!isScanning) return;
    const finishScan = () => setIsScanning(false);
    const stopScan = obdTransport.startScan(
      (device) => setDevices((current) => addDevice(current, device)),
      finishScan,
    );
    const timer = setTimeout(finishScan, SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [isScanning, obdTransport]);

  return { devices, isScanning };
}
