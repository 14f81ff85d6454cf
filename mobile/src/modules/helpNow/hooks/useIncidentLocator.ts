import type { Incident } from '@tickover/contracts/helpNow';
import { useEffect, useEffectEvent } from 'react';

import { useLocateDevice } from '../../postcodes/hooks/useLocateDevice';
import { describeLocation } from '../services/describeIncident';
import { editIncident } from '../services/incidentUploads';

/** Sets an incident's location. With `shouldLocateOnMount`, an incident that has none gets the phone's position. */
export function useIncidentLocator(incident: Incident, shouldLocateOnMount: boolean) {
  const locateDevice = useLocateDevice();

  function savePosition(onSaved?: () => void) {
    locateDevice.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status !== 'found') return;
        editIncident(incident, { ...result.position, postcode: null });
        onSaved?.();
      },
    });
  }

  function savePostcode(postcode: string) {
    // Drops a position that is still pending, which would replace the postcode.
    locateDevice.reset();
    editIncident(incident, { postcode, lat: null, lng: null, accuracyMetres: null });
  }

  const locateIfUnknown = useEffectEvent(() => {
    if (shouldLocateOnMount && describeLocation(incident) === null) savePosition();
  });
  useEffect(() => locateIfUnknown(), []);

  return {
    savePosition,
    savePostcode,
    isLocating: locateDevice.isPending,
    positionResult: locateDevice.data,
  };
}
