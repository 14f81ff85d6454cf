import { useNavigation } from '@react-navigation/native';
import { formatDate, formatInteger } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Tile, TileGrid } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import {
  describeInsurance,
  describeMot,
  describeTax,
  type DeadlineDescription,
} from '../services/describeDeadlines';
import type { FocusableField } from '../services/vehicleForm';

function DeadlineTile({ deadline, onPress }: { deadline: DeadlineDescription; onPress?: () => void }) {
  const { icon, tone, label, status, longStatus, detail } = deadline;
  return (
    <Tile
      icon={icon}
      tone={tone}
      label={label}
      value={longStatus ?? status}
      caption={detail}
      onPress={onPress}
    />
  );
}

export function VehicleTiles({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const today = useToday();
  const openEditor = (focusedField: FocusableField) =>
    navigation.navigate('EditVehicle', { vehicleId: vehicle.id, focusedField });

  function getMileageCaption() {
    if (vehicle.mileage === null) return t('mileageUnsetHint');
    if (vehicle.mileageIsEstimate) return t('mileageEstimate');
    return vehicle.mileageDate === null ? undefined : formatDate(vehicle.mileageDate);
  }

  return (
    <TileGrid>
      <DeadlineTile deadline={describeMot(vehicle, today)} />
      <DeadlineTile deadline={describeTax(vehicle, today)} />
      <DeadlineTile
        deadline={describeInsurance(vehicle, today)}
        onPress={() => openEditor('insuranceRenewal')}
      />
      <Tile
        icon="speedometer-outline"
        label={t('mileage')}
        value={vehicle.mileage === null ? t('mileageUnset') : formatInteger(vehicle.mileage)}
        caption={getMileageCaption()}
        onPress={() => openEditor('mileage')}
      />
    </TileGrid>
  );
}
