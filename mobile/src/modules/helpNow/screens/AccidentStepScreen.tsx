import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Screen } from '../../../components/ui';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { StepContent } from '../components/steps/StepContent';
import { useHelpNowStore } from '../helpNowStore';
import { useFinishAccident } from '../hooks/useFinishAccident';
import { useIncident } from '../hooks/useIncidents';
import { ACCIDENT_STEPS, isStepRecorded, type AccidentStep } from '../services/accidentSteps';

/** The steps share one route, so Back always returns to the checklist. */
export function AccidentStepScreen({ route }: StaticScreenProps<{ incidentId: string; step: AccidentStep }>) {
  const { incidentId, step } = route.params;
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident' });
  const navigation = useNavigation();
  const incident = useIncident(incidentId);
  const finishAccident = useFinishAccident(incidentId);

  useEffect(() => {
    useHelpNowStore.setState({ nextAccidentStep: step });
  }, [step]);

  if (!incident) return <MissingIncidentScreen />;

  const stepIndex = ACCIDENT_STEPS.indexOf(step);
  const nextStep = ACCIDENT_STEPS[stepIndex + 1];
  const isRecorded = isStepRecorded(incident, step);

  return (
    <Screen>
      <HelpNowHeader title={t('stepTitle', { position: stepIndex + 1, stepCount: ACCIDENT_STEPS.length })} />
      <StepContent incident={incident} step={step} />
      <ActionBar>
        {nextStep ? (
          <Button
            label={t(isRecorded ? 'next' : 'skip')}
            variant={isRecorded ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('AccidentStep', { incidentId, step: nextStep })}
          />
        ) : (
          <Button label={t('finish')} onPress={finishAccident} />
        )}
      </ActionBar>
    </Screen>
  );
}
