import type { IncidentVehicle } from '@tickover/contracts/helpNow';

import { HStack, NumberPlate, Text } from '../../../components/ui';
import { describeVehicle } from '../services/describeIncident';

/** The plate and description of the user's vehicle, for use on a HeroCard. */
export function VehicleLine({ vehicle }: { vehicle: IncidentVehicle }) {
  return (
    <HStack gap="sm" canWrap>
      <NumberPlate registration={vehicle.registration} />
      <Text variant="row" color="onGradient">
        {describeVehicle(vehicle)}
      </Text>
    </HStack>
  );
}
