import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { LockedFeature } from '../../billing/components/LockedFeature';
import { ElectricVehicleNotice } from './ElectricVehicleNotice';

export function UpgradePrompt({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'locked' });
  return (
    <LockedFeature
      feature="diagnostics"
      icon="speedometer-outline"
      title={t('title')}
      benefits={[t('gauges'), t('faults'), t('trends')]}
    >
      <Notice tone="info" icon="bluetooth" title={t('adapterTitle')} message={t('adapterMessage')} />
      <ElectricVehicleNotice vehicle={vehicle} />
    </LockedFeature>
  );
}
