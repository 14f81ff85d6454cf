import type { IncidentVehicle } from '@tickover/contracts/helpNow';
import type { ReactNode } from 'react';

import { HStack, NumberPlate, Text } from '../../../components/ui';
import { describeVehicle } from '../services/describeIncident';

interface VehicleLineProps {
  vehicle: IncidentVehicle;
  /** Replaces the static plate. */
  plate?: ReactNode;
}

/** The plate and description of the user's vehicle, for use on a HeroCard. */
export function VehicleLine({ vehicle, plate }: VehicleLineProps) {
  return (
    <HStack gap="sm" canWrap>
      {plate ?? <NumberPlate registration={vehicle.registration} />}
      <Text variant="row" color="onGradient">
        {describeVehicle(vehicle)}
      </Text>
    </HStack>
  );
}
