import { useNavigation } from '@react-navigation/native';
import { formatMiles, toIsoDate, type IsoDate } from '@tickover/contracts/common';
import { SCHEDULE_TASK_LABELS } from '@tickover/contracts/schedule';
import { formatRegistration, getVehicleName, isSyncStale, type Vehicle } from '@tickover/contracts/vehicles';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import {
  Card,
  HStack,
  Icon,
  NumberPlate,
  Pill,
  Text,
  Touchable,
  VehicleDrawing,
  VStack,
} from '../../../components/ui';
import { radii, spacing, toneColors, type Tone } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../i18n/i18n';
import { describeNextService } from '../../schedule/services/describeSchedule';
import { describeInsurance, describeMot, describeTax } from '../services/describeDeadlines';
import { ALERT_TYPES, listAlerts } from '../services/vehicleAlerts';
import { DeadlineCountdown } from './DeadlineCountdown';
import { VehicleShortcuts } from './VehicleShortcuts';

const t = i18n.getFixedT(null, 'vehicles');

interface Badge {
  label: string;
  tone: Tone;
}

function getStatusBadge(vehicle: Vehicle, today: IsoDate): Badge {
  const [alert] = listAlerts([vehicle], today);
  if (alert) {
    const task = alert.serviceDeadline && SCHEDULE_TASK_LABELS[alert.serviceDeadline.task];
    return { label: t(`alerts.${alert.type}.badge`, { task }), tone: ALERT_TYPES[alert.type].tone };
  }
  if (vehicle.taxStatus === 'sorn') return { label: t('garage.offRoad'), tone: 'neutral' };
  if (vehicle.motDue === null || vehicle.taxStatus === 'unknown') {
    return { label: t('garage.datesMissing'), tone: 'neutral' };
  }
  return { label: t('garage.upToDate'), tone: 'success' };
}

function listBadges(vehicle: Vehicle, now: Date): Badge[] {
  const statusBadge = getStatusBadge(vehicle, toIsoDate(now));
  if (!vehicle.hasRegisterMismatch && !isSyncStale(vehicle.lastSyncedAt, now)) return [statusBadge];

  const staleBadge: Badge = { label: t('stale'), tone: 'neutral' };
  // "Up to date" would contradict the stale badge.
  return statusBadge.tone === 'success' ? [staleBadge] : [statusBadge, staleBadge];
}

function formatSummary({ year, fuelType, mileage, mileageIsEstimate }: Vehicle): string {
  const facts = [String(year), t(`fuelTypes.${fuelType}`)];
  if (mileage !== null) {
    const miles = formatMiles(mileage);
    facts.push(mileageIsEstimate ? t('estimatedMiles', { miles }) : miles);
  }
  return facts.join(' · ');
}

export function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const colors = useColors();
  const now = useNow();
  const today = toIsoDate(now);

  const name = getVehicleName(vehicle);
  const badges = listBadges(vehicle, now);
  const deadlines = [
    describeMot(vehicle, today),
    describeTax(vehicle, today),
    describeInsurance(vehicle, today),
  ];
  const nextService = describeNextService(vehicle.serviceDeadlines, today);
  const accessibilityLabel = [
    name,
    formatRegistration(vehicle.registration),
    ...badges.map(({ label }) => label),
    ...deadlines.map(({ label, status }) => `${label}: ${status}`),
    nextService?.label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      >
        <LinearGradient colors={[colors.backdrop, colors.tint]} style={styles.picture}>
          <HStack gap="xs" canWrap>
            {badges.map((badge) => (
              <Pill key={badge.label} {...badge} />
            ))}
          </HStack>
          <HStack gap="md" align="flex-end" justify="space-between">
            <VStack style={styles.plate}>
              <NumberPlate registration={vehicle.registration} />
            </VStack>
            <VehicleDrawing vehicle={vehicle} width={210} />
          </HStack>
        </LinearGradient>
        <VStack gap="md" style={styles.details}>
          <HStack gap="sm">
            <VStack flex={1}>
              <Text variant="cardTitle">{name}</Text>
              <Text variant="caption" color="textMuted">
                {formatSummary(vehicle)}
              </Text>
            </VStack>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </HStack>
          <HStack gap="md" align="flex-start" canWrap>
            {deadlines.map((deadline) => (
              <DeadlineCountdown key={deadline.label} deadline={deadline} />
            ))}
          </HStack>
          {nextService && (
            <HStack gap="sm">
              <Icon name="build-outline" size={16} color={toneColors[nextService.tone].foreground} />
              <Text variant="captionStrong" color={toneColors[nextService.tone].foreground}>
                {nextService.label}
              </Text>
            </HStack>
          )}
        </VStack>
      </Touchable>
      <VehicleShortcuts vehicle={vehicle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radii.vehicleCard },
  picture: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.xs },
  plate: { marginBottom: spacing.sm },
  details: { padding: spacing.lg, paddingTop: spacing.md },
});
