import { getListingTitle } from '@tickover/contracts/market';
import type { Vehicle } from '@tickover/contracts/vehicles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, HStack, NumberPlate, Text, VehicleDrawing, VStack } from '../../../components/ui';

/** The facts that a listing takes from `vehicle`. */
export function SaleVehicleCard({ vehicle, trailing }: { vehicle: Vehicle; trailing?: ReactNode }) {
  const { t } = useTranslation('vehicles');
  return (
    <Card>
      <HStack gap="sm" justify="space-between">
        <Text variant="cardTitle">{getListingTitle(vehicle)}</Text>
        {trailing}
      </HStack>
      <HStack gap="md" justify="space-between">
        <VStack gap="sm" align="flex-start">
          <NumberPlate registration={vehicle.registration} />
          <Text variant="caption" color="textMuted">
            {[vehicle.colour, t(`fuelTypes.${vehicle.fuelType}`)].filter(Boolean).join(' · ')}
          </Text>
        </VStack>
        <VehicleDrawing vehicle={vehicle} width={160} />
      </HStack>
    </Card>
  );
}
