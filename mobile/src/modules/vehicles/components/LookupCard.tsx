import { getVehicleName, type VehicleLookup } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Card, DividedList, Pill, Row, Text, VehicleDrawing, VStack } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { describeMot, describeTax } from '../services/describeDeadlines';

export function LookupCard({ vehicle }: { vehicle: VehicleLookup }) {
  const { t } = useTranslation('vehicles');
  const today = useToday();
  const facts = [vehicle.colour, vehicle.year, t(`fuelTypes.${vehicle.fuelType}`)].filter(Boolean);

  return (
    <Card aria-live="polite">
      <VStack gap="xs" align="center">
        <Pill tone="success" label={t('add.found')} />
        <VehicleDrawing vehicle={vehicle} width={260} />
        <Text role="heading" variant="title" align="center">
          {getVehicleName(vehicle)}
        </Text>
        <Text color="textSecondary" align="center">
          {facts.join(' · ')}
        </Text>
      </VStack>
      <DividedList>
        {[describeMot(vehicle, today), describeTax(vehicle, today)].map(
          ({ icon, label, detail, longDetail, tone, status }) => (
            <Row
              key={label}
              icon={icon}
              title={label}
              subtitle={longDetail ?? detail}
              trailing={<Pill tone={tone} label={status} />}
            />
          ),
        )}
      </DividedList>
    </Card>
  );
}
