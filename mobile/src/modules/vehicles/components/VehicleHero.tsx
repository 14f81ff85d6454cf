import { useNavigation } from '@react-navigation/native';
import { getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  HeaderBackground,
  HStack,
  IconButton,
  NumberPlate,
  Text,
  VehicleDrawing,
  VStack,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { formatTimeAgo } from '../../../utils/formatDuration';

export function VehicleHero({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const now = useNow();

  return (
    <HeaderBackground gradient="hero">
      <HStack justify="space-between" style={styles.toolbar}>
        <BackButton />
        <IconButton
          icon="create-outline"
          variant="header"
          accessibilityLabel={t('edit')}
          onPress={() => navigation.navigate('EditVehicle', { vehicleId: vehicle.id })}
        />
      </HStack>
      <HStack gap="sm" align="flex-end" style={styles.summary}>
        <VStack align="flex-start" style={styles.identity}>
          <Text
            role="heading"
            variant="title"
            color="onGradient"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {getVehicleName(vehicle)}
          </Text>
          <Text
            variant="caption"
            color="onGradientSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.updated}
          >
            {t('updated', { timeAgo: formatTimeAgo(vehicle.lastSyncedAt, now) })}
          </Text>
          <NumberPlate registration={vehicle.registration} />
        </VStack>
        <VStack flex={1} align="flex-end">
          <VehicleDrawing vehicle={vehicle} width={210} />
        </VStack>
      </HStack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  summary: { paddingLeft: 20, paddingRight: spacing.sm, paddingBottom: spacing.lg },
  identity: { maxWidth: '56%' },
  updated: { marginBottom: spacing.sm },
});
