import { formatRegistration, getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BluetoothStatus, ObdAdapter } from '../../../services/device/obdTransport';
import { useServices } from '../../../services/ServicesContext';
import { confirmAction } from '../../../store/dialogStore';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { useDiagnosticsStore } from '../diagnosticsStore';
import { Elm327Client } from '../obd/Elm327Client';
import { hasObdErrorCode } from '../obd/ObdError';
import type { LiveSession } from '../services/LiveSession';
import { useStartLiveSession } from './useStartLiveSession';

export type ConnectionFailure =
  Exclude<BluetoothStatus, 'ready'> | 'unreachable' | 'notAnAdapter' | 'ignitionOff' | 'connectionLost';

type ConnectionState =
  | { step: 'idle' | 'requestingAccess' | 'scanning' | 'connecting' }
  /** `adapter` is null when the failure came before one was chosen. */
  | { step: 'failed'; failure: ConnectionFailure; adapter: ObdAdapter | null }
  | { step: 'live'; session: LiveSession };

function classifyFailure(error: unknown): ConnectionFailure {
  if (hasObdErrorCode(error, 'UNABLE_TO_CONNECT', 'NO_DATA', 'CAN_ERROR')) return 'ignitionOff';
  return hasObdErrorCode(error, 'NOT_AN_ADAPTER') ? 'notAnAdapter' : 'unreachable';
}

/** Pairs and connects. Unmounting disconnects, and saves the recording. */
export function useObdConnection(vehicle: Vehicle) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'confirmVehicle' });
  const { obdTransport } = useServices();
  const { data: vehicles = [] } = useVehicles();
  const startLiveSession = useStartLiveSession(vehicle.id);
  const [state, setState] = useState<ConnectionState>({ step: 'idle' });
  const [attemptCount, setAttemptCount] = useState(0);
  const attemptRef = useRef<AbortController>(null);

  useEffect(() => () => attemptRef.current?.abort(), []);

  async function connectAdapter(adapter: ObdAdapter, signal: AbortSignal) {
    const client = new Elm327Client(obdTransport, adapter.id);
    const showFailure = (failure: ConnectionFailure) => setState({ step: 'failed', failure, adapter });
    signal.addEventListener('abort', () => void client.disconnect());
    setState({ step: 'connecting' });

    try {
      await client.connect();
    } catch (error) {
      await client.disconnect();
      if (!signal.aborted) showFailure(classifyFailure(error));
      return;
    }
    if (signal.aborted) return;

    useDiagnosticsStore.setState({ adapter: { id: adapter.id, name: adapter.name } });
    const session = startLiveSession(client, () => showFailure('connectionLost'));
    signal.addEventListener('abort', () => session.stop());
    setState({ step: 'live', session });
  }

  /** Connects to `adapter`, or scans when it is null. */
  async function startAttempt(adapter: ObdAdapter | null) {
    attemptRef.current?.abort();
    attemptRef.current = new AbortController();
    const { signal } = attemptRef.current;

    setAttemptCount((count) => count + 1);
    setState({ step: 'requestingAccess' });
    const status = await obdTransport.requestAccess();
    if (signal.aborted) return;

    if (status !== 'ready') setState({ step: 'failed', failure: status, adapter });
    else if (adapter === null) setState({ step: 'scanning' });
    else await connectAdapter(adapter, signal);
  }

  async function selectAdapter(adapter: ObdAdapter) {
    const isVehicleConfirmed =
      vehicles.length <= 1 ||
      (await confirmAction({
        icon: 'car-outline',
        title: t('title'),
        message: t('message', {
          name: getVehicleName(vehicle),
          registration: formatRegistration(vehicle.registration),
        }),
        confirmLabel: t('confirm'),
      }));
    if (isVehicleConfirmed) await startAttempt(adapter);
  }

  function retryAttempt(failure: ConnectionFailure, adapter: ObdAdapter | null) {
    // The adapter may have been moved to another vehicle since the connection was lost.
    if (failure === 'connectionLost' && adapter) void selectAdapter(adapter);
    else void startAttempt(adapter);
  }

  function disconnectAdapter() {
    attemptRef.current?.abort();
    setState({ step: 'idle' });
  }

  return {
    state,
    attemptCount,
    startScan: () => void startAttempt(null),
    selectAdapter: (adapter: ObdAdapter) => void selectAdapter(adapter),
    retryAttempt,
    disconnectAdapter,
  };
}
