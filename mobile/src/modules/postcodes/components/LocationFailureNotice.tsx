import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import type { PositionResult } from '../../../services/device/locator';

/** Says why a postcode is needed. Draws nothing unless `result` is a failure. */
export function LocationFailureNotice({ result }: { result?: PositionResult }) {
  const { t } = useTranslation(['postcodes', 'common']);
  const { openSettings } = useLinks();
  if (!result || result.status === 'found') return null;

  const settingsAction = { label: t('common:actions.openSettings'), onPress: openSettings };
  return (
    <Notice
      tone="warning"
      message={t(`failures.${result.status}`)}
      action={result.status === 'denied' ? settingsAction : undefined}
    />
  );
}
