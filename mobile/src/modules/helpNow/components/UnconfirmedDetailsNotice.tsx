import { useNavigation } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { getUnconfirmedDetails } from '../services/unconfirmedDetails';

export function UnconfirmedDetailsNotice({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'report.unconfirmed' });
  const navigation = useNavigation();
  const unconfirmedDetails = getUnconfirmedDetails(incident);
  if (unconfirmedDetails === null) return null;

  return (
    <Notice
      tone="warning"
      title={t(`titles.${unconfirmedDetails}`)}
      message={t('message')}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('AmendIncident', { incidentId: incident.id, step: 'location' }),
      }}
    />
  );
}
