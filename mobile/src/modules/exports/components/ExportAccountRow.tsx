import { useTranslation } from 'react-i18next';

import { ExportRow } from './ExportRow';

export function ExportAccountRow() {
  const { t } = useTranslation('exports', { keyPrefix: 'account' });
  const file = { apiPath: '/v1/account/export', name: t('fileName'), contentType: 'application/json' };
  return <ExportRow title={t('title')} hint={t('hint')} file={file} />;
}
