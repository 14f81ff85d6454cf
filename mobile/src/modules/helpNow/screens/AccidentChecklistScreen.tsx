import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '../../../components/ui';
import { DeleteIncidentButton } from '../components/DeleteIncidentButton';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { NotifyContactsRow } from '../components/NotifyContactsRow';
import { useHelpNowStore } from '../helpNowStore';
import { useFinishAccident } from '../hooks/useFinishAccident';
import { useIncidentLocator } from '../hooks/useIncidentLocator';
import { useIncident } from '../hooks/useIncidents';
import { ACCIDENT_STEPS, isStepRecorded, STEP_ICONS, type AccidentStep } from '../services/accidentSteps';

function AccidentChecklist({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident' });
  const navigation = useNavigation();
  const nextStep = useHelpNowStore((state) => state.nextAccidentStep);
  const finishAccident = useFinishAccident(incident.id);
  useIncidentLocator(incident, 'current');

  const stepCount = ACCIDENT_STEPS.length;
  const doneCount = ACCIDENT_STEPS.filter((step) => isStepRecorded(incident, step)).length;
  const openStep = (step: AccidentStep) =>
    navigation.navigate('AccidentStep', { incidentId: incident.id, step });

  function renderStep(step: AccidentStep) {
    const title = t(`steps.${step}.title`);
    const isRecorded = isStepRecorded(incident, step);
    return (
      <Row
        key={step}
        icon={isRecorded ? 'checkmark' : STEP_ICONS[step]}
        tone={isRecorded ? 'success' : 'info'}
        title={title}
        subtitle={step === 'location' && !isRecorded ? t('unconfirmed.hint') : undefined}
        accessibilityLabel={isRecorded ? t('stepDone', { title }) : undefined}
        onPress={() => openStep(step)}
      />
    );
  }

  return (
    <Screen>
      <HelpNowHeader title={t('title')} />
      <ScrollContent>
        <Card>
          <Text variant="cardTitle">{t('progress', { doneCount, stepCount })}</Text>
          <ProgressBar fraction={doneCount / stepCount} tone="success" />
          <Text color="textSecondary">{t('intro')}</Text>
        </Card>
        <RowGroup>
          <NotifyContactsRow incident={incident} />
        </RowGroup>
        <RowGroup>{ACCIDENT_STEPS.map(renderStep)}</RowGroup>
        <RowGroup>
          <Row
            icon="construct-outline"
            title={t('recovery')}
            subtitle={t('recoveryHint')}
            onPress={() => navigation.navigate('Recovery', { incidentId: incident.id })}
          />
        </RowGroup>
        <Button label={t('finish')} variant="secondary" onPress={finishAccident} />
        <DeleteIncidentButton incident={incident} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('continue', { title: t(`steps.${nextStep}.title`) })}
          onPress={() => openStep(nextStep)}
        />
      </ActionBar>
    </Screen>
  );
}

export function AccidentChecklistScreen({ route }: StaticScreenProps<{ incidentId: string }>) {
  const incident = useIncident(route.params.incidentId);
  return incident ? <AccidentChecklist incident={incident} /> : <MissingIncidentScreen />;
}
