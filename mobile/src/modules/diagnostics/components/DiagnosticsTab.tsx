import type { Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';

import { ScrollContent } from '../../../components/ui';
import { useIsEntitled } from '../../billing/hooks/useEntitlement';
import { useSubscription } from '../../billing/hooks/useSubscription';
import { ConnectionFlow } from './ConnectionFlow';
import { SessionHistory } from './SessionHistory';
import { UpgradePrompt } from './UpgradePrompt';

export function DiagnosticsTab({ vehicle }: { vehicle: Vehicle }) {
  const isEntitled = useIsEntitled('diagnostics');
  const isPlanKnown = useSubscription().data !== undefined;
  const [wasOpenedLocked] = useState(isPlanKnown && !isEntitled);

  if (isEntitled) return <ConnectionFlow vehicle={vehicle} startsWithScan={wasOpenedLocked} />;
  return (
    <ScrollContent>
      <UpgradePrompt vehicle={vehicle} />
      <SessionHistory vehicleId={vehicle.id} />
    </ScrollContent>
  );
}
