import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';

export function ElectricVehicleNotice({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'electric' });
  if (vehicle.fuelType !== 'electric') return null;
  return <Notice tone="warning" icon="flash-outline" title={t('title')} message={t('message')} />;
}
