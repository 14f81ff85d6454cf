import { useNavigation } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { describeNotification } from '../services/describeIncident';

export function NotifyContactsRow({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'notify' });
  const navigation = useNavigation();

  return (
    <Row
      icon="chatbubble-outline"
      tone={incident.notifiedAt === null ? 'info' : 'success'}
      title={t('title')}
      subtitle={describeNotification(incident) ?? t('hint')}
      onPress={() => navigation.navigate('NotifyContacts', { incidentId: incident.id })}
    />
  );
}
