import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { OfflineNotice, QueryState, ScrollContent, SectionLabel } from '../../../components/ui';
import { useStoreChecks } from '../hooks/useVehicleChecks';
import { CheckRows } from './CheckRows';
import { FailedPurchaseNotices } from './FailedPurchaseNotices';
import { PassportCard } from './PassportCard';
import { RegisterDisclaimer } from './RegisterDisclaimer';

export function ChecksTab({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('checks');
  const { checksQuery, vehicleChecks } = useStoreChecks(vehicle.id);

  return (
    <ScrollContent onRefresh={checksQuery.refetch}>
      {vehicleChecks ? (
        <>
          <OfflineNotice error={checksQuery.error} />
          <FailedPurchaseNotices purchases={vehicleChecks.purchases} />
          <PassportCard vehicleId={vehicle.id} purchases={vehicleChecks.purchases} />
          <SectionLabel>{t('singleChecks')}</SectionLabel>
          <CheckRows vehicle={vehicle} vehicleChecks={vehicleChecks} />
          <RegisterDisclaimer />
        </>
      ) : (
        <QueryState query={checksQuery} />
      )}
    </ScrollContent>
  );
}
