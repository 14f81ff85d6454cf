import { formatRegistration, getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, NumberPlate, OptionSheet, Touchable } from '../../../components/ui';
import { sizes, spacing, type ColorName } from '../../../constants/theme';
import { useVehicles } from '../hooks/useVehicles';

interface VehiclePickerProps {
  vehicle: Vehicle;
  onChange: (vehicleId: string) => void;
  /** Of the chevron. */
  color?: ColorName;
}

/** The plate of `vehicle`, which opens a list of the garage when it holds several vehicles. */
export function VehiclePicker({ vehicle, onChange, color = 'text' }: VehiclePickerProps) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'picker' });
  const { data: vehicles = [] } = useVehicles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (vehicles.length < 2) return <NumberPlate registration={vehicle.registration} />;

  return (
    <>
      <Touchable
        role="button"
        aria-label={t('change', { name: getVehicleName(vehicle) })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <NumberPlate registration={vehicle.registration} />
        <Icon name="chevron-down" size={18} color={color} />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('title')}
        options={vehicles.map((option) => ({
          value: option.id,
          label: `${getVehicleName(option)} · ${formatRegistration(option.registration)}`,
        }))}
        value={vehicle.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
});
