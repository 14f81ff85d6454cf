import { useNavigation } from '@react-navigation/native';
import { isBookingUpcoming, type Booking } from '@tickover/contracts/bookings';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  Header,
  ListHeader,
  MessageState,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  SectionLabel,
  useContentPadding,
  VirtualList,
  VStack,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { BookingCard } from '../components/BookingCard';
import { useBookings } from '../hooks/useBookings';

/** Upcoming bookings are earliest first, and the rest latest first. */
function groupBookings(bookings: Booking[], now: Date) {
  const sortedBookings = [...bookings].sort(
    (first, second) => Date.parse(first.slot) - Date.parse(second.slot),
  );
  return {
    upcoming: sortedBookings.filter((booking) => isBookingUpcoming(booking, now)),
    past: sortedBookings.filter((booking) => !isBookingUpcoming(booking, now)).reverse(),
  };
}

function NoBookings() {
  const { t } = useTranslation('bookings', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const openServices = () => navigation.navigate('MainTabs', { screen: 'Services' }, { pop: true });
  return (
    <MessageState
      icon="calendar-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('findGarage'), onPress: openServices }}
    />
  );
}

export function BookingsScreen() {
  const { t } = useTranslation('bookings');
  const { bookings, query } = useBookings();
  const now = useNow();
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh(query.refetch);
  const { upcoming, past } = groupBookings(bookings, now);

  return (
    <Screen>
      <Header title={t('title')} />
      {bookings.length > 0 ? (
        <VirtualList
          data={[...upcoming, ...past]}
          keyExtractor={({ id }) => id}
          renderItem={({ item: booking }) => (
            <VStack gap="md">
              {booking === upcoming[0] && <SectionLabel>{t('list.upcoming')}</SectionLabel>}
              {booking === past[0] && <SectionLabel>{t('list.past')}</SectionLabel>}
              <BookingCard booking={booking} now={now} />
            </VStack>
          )}
          ListHeaderComponent={
            <ListHeader>
              <OfflineNotice error={query.error} />
            </ListHeader>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {query.data ? <NoBookings /> : <QueryState query={query} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
