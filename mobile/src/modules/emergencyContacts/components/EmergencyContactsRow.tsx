import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { useEmergencyContacts } from '../hooks/useEmergencyContacts';

export function EmergencyContactsRow() {
  const { t } = useTranslation('emergencyContacts');
  const navigation = useNavigation();
  const { data: contacts } = useEmergencyContacts();

  return (
    <Row
      icon="people-outline"
      title={t('title')}
      subtitle={contacts && t('count', { count: contacts.length })}
      onPress={() => navigation.navigate('EmergencyContacts')}
    />
  );
}
