import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { LockedFeature } from '../../billing/components/LockedFeature';
import { ElectricVehicleNotice } from './ElectricVehicleNotice';

export function UpgradePrompt({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('diagnostics');
  return (
    <LockedFeature
      feature="diagnostics"
      icon="speedometer-outline"
      title={t('locked.title')}
      benefits={t('benefits.items', { returnObjects: true })}
    >
      <Notice
        tone="info"
        icon="bluetooth"
        title={t('locked.adapterTitle')}
        message={t('locked.adapterMessage')}
      />
      <ElectricVehicleNotice vehicle={vehicle} />
    </LockedFeature>
  );
}
