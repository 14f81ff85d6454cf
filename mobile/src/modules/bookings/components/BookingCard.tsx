import { useNavigation } from '@react-navigation/native';
import { formatSlot, formatSlotDate, getBookingStatus, type Booking } from '@tickover/contracts/bookings';
import { SERVICE_TYPE_LABELS } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, HStack, Icon, NumberPlate, Text, Touchable, VStack } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNextAction } from '../hooks/useNextAction';
import { StatusPill } from './StatusPill';

export function BookingCard({ booking, now }: { booking: Booking; now: Date }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const colors = useColors();
  const status = getBookingStatus(booking, now);
  const action = useNextAction(booking, status);
  const service = SERVICE_TYPE_LABELS[booking.serviceType];
  const [, day, month] = formatSlotDate(booking.date).split(' ');

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={[service, booking.provider.name, formatSlot(booking), t(`statuses.${status}`)].join(', ')}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.summary}
      >
        <HStack gap="md">
          <VStack align="center" style={[styles.dateTile, { backgroundColor: colors.tint }]}>
            <Text variant="captionStrong" color="primary">
              {month}
            </Text>
            <Text variant="title" color="heading" maxFontSizeMultiplier={1.4}>
              {day}
            </Text>
          </VStack>
          <VStack flex={1}>
            <Text variant="cardTitle">{service}</Text>
            <Text color="textSecondary">{booking.provider.name}</Text>
            <Text variant="caption" color="textMuted">
              {formatSlot(booking)}
            </Text>
          </VStack>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </HStack>
        <HStack gap="sm" justify="space-between" canWrap>
          <NumberPlate registration={booking.vehicle.registration} />
          <StatusPill status={status} />
        </HStack>
      </Touchable>
      {status === 'unanswered' && <Text color="textSecondary">{t('explanations.unanswered')}</Text>}
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { gap: spacing.md },
  dateTile: { minWidth: 56, padding: 6, borderRadius: radii.control },
});
