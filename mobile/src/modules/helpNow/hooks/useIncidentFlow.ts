import { useNavigation } from '@react-navigation/native';
import type { Incident, IncidentKind } from '@tickover/contracts/helpNow';
import { useEffect, useEffectEvent } from 'react';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services/ServicesContext';
import { useIsEntitled, useTrial } from '../../billing/hooks/useEntitlement';
import { isStartedWithin, useActiveIncident } from './useIncidents';

const RESUME_AT_LAUNCH_MINUTES = 120;

/** The screen that follows the safety advice. */
export const FLOW_SCREENS = { breakdown: 'Recovery', accident: 'AccidentChecklist' } as const;

export interface FlowStart extends Pick<Incident, 'startedAt' | 'occurredAt'> {
  hasStartedTrial: boolean;
}

/** `openFlow` resumes the flow in progress, whatever the plan, or else starts one at its safety advice. */
export function useIncidentFlow(kind: IncidentKind) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const activeIncident = useActiveIncident(kind);
  // Can lag the clock by a minute. The server must check the plan at the same instant as `isEntitled`.
  const entitlementTime = useNow();
  const isEntitled = useIsEntitled('helpNow');
  const trial = useTrial();

  function openFlow() {
    if (activeIncident) return navigation.navigate(FLOW_SCREENS[kind], { incidentId: activeIncident.id });
    if (!isEntitled) return navigation.navigate('GetSafe', { kind, start: null });

    trial.startTrial();
    const start = {
      startedAt: entitlementTime.toISOString(),
      occurredAt: clock.getNow().toISOString(),
      hasStartedTrial: trial.isApplicable && !trial.hasStarted,
    };
    navigation.navigate('GetSafe', { kind, start });
  }

  return { activeIncident, openFlow };
}

/** Reopens a recent flow that was in progress when the app was killed. */
export function useResumeIncidentFlow(): void {
  const navigation = useNavigation();
  const { clock } = useServices();
  const activeIncidents = [useActiveIncident('accident'), useActiveIncident('breakdown')];

  const resumeFlow = useEffectEvent(() => {
    const incident = activeIncidents.find(
      (candidate) => candidate && isStartedWithin(candidate, RESUME_AT_LAUNCH_MINUTES, clock.getNow()),
    );
    if (incident) navigation.navigate(FLOW_SCREENS[incident.kind], { incidentId: incident.id });
  });
  useEffect(() => resumeFlow(), []);
}
