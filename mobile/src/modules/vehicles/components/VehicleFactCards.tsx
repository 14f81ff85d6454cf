import { useNavigation } from '@react-navigation/native';
import { formatDate, formatInteger } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardHeader, DetailRow, DividedList, Text } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';

export function VehicleFactCards({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const navigation = useNavigation();
  const { callNumber } = useLinks();
  const { insuranceRenewal, insurerPhone, engineCapacityCc } = vehicle;
  const editAction = {
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('EditVehicle', { vehicleId: vehicle.id }),
  };

  return (
    <>
      <Card>
        <CardHeader
          icon="shield-outline"
          title={t('detail.insuranceTitle')}
          action={{ ...editAction, accessibilityLabel: t('detail.editInsurance') }}
        />
        <DividedList>
          <DetailRow label={t('detail.insurer')} value={vehicle.insurerName} />
          <DetailRow label={t('detail.policyNumber')} value={vehicle.insurancePolicyNo} />
          <DetailRow
            label={t('detail.renewalDate')}
            value={insuranceRenewal && formatDate(insuranceRenewal)}
          />
        </DividedList>
        {insurerPhone !== null && (
          <Button
            variant="secondary"
            size="small"
            icon="call"
            label={t('detail.callInsurer', { phoneNumber: insurerPhone })}
            onPress={() => callNumber(insurerPhone)}
          />
        )}
      </Card>

      <Card>
        <CardHeader icon="car-outline" title={t('detail.factsTitle')} />
        <DividedList>
          <DetailRow label={t('detail.year')} value={String(vehicle.year)} />
          <DetailRow label={t('detail.colour')} value={vehicle.colour} />
          <DetailRow label={t('detail.fuel')} value={t(`fuelTypes.${vehicle.fuelType}`)} />
          {engineCapacityCc ? (
            <DetailRow
              label={t('detail.engine')}
              value={t('detail.engineCapacity', { capacity: formatInteger(engineCapacityCc) })}
            />
          ) : null}
        </DividedList>
      </Card>

      <Card>
        <CardHeader
          icon="reader-outline"
          title={t('detail.notesTitle')}
          action={{ ...editAction, accessibilityLabel: t('detail.editNotes') }}
        />
        <Text color={vehicle.notes ? 'text' : 'textMuted'} selectable>
          {vehicle.notes || t('detail.notesEmpty')}
        </Text>
      </Card>
    </>
  );
}
