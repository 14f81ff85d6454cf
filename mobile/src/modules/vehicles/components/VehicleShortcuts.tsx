import { getShortVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HStack, Icon, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useAddActions } from '../../records/hooks/useAddActions';

/** Opens the two entry forms straight from a Garage card. */
export function VehicleShortcuts({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'garage' });
  const colors = useColors();
  const { addRecord, addFuelEntry } = useAddActions(vehicle);

  return (
    <HStack align="stretch">
      {[addRecord, addFuelEntry].map(({ icon, label, onPress }, index) => (
        <Touchable
          key={label}
          role="button"
          aria-label={t('shortcutLabel', { label, name: getShortVehicleName(vehicle) })}
          onPress={onPress}
          style={[styles.shortcut, index > 0 && styles.divided, { borderColor: colors.divider }]}
        >
          <Icon name={icon} size={18} />
          <Text variant="label" color="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderTopWidth: 1,
  },
  divided: { borderLeftWidth: 1 },
});
