import { NATIONWIDE_RECOVERY_PROVIDERS } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionLabel, Text } from '../../../components/ui';
import { CallRow } from './CallRow';

export function NationwideRecoveryList() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'recovery' });
  return (
    <>
      <SectionLabel>{t('nationwide')}</SectionLabel>
      <RowGroup>
        {NATIONWIDE_RECOVERY_PROVIDERS.map(({ id, name, phone }) => (
          <CallRow key={id} name={name} detail={phone} phoneNumber={phone} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('nationwideHint')}
      </Text>
    </>
  );
}
