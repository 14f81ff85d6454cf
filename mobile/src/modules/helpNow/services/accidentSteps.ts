import type { Incident } from '@tickover/contracts/helpNow';

import type { IconName } from '../../../components/ui';
import { getUnconfirmedDetails } from './unconfirmedDetails';

/** Ordered so that what can leave the scene is recorded first. */
export const ACCIDENT_STEPS = [
  'injuries',
  'photos',
  'otherVehicle',
  'otherDriver',
  'ownDetails',
  'witnesses',
  'location',
  'police',
  'notes',
] as const;
export type AccidentStep = (typeof ACCIDENT_STEPS)[number];

export const STEP_ICONS: Record<AccidentStep, IconName> = {
  injuries: 'medkit-outline',
  photos: 'camera-outline',
  otherVehicle: 'car-outline',
  otherDriver: 'person-outline',
  ownDetails: 'id-card-outline',
  witnesses: 'eye-outline',
  location: 'location-outline',
  police: 'shield-outline',
  notes: 'create-outline',
};

export function isStepRecorded(incident: Incident, step: AccidentStep): boolean {
  const valuesByStep: Record<AccidentStep, unknown[]> = {
    injuries: [incident.hasInjuries !== null],
    photos: incident.photos,
    otherVehicle: [incident.otherRegistration],
    otherDriver: [
      incident.otherDriverName,
      incident.otherDriverPhone,
      incident.otherDriverAddress,
      incident.otherInsurerName,
      incident.otherPolicyNo,
    ],
    ownDetails: [incident.driverName, incident.driverPhone],
    witnesses: incident.witnesses,
    location: [getUnconfirmedDetails(incident) === null],
    police: [incident.policeReference],
    notes: [incident.notes],
  };
  return valuesByStep[step].some(Boolean);
}
