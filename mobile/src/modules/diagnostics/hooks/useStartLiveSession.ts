import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../services/ServicesContext';
import { useDiagnosticsStore } from '../diagnosticsStore';
import type { Elm327Client } from '../obd/Elm327Client';
import { LiveSession } from '../services/LiveSession';
import { queueSession } from '../services/sessionUploads';

/** Returns a function that starts recording from a connected client. The recording is saved however it ends. */
export function useStartLiveSession(vehicleId: string) {
  const { t } = useTranslation('diagnostics');
  const { clock, idGenerator } = useServices();
  const { showSuccess } = useFeedback();

  return function startLiveSession(client: Elm327Client, onConnectionLost: () => void): LiveSession {
    const id = idGenerator.generateId();
    const session = new LiveSession({
      client,
      clock,
      async saveCheckpoint(recording) {
        await useDiagnosticsStore.setState({ checkpoint: { vehicleId, session: { ...recording, id } } });
      },
      onEnd(recording, reason) {
        queueSession({ vehicleId, session: { ...recording, id } });
        if (reason === 'connectionLost') onConnectionLost();
        else showSuccess(t('live.saved'));
      },
    });
    session.start();
    return session;
  };
}
