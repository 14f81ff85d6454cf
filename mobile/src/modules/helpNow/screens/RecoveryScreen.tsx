import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup, Screen, ScrollContent, SectionLabel } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { BreakdownCoverRow } from '../components/BreakdownCoverRow';
import { DeleteIncidentButton } from '../components/DeleteIncidentButton';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { IncidentVehiclePicker } from '../components/IncidentVehiclePicker';
import { LocationPanel } from '../components/LocationPanel';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { NationwideRecoveryList } from '../components/NationwideRecoveryList';
import { NearbyRecoveryList } from '../components/NearbyRecoveryList';
import { NotifyContactsRow } from '../components/NotifyContactsRow';
import { setActiveIncident } from '../helpNowStore';
import { useBreakdownCover } from '../hooks/useBreakdownCover';
import { useIncident } from '../hooks/useIncidents';

export function RecoveryScreen({ route }: StaticScreenProps<{ incidentId: string }>) {
  const { t } = useTranslation('helpNow');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { data: cover } = useBreakdownCover();
  const incident = useIncident(route.params.incidentId);
  if (!incident) return <MissingIncidentScreen />;

  function finishBreakdown() {
    setActiveIncident('breakdown', null);
    navigation.goBack();
    showSuccess(t('recovery.finished'));
  }

  return (
    <Screen>
      <HelpNowHeader title={t('recovery.title')} />
      <ScrollContent>
        <LocationPanel incident={incident} purpose="current">
          <IncidentVehiclePicker incident={incident} />
        </LocationPanel>
        <RowGroup>
          {cover && <BreakdownCoverRow />}
          <NotifyContactsRow incident={incident} />
        </RowGroup>

        <SectionLabel>{t('recovery.nearby')}</SectionLabel>
        <NearbyRecoveryList incident={incident} />
        <NationwideRecoveryList />

        {incident.kind === 'breakdown' && (
          <>
            <Button label={t('recovery.finish')} variant="secondary" onPress={finishBreakdown} />
            <DeleteIncidentButton incident={incident} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
