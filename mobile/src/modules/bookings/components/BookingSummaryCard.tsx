import { useNavigation } from '@react-navigation/native';
import { getBookingStatus, type Booking } from '@tickover/contracts/bookings';
import { formatDayAndMonth } from '@tickover/contracts/common';
import { SERVICE_TYPE_LABELS } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { getRecordPrefill } from '../services/getRecordPrefill';
import { STATUS_TONES } from './StatusPill';

interface BookingSummaryCardProps {
  /** One of `useOpenBookings`. */
  booking: Booking;
  title: string;
  /** Keeps the error icon, because a booking does not make overdue work less urgent. */
  isOverdue?: boolean;
}

export function BookingSummaryCard({ booking, title, isOverdue = false }: BookingSummaryCardProps) {
  const { t } = useTranslation('bookings', { keyPrefix: 'summary' });
  const navigation = useNavigation();
  const status = getBookingStatus(booking, useNow());
  const service = SERVICE_TYPE_LABELS[booking.serviceType];
  const date = formatDayAndMonth(booking.date);

  if (status === 'completed') {
    const params = { vehicleId: booking.vehicleId, prefill: getRecordPrefill(booking) };
    return (
      <PromptCard
        icon="build-outline"
        title={title}
        message={t('completed', { service, date })}
        action={{
          label: t('addRecord'),
          accessibilityLabel: t('addRecordLabel', { service }),
          onPress: () => navigation.navigate('RecordForm', params),
        }}
      />
    );
  }

  return (
    <PromptCard
      icon={isOverdue ? 'warning-outline' : 'calendar-outline'}
      tone={isOverdue ? 'error' : STATUS_TONES[status]}
      title={title}
      message={t(status === 'confirmed' ? 'confirmed' : 'requested', { service, date, time: booking.time })}
      action={{
        label: t('view'),
        accessibilityLabel: t('viewLabel', { service }),
        onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
      }}
    />
  );
}
