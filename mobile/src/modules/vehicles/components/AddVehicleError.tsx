import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { hasErrorCode, isNetworkError } from '../../../services/http/ApiError';

export function AddVehicleError({ error }: { error: unknown }) {
  const { t } = useTranslation('vehicles');

  if (isNetworkError(error) || hasErrorCode(error, 'register_unreachable')) {
    return (
      <Notice
        tone="error"
        icon="cloud-offline-outline"
        title={t('add.offline')}
        message={getErrorMessage(error)}
      />
    );
  }
  const hint = hasErrorCode(error, 'vehicle_not_found') ? t('add.notFoundHint') : undefined;
  return <Notice tone="error" title={getErrorMessage(error)} message={hint} />;
}
