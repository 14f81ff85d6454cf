import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Screen } from '../../../components/ui';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { StepContent } from '../components/steps/StepContent';
import { useIncident } from '../hooks/useIncidents';
import { isStepRecorded, type AccidentStep } from '../services/accidentSteps';

export function AmendIncidentScreen({
  route,
}: StaticScreenProps<{ incidentId: string; step: AccidentStep }>) {
  const { t } = useTranslation(['helpNow', 'common']);
  const navigation = useNavigation();
  const incident = useIncident(route.params.incidentId);
  if (!incident) return <MissingIncidentScreen />;

  return (
    <Screen>
      <HelpNowHeader title={t('report.amendTitle')} />
      <StepContent incident={incident} step={route.params.step} />
      <ActionBar>
        <Button
          label={t('common:actions.done')}
          variant={isStepRecorded(incident, route.params.step) ? 'primary' : 'secondary'}
          onPress={() => navigation.goBack()}
        />
      </ActionBar>
    </Screen>
  );
}
