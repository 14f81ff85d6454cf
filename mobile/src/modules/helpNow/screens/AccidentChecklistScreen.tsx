import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { DeleteIncidentButton } from '../components/DeleteIncidentButton';
import { HelpNowHeader } from '../components/EmergencyBanner';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { NotifyContactsRow } from '../components/NotifyContactsRow';
import { useHelpNowStore } from '../helpNowStore';
import { useFinishAccident } from '../hooks/useFinishAccident';
import { useIncidentLocator } from '../hooks/useIncidentLocator';
import { isStartedWithin, useIncident } from '../hooks/useIncidents';
import { ACCIDENT_STEPS, isStepRecorded, STEP_ICONS, type AccidentStep } from '../services/accidentSteps';

/** After this long the user may have left the scene, so the phone's position is recorded only on request. */
const AUTOMATIC_LOCATION_MINUTES = 15;

function AccidentChecklist({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident' });
  const navigation = useNavigation();
  const nextStep = useHelpNowStore((state) => state.nextAccidentStep);
  const finishAccident = useFinishAccident(incident.id);
  useIncidentLocator(incident, isStartedWithin(incident, AUTOMATIC_LOCATION_MINUTES, useNow()));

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
        accessibilityLabel={isRecorded ? t('stepDone', { title }) : title}
        onPress={() => openStep(step)}
      />
    );
  }

  return (
    <Screen>
      <HelpNowHeader title={t('title')} />
      <ScrollContent>
        <VStack gap="sm">
          <Text variant="cardTitle">{t('progress', { doneCount, stepCount })}</Text>
          <ProgressBar fraction={doneCount / stepCount} tone="success" />
          <Text color="textSecondary">{t('intro')}</Text>
        </VStack>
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
