import { useNavigation } from '@react-navigation/native';
import type { Booking, BookingStatus } from '@tickover/contracts/bookings';
import { useTranslation } from 'react-i18next';

import type { Action, IconName } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { getRecordPrefill } from '../services/getRecordPrefill';
import { useStartBooking } from './useStartBooking';

/** What the owner should do about `booking`, or null when there is nothing to do. */
export function useNextAction(booking: Booking, status: BookingStatus): (Action & { icon: IconName }) | null {
  const { t } = useTranslation('bookings', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const { callNumber } = useLinks();
  const startBooking = useStartBooking();
  const { vehicleId, serviceType } = booking;
  const vehicle = useVehicle(vehicleId);
  const { phone } = booking.provider;

  if (status === 'unanswered' && phone !== null) {
    return { icon: 'call', label: t('call'), onPress: () => callNumber(phone) };
  }
  if (vehicle && status === 'completed' && !booking.hasRecord) {
    const openRecordForm = () =>
      navigation.navigate('RecordForm', { vehicleId, prefill: getRecordPrefill(booking) });
    return { icon: 'add', label: t('addRecord'), onPress: openRecordForm };
  }
  if (vehicle && (booking.state === 'cancelled' || status === 'expired')) {
    return {
      icon: 'calendar-outline',
      label: t('rebook'),
      onPress: () => startBooking(vehicleId, serviceType),
    };
  }
  return null;
}
