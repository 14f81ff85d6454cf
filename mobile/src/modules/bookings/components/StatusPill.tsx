import type { BookingStatus } from '@tickover/contracts/bookings';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components/ui';
import type { Tone } from '../../../constants/theme';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'info',
  unanswered: 'warning',
  expired: 'neutral',
  confirmed: 'success',
  completed: 'success',
  declined: 'error',
  cancelled: 'neutral',
};

export function StatusPill({ status }: { status: BookingStatus }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'statuses' });
  return <Pill tone={STATUS_TONES[status]} label={t(status)} />;
}
