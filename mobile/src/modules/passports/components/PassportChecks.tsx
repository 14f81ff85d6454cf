import type { Passport } from '@tickover/contracts/passports';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice, SectionLabel } from '../../../components/ui';
import { CheckRows } from '../../checks/components/CheckRows';
import { FailedPurchaseNotices } from '../../checks/components/FailedPurchaseNotice';
import { useVehicleChecks } from '../../checks/hooks/useVehicleChecks';
import { SummaryCard } from './SummaryCard';

export function PassportChecks({ passport, vehicle }: { passport: Passport; vehicle: Vehicle }) {
  const { t } = useTranslation('passports', { keyPrefix: 'checks' });
  const { data: vehicleChecks } = useVehicleChecks(vehicle.id);
  if (!vehicleChecks) return <SummaryCard summary={passport.summary} />;

  const isBeingFetched = vehicleChecks.purchases.some(
    ({ id, state }) => id === passport.id && state === 'paid',
  );
  return (
    <>
      <FailedPurchaseNotices purchases={vehicleChecks.purchases} />
      {isBeingFetched ? (
        <Notice tone="info" icon="time-outline" title={t('fetchingTitle')} message={t('fetchingMessage')} />
      ) : (
        <SummaryCard summary={passport.summary} />
      )}
      <SectionLabel>{t('title')}</SectionLabel>
      <CheckRows vehicle={vehicle} vehicleChecks={vehicleChecks} />
    </>
  );
}
