import type { NewObdSession } from '@tickover/contracts/diagnostics';

import type { ObdAdapter } from '../../services/device/obdTransport';
import { createPersistedStore } from '../../store/createPersistedStore';

export interface UnsavedSession {
  vehicleId: string;
  session: Required<NewObdSession>;
}

interface DiagnosticsState {
  /** The adapter that last connected. */
  adapter: ObdAdapter | null;
  /** The recording in progress. One that is found at launch was interrupted by the app being killed. */
  checkpoint: UnsavedSession | null;
}

export const useDiagnosticsStore = createPersistedStore<DiagnosticsState>({
  name: 'diagnostics',
  version: 1,
  initialState: { adapter: null, checkpoint: null },
});
