import * as Location from 'expo-location';

import type { Locator, PositionResult } from '../locator';

async function readPosition(): Promise<PositionResult> {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return {
    status: 'found',
    position: { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy },
  };
}

/** Android repeats its prompt on each request while only the approximate location is granted. */
async function ensurePermission(): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

async function getPosition(timeoutMs: number): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await ensurePermission())) return { status: 'denied' };

    // expo-location has no timeout option.
    const timeout = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

export function createDeviceLocator(): Locator {
  return {
    getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
    getPosition,
  };
}
