import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';

export function BookingsRow() {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  return (
    <Row
      icon="calendar-outline"
      title={t('title')}
      subtitle={t('rowHint')}
      onPress={() => navigation.navigate('Bookings')}
    />
  );
}
