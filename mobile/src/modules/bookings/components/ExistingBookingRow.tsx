import { useNavigation } from '@react-navigation/native';
import { formatSlot, isBookingUpcoming } from '@tickover/contracts/bookings';
import { SERVICE_TYPE_LABELS, type ServiceType } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../hooks/useNow';
import { useBookings } from '../hooks/useBookings';

/** Names the vehicle's upcoming booking for `serviceType`, if it has one, so that the work is not booked twice. */
export function ExistingBookingRow({
  vehicleId,
  serviceType,
}: {
  vehicleId: string;
  serviceType?: ServiceType;
}) {
  const { t } = useTranslation('bookings', { keyPrefix: 'existing' });
  const navigation = useNavigation();
  const colors = useColors();
  const now = useNow();
  const booking = useBookings().bookings.find(
    (candidate) =>
      candidate.vehicleId === vehicleId &&
      candidate.serviceType === serviceType &&
      isBookingUpcoming(candidate, now),
  );
  if (!booking) return null;

  const isConfirmed = booking.state === 'confirmed';
  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      <Row
        icon="calendar-outline"
        tone={isConfirmed ? 'success' : 'info'}
        title={t(isConfirmed ? 'confirmed' : 'requested', {
          service: SERVICE_TYPE_LABELS[booking.serviceType],
        })}
        subtitle={formatSlot(booking)}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, borderBottomWidth: 1 },
});
