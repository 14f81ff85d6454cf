import { useFocusEffect } from '@react-navigation/native';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList, Card, CardHeader, ScrollContent } from '../../../components/ui';
import { useObdConnection } from '../hooks/useObdConnection';
import { AdapterScan } from './AdapterScan';
import { ConnectCard } from './ConnectCard';
import { ConnectingState, ConnectionFailureState } from './ConnectionStates';
import { ElectricVehicleNotice } from './ElectricVehicleNotice';
import { LiveDashboard } from './LiveDashboard';
import { SessionHistory } from './SessionHistory';

function BenefitsCard() {
  const { t } = useTranslation('diagnostics');
  return (
    <Card>
      <CardHeader icon="speedometer-outline" title={t('benefits.title')} />
      <BulletList items={t('benefits.items', { returnObjects: true })} />
    </Card>
  );
}

export function ConnectionFlow({ vehicle, startsWithScan }: { vehicle: Vehicle; startsWithScan: boolean }) {
  const { state, attemptCount, startScan, selectAdapter, retryAttempt, disconnectAdapter } =
    useObdConnection(vehicle);
  const isScanDueRef = useRef(startsWithScan);

  // Waits for focus, so that the Bluetooth prompt does not appear over the Subscription screen.
  useFocusEffect(
    useCallback(() => {
      if (isScanDueRef.current) startScan();
      isScanDueRef.current = false;
    }, [startScan]),
  );

  return (
    <ScrollContent key={state.step}>
      {state.step === 'idle' && (
        <>
          <ConnectCard vehicle={vehicle} onScan={startScan} onConnect={selectAdapter} />
          <ElectricVehicleNotice vehicle={vehicle} />
          <SessionHistory vehicleId={vehicle.id} emptyState={<BenefitsCard />} />
        </>
      )}
      {(state.step === 'requestingAccess' || state.step === 'connecting') && (
        <ConnectingState onCancel={disconnectAdapter} />
      )}
      {state.step === 'scanning' && (
        <AdapterScan
          key={attemptCount}
          onSelect={selectAdapter}
          onRestart={startScan}
          onCancel={disconnectAdapter}
        />
      )}
      {state.step === 'failed' && (
        <ConnectionFailureState
          failure={state.failure}
          onRetry={() => retryAttempt(state.failure, state.adapter)}
          onClose={disconnectAdapter}
        >
          {state.failure === 'ignitionOff' && <ElectricVehicleNotice vehicle={vehicle} />}
        </ConnectionFailureState>
      )}
      {state.step === 'live' && (
        <>
          <LiveDashboard vehicleId={vehicle.id} session={state.session} onStop={disconnectAdapter} />
          <SessionHistory vehicleId={vehicle.id} showsFaultCodes={false} />
        </>
      )}
    </ScrollContent>
  );
}
