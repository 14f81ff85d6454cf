import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '../common';
import type { BookingSlot } from './schemas';

/** `2027-01-12` → `Tue 12 Jan 2027` */
export function formatSlotDate(date: IsoDate): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

/** `Tue 12 Jan 2027 at 09:00` */
export function formatSlot({ date, time }: Pick<BookingSlot, 'date' | 'time'>): string {
  return `${formatSlotDate(date)} at ${time}`;
}
