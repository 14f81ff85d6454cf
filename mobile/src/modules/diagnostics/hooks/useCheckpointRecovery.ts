import { useEffect } from 'react';

import { useDiagnosticsStore } from '../diagnosticsStore';
import { queueSession } from '../services/sessionUploads';

/** Queues a recording that was in progress when the app was killed. */
export function useCheckpointRecovery(): void {
  useEffect(() => {
    const { checkpoint } = useDiagnosticsStore.getState();
    if (checkpoint) queueSession(checkpoint);
  }, []);
}
