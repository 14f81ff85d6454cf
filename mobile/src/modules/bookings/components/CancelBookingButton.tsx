import type { Booking } from '@tickover/contracts/bookings';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useCancelBooking } from '../hooks/useBookings';

export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'cancel' });
  const { showSuccess, showError } = useFeedback();
  const cancelBooking = useCancelBooking(booking.id);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      icon: 'calendar-outline',
      title: t('title'),
      message: t('message', { garage: booking.provider.name }),
      confirmLabel: t('confirm'),
      cancelLabel: t('keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    // A success unmounts this button, after which `mutate` would not call its callbacks.
    await cancelBooking.mutateAsync();
    showSuccess(t('done'));
  }

  return (
    <Button
      variant="destructiveText"
      label={t('action')}
      isLoading={cancelBooking.isPending}
      onPress={() => void confirmCancellation().catch(showError)}
    />
  );
}
