import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatSlot, getBookingStatus, isBookingUpcoming, type Booking } from '@tickover/contracts/bookings';
import { SERVICE_TYPE_LABELS } from '@tickover/contracts/providers';
import { getVehicleName } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DetailRow,
  Header,
  HeroCard,
  HStack,
  Notice,
  NumberPlate,
  OfflineNotice,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  Text,
  VStack,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { ContactRows } from '../../providers/components/ContactRows';
import { formatServicePrice } from '../../providers/services/describeResults';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { CancelBookingButton } from '../components/CancelBookingButton';
import { MotTimingNotice } from '../components/MotTimingNotice';
import { STATUS_TONES, StatusPill } from '../components/StatusPill';
import { useBookings } from '../hooks/useBookings';
import { useNextAction } from '../hooks/useNextAction';

function RequestRows({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'detail' });
  const { priceGbpPence, contactPhone, notes } = booking;
  return (
    <RowGroup>
      <DetailRow label={t('car')} value={getVehicleName(booking.vehicle)} />
      {priceGbpPence !== null && <DetailRow label={t('price')} value={formatServicePrice(priceGbpPence)} />}
      <DetailRow label={t('name')} value={booking.contactName} />
      {contactPhone !== null && <DetailRow label={t('phone')} value={contactPhone} />}
      {notes !== '' && <DetailRow label={t('notes')} value={notes} />}
    </RowGroup>
  );
}

interface BookingDetailProps {
  booking: Booking;
  isNew: boolean;
  onRefresh: () => Promise<unknown>;
}

function BookingDetail({ booking, isNew, onRefresh }: BookingDetailProps) {
  const { t } = useTranslation(['bookings', 'common']);
  const navigation = useNavigation();
  const now = useNow();
  const motDue = useVehicle(booking.vehicleId)?.motDue ?? null;
  const status = getBookingStatus(booking, now);
  const isUpcoming = isBookingUpcoming(booking, now);

  const doneAction = {
    label: t('common:actions.done'),
    onPress: () => navigation.dispatch(StackActions.popToTop()),
  };
  const mainAction = useNextAction(booking, status) ?? (isNew ? doneAction : null);
  const isRecorded = status === 'completed' && booking.hasRecord;
  const explanation = t(isRecorded ? 'detail.recorded' : `explanations.${status}`);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OfflineNotice />
        <HeroCard>
          <HStack gap="sm" justify="space-between" canWrap>
            <NumberPlate registration={booking.vehicle.registration} />
            <StatusPill status={status} />
          </HStack>
          <VStack gap="xs">
            <Text role="heading" variant="title" color="onGradient">
              {SERVICE_TYPE_LABELS[booking.serviceType]}
            </Text>
            <Text variant="cardTitle" color="onGradientAccent">
              {formatSlot(booking)}
            </Text>
            <Text color="onGradientSecondary">{booking.provider.name}</Text>
          </VStack>
        </HeroCard>
        {isNew && status === 'requested' ? (
          <Notice tone="success" title={t('detail.sent')} message={explanation} />
        ) : (
          <Notice tone={STATUS_TONES[status]} message={explanation} />
        )}
        {isUpcoming && booking.serviceType === 'mot' && motDue !== null && (
          <MotTimingNotice date={booking.date} motDue={motDue} />
        )}
        <ContactRows provider={booking.provider} />
        <SectionLabel>{t('detail.details')}</SectionLabel>
        <RequestRows booking={booking} />
        {isUpcoming && <CancelBookingButton booking={booking} />}
      </ScrollContent>
      {mainAction && (
        <ActionBar>
          <Button {...mainAction} />
        </ActionBar>
      )}
    </>
  );
}

export function BookingDetailScreen({ route }: StaticScreenProps<{ bookingId: string; isNew?: boolean }>) {
  const { bookingId, isNew = false } = route.params;
  const { t } = useTranslation('bookings');
  const { bookings, query } = useBookings();
  const booking = bookings.find(({ id }) => id === bookingId);

  return (
    <Screen>
      <Header title={t('detail.title')} />
      {booking ? (
        <BookingDetail booking={booking} isNew={isNew} onRefresh={query.refetch} />
      ) : (
        <ScrollContent>
          <QueryState query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}
