import { BookingDetailScreen } from './BookingDetailScreen';
import { BookingFormScreen } from './BookingFormScreen';
import { BookingsScreen } from './BookingsScreen';

export const bookingScreens = {
  Bookings: BookingsScreen,
  BookingDetail: BookingDetailScreen,
  BookingForm: BookingFormScreen,
};
