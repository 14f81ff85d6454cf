import type { Incident } from '@tickover/contracts/helpNow';
import { useEffect, useEffectEvent } from 'react';

import { useNow } from '../../../hooks/useNow';
import type { PositionResult } from '../../../services/device/locator';
import { useLocateDevice } from '../../postcodes/hooks/useLocateDevice';
import { describeLocation } from '../services/describeIncident';
import { editIncident } from '../services/incidentUploads';
import { isStartedWithin } from './useIncidents';

/** After this long the user may have left the scene. */
const AT_SCENE_MINUTES = 15;
const NO_LOCATION = { lat: null, lng: null, accuracyMetres: null, postcode: null };

/** `current`: where the user is now. `recorded`: where the incident happened. */
export type LocationPurpose = 'current' | 'recorded';

/** Sets an incident's location. For the `current` purpose, a recent incident that has none gets the phone's position. */
export function useIncidentLocator(incident: Incident, purpose: LocationPurpose) {
  const locateDevice = useLocateDevice();
  const isAtScene = isStartedWithin(incident, AT_SCENE_MINUTES, useNow());
  const hasLocation = describeLocation(incident) !== null;
  const isLocationConfirmed = purpose === 'recorded';

  function saveResult(result: PositionResult, onSaved?: () => void) {
    if (result.status !== 'found') return;
    editIncident(incident, { ...NO_LOCATION, ...result.position, isLocationConfirmed });
    onSaved?.();
  }

  function savePosition(onSaved?: () => void) {
    locateDevice.mutate(undefined, { onSuccess: (result) => saveResult(result, onSaved) });
  }

  /** A null `postcode` removes the location. */
  function savePostcode(postcode: string | null) {
    // Drops a position that is still pending, which would replace the postcode.
    locateDevice.reset();
    editIncident(incident, { ...NO_LOCATION, postcode, isLocationConfirmed });
  }

  // Another screen can save a location while the position is pending.
  const saveResultIfUnknown = useEffectEvent((result: PositionResult) => {
    if (!hasLocation) saveResult(result);
  });
  const locateIfUnknown = useEffectEvent(() => {
    if (purpose !== 'current' || !isAtScene || hasLocation) return;
    locateDevice.mutate(undefined, { onSuccess: (result) => saveResultIfUnknown(result) });
  });
  useEffect(() => locateIfUnknown(), []);

  return {
    savePosition,
    savePostcode,
    isAtScene,
    isLocating: locateDevice.isPending,
    positionResult: locateDevice.data,
  };
}
