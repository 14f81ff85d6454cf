import { StackActions, useNavigation } from '@react-navigation/native';
import type { Incident, IncidentKind } from '@tickover/contracts/helpNow';
import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useSelectedVehicle } from '../../vehicles/hooks/useVehicles';
import { setActiveIncident } from '../helpNowStore';
import { copyVehicleFields } from '../services/copyVehicleFields';
import { queueNewIncident } from '../services/incidentUploads';
import { FLOW_SCREENS } from './useIncidentFlow';

/** Returns a function that creates an incident for the selected vehicle and replaces the screen with its flow. */
export function useCreateIncident(kind: IncidentKind) {
  const navigation = useNavigation();
  const { idGenerator } = useServices();
  const vehicle = useSelectedVehicle();
  // One ID per screen, so that a double tap creates one incident.
  const [id] = useState(() => idGenerator.generateId());

  return function createIncident({ startedAt, occurredAt }: Pick<Incident, 'startedAt' | 'occurredAt'>) {
    queueNewIncident({ id, kind, startedAt, occurredAt, ...copyVehicleFields(vehicle) });
    setActiveIncident(kind, id);
    navigation.dispatch(StackActions.replace(FLOW_SCREENS[kind], { incidentId: id }));
  };
}
