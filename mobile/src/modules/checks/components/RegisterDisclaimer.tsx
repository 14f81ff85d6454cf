import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/ui';

export function RegisterDisclaimer() {
  const { t } = useTranslation('checks');
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('disclaimer')}
    </Text>
  );
}
