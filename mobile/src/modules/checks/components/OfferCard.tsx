import type { PurchaseCode } from '@tickover/contracts/billing';
import { getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';

import { HeroCard, HStack, NumberPlate, Text, VehicleDrawing, VStack } from '../../../components/ui';
import { OneOffPrice } from './OneOffPrice';

interface OfferCardProps {
  vehicle: Vehicle;
  code: PurchaseCode;
  title: string;
}

/** Shows which vehicle a product is being bought for, and its price. */
export function OfferCard({ vehicle, code, title }: OfferCardProps) {
  return (
    <HeroCard>
      <VStack gap="xs">
        <Text role="heading" variant="title" color="onGradient">
          {title}
        </Text>
        <Text color="onGradientSecondary">
          {vehicle.year} {getVehicleName(vehicle)}
        </Text>
      </VStack>
      <VStack align="center">
        <VehicleDrawing vehicle={vehicle} width={230} />
      </VStack>
      <HStack gap="sm" justify="space-between" canWrap>
        <OneOffPrice code={code} />
        <NumberPlate registration={vehicle.registration} />
      </HStack>
    </HeroCard>
  );
}
