import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MessageState, Screen, ScrollContent } from '../../../components/ui';
import { HelpNowHeader } from './HelpNowHeader';

/** Drawn in place of an incident's screen while `useIncident` returns undefined. */
export function MissingIncidentScreen() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'report' });
  const navigation = useNavigation();

  return (
    <Screen>
      <HelpNowHeader title={t('title')} />
      <ScrollContent>
        <MessageState
          icon="document-text-outline"
          title={t('missingTitle')}
          message={t('missingMessage')}
          action={{
            label: t('list.emptyAction'),
            onPress: () => navigation.navigate('MainTabs', { screen: 'HelpNow' }, { pop: true }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
