import { getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { HeroCard, HStack, NumberPlate, Pill, Text, VehicleDrawing, VStack } from '../../../components/ui';

export function PassportCover({ vehicle, isShared }: { vehicle: Vehicle; isShared: boolean }) {
  const { t } = useTranslation('passports', { keyPrefix: 'status' });
  return (
    <HeroCard>
      <VStack>
        <HStack gap="sm" justify="space-between">
          <Text role="heading" variant="title" color="onGradient">
            {getVehicleName(vehicle)}
          </Text>
          {isShared ? (
            <Pill tone="success" label={t('shared')} />
          ) : (
            <Pill tone="neutral" label={t('private')} />
          )}
        </HStack>
        <Text color="onGradientSecondary">{t(isShared ? 'sharedHint' : 'privateHint')}</Text>
      </VStack>
      <HStack gap="md" justify="space-between">
        <NumberPlate registration={vehicle.registration} />
        <VehicleDrawing vehicle={vehicle} width={210} />
      </HStack>
    </HeroCard>
  );
}
