import { useQuery } from '@tanstack/react-query';
import type { Incident, IncidentVehicle } from '@tickover/contracts/helpNow';
import { registrationSchema } from '@tickover/contracts/vehicles';

import { hasErrorCode } from '../../../services/http/ApiError';
import { useApi } from '../../../services/ServicesContext';
import { lookUpVehicle } from '../../vehicles/services/vehicleService';

/** `deferred`: the register cannot be reached, and the lookup is repeated later. */
type OtherVehicleLookup =
  | { status: 'found'; vehicle: IncidentVehicle }
  | { status: 'idle' | 'loading' | 'notFound' | 'deferred'; vehicle: null };

/** The server stores its own lookup within minutes. This one gives the user an answer at the scene. */
export function useOtherVehicle(
  { otherRegistration, otherVehicle }: Incident,
  isRequested: boolean,
): OtherVehicleLookup {
  const api = useApi();
  const registration = otherRegistration ?? '';
  const isValid = registrationSchema.safeParse(registration).success;
  const storedVehicle = otherVehicle?.registration === registration ? otherVehicle : null;
  const lookupQuery = useQuery({
    queryKey: ['otherVehicle', registration],
    queryFn: () => lookUpVehicle(api, registration),
    enabled: isRequested && isValid && !storedVehicle,
    staleTime: Infinity,
  });

  const vehicle = storedVehicle ?? lookupQuery.data;
  if (vehicle) return { status: 'found', vehicle };
  if (!isRequested || registration === '') return { status: 'idle', vehicle: null };
  if (!isValid || hasErrorCode(lookupQuery.error, 'vehicle_not_found'))
    return { status: 'notFound', vehicle: null };
  return { status: lookupQuery.isFetching ? 'loading' : 'deferred', vehicle: null };
}
