import { useNavigation } from '@react-navigation/native';
import { listFuelCategories } from '@tickover/contracts/fuel';
import type { FuelCategory } from '@tickover/contracts/records';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import type { Action, IconName } from '../../../components/ui';
import { CATEGORY_APPEARANCES } from '../services/describeRecord';

type IconAction = Action & { icon: IconName };

/** The buttons that open the record form and the fuel entry form. */
export function useAddActions(
  vehicle: Vehicle,
  fuelCategory?: FuelCategory,
): { addRecord: IconAction; addFuelEntry: IconAction } {
  const { t } = useTranslation(['records', 'fuel']);
  const navigation = useNavigation();
  const vehicleId = vehicle.id;
  const category = fuelCategory ?? listFuelCategories(vehicle)[0];

  return {
    addRecord: {
      icon: 'add',
      label: t('add'),
      onPress: () => navigation.navigate('RecordForm', { vehicleId }),
    },
    addFuelEntry: {
      icon: CATEGORY_APPEARANCES[category].icon,
      label: t(`fuel:${category}.add`),
      onPress: () => navigation.navigate('FuelEntryForm', { vehicleId, category }),
    },
  };
}
