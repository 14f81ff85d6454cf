import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../wakeLock';

/** Android rejects both calls when the activity has been destroyed, which releases the lock anyway. */
function ignoreError(): void {}

export function createDeviceWakeLock(): WakeLock {
  let lockCount = 0;

  return {
    acquireLock() {
      // The screen stays on until every tag is deactivated.
      lockCount += 1;
      const tag = `wakeLock-${lockCount}`;
      activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => void deactivateKeepAwake(tag).catch(ignoreError);
    },
  };
}
