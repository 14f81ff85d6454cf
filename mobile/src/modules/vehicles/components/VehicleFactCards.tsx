import { useNavigation } from '@react-navigation/native';
import { formatDate, formatInteger } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardHeader, DetailRow, DividedList, Text, type Action } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import type { FocusableField } from '../services/vehicleForm';

export function VehicleFactCards({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const navigation = useNavigation();
  const { callNumber } = useLinks();
  const { insuranceRenewal, insurerPhone, engineCapacityCc } = vehicle;
  function buildEditAction(accessibilityLabel: string, focusedField?: FocusableField): Action {
    return {
      label: t('common:actions.edit'),
      accessibilityLabel,
      onPress: () => navigation.navigate('EditVehicle', { vehicleId: vehicle.id, focusedField }),
    };
  }

  return (
    <>
      <Card>
        <CardHeader
          icon="shield-outline"
          title={t('detail.insuranceTitle')}
          action={buildEditAction(t('detail.editInsurance'))}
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
          action={buildEditAction(t('detail.editNotes'), 'notes')}
        />
        <Text color={vehicle.notes ? 'text' : 'textMuted'} selectable>
          {vehicle.notes || t('detail.notesEmpty')}
        </Text>
      </Card>
    </>
  );
}
