import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { TRIAL_DURATION_DAYS } from '@tickover/contracts/billing';
import type { IncidentKind } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Screen, ScrollContent, Text } from '../../../components/ui';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { SafetyAdvice } from '../components/SafetyAdvice';
import { useCreateIncident } from '../hooks/useCreateIncident';
import type { FlowStart } from '../hooks/useIncidentFlow';

/** The first step of a flow. `start` is null when the plan does not include the steps after it. */
export function GetSafeScreen({ route }: StaticScreenProps<{ kind: IncidentKind; start: FlowStart | null }>) {
  const { kind, start } = route.params;
  const { t } = useTranslation('helpNow');
  const navigation = useNavigation();
  const createIncident = useCreateIncident(kind);

  function continueFlow() {
    if (start) createIncident(start);
    else navigation.dispatch(StackActions.replace('HelpNowLocked', { kind }));
  }

  return (
    <Screen>
      <HelpNowHeader title={t(`safety.titles.${kind}`)} />
      <ScrollContent>
        <SafetyAdvice kind={kind} />
      </ScrollContent>
      <ActionBar>
        {start?.hasStartedTrial && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('trial.started', { count: TRIAL_DURATION_DAYS })}
          </Text>
        )}
        <Button label={t(`safety.continue.${kind}`)} onPress={continueFlow} />
      </ActionBar>
    </Screen>
  );
}
