import type { BookingSlot } from '@tickover/contracts/bookings';
import { addDaysToDate, type IsoDate } from '@tickover/contracts/common';
import { getWeekdayIndex, type OpeningHours, type OpeningPeriod } from '@tickover/contracts/providers';
import { addMinutes } from 'date-fns/addMinutes';

import { toUkDate, toUkInstant } from '../../utils/ukTime';
import { listBankHolidays } from './workingDays';

const BOOKABLE_DAY_COUNT = 60;
/** Later than the clocks ever change, so all of a day's slots have one UTC offset. */
const FIRST_SLOT_HOUR = 6;
const LAST_SLOT_HOUR = 20;

function formatSlotTime(hour: number, minuteText: string): string {
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Slots last an hour, start at the opening time and end by the closing time. */
function listDaySlots(date: IsoDate, { opens, closes }: OpeningPeriod): BookingSlot[] {
  const firstHourInstant = toUkInstant(date, FIRST_SLOT_HOUR);
  const minuteText = opens.slice(-2);
  const closingTime = closes < opens ? '24:00' : closes;

  const slots: BookingSlot[] = [];
  for (let hour = FIRST_SLOT_HOUR; hour <= LAST_SLOT_HOUR; hour += 1) {
    const time = formatSlotTime(hour, minuteText);
    if (time < opens || formatSlotTime(hour + 1, minuteText) > closingTime) continue;

    const instant = addMinutes(firstHourInstant, (hour - FIRST_SLOT_HOUR) * 60 + Number(minuteText));
    slots.push({ slot: instant.toISOString(), date, time });
  }
  return slots;
}

/** Every slot from tomorrow onwards, reserved or not, except on bank holidays. */
export function listSlots(openingHours: OpeningHours, now: Date): BookingSlot[] {
  const today = toUkDate(now);
  const bankHolidays = [now.getUTCFullYear(), now.getUTCFullYear() + 1].flatMap(listBankHolidays);
  const dates = Array.from({ length: BOOKABLE_DAY_COUNT }, (_, index) => addDaysToDate(today, index + 1));

  return dates.flatMap((date) => {
    const period = openingHours[getWeekdayIndex(date)];
    return period && !bankHolidays.includes(date) ? listDaySlots(date, period) : [];
  });
}
