import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { ExportRow } from './ExportRow';

export function ExportRecordsRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('exports', { keyPrefix: 'records' });
  const file = {
    apiPath: `/v1/vehicles/${vehicle.id}/export`,
    name: t('fileName', { plate: vehicle.registration }),
    contentType: 'text/csv',
  };
  return <ExportRow title={t('title')} hint={t('hint')} file={file} />;
}
