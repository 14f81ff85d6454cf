import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { useBreakdownCover } from '../hooks/useBreakdownCover';
import { CallRow } from './CallRow';

/** Calls the user's breakdown provider, or offers to add one. */
export function BreakdownCoverRow() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'cover' });
  const navigation = useNavigation();
  const { data: cover } = useBreakdownCover();

  if (!cover) {
    return (
      <Row
        icon="card-outline"
        title={t('own')}
        subtitle={t('add')}
        onPress={() => navigation.navigate('BreakdownCover')}
      />
    );
  }

  const { providerName, membershipNo, phone } = cover;
  const detail = membershipNo ? t('membership', { membershipNo }) : phone;
  return <CallRow icon="card-outline" name={providerName} detail={detail} phoneNumber={phone} />;
}
