import type { IsoDate } from '@tickover/contracts/common';
import type { OpeningHours } from '@tickover/contracts/providers';

import { toUkDate, toUkTime } from '../../utils/ukTime';

/** A moment of the week on UK clocks. */
export interface WeekTime {
  /** 0 is Monday. */
  weekdayIndex: number;
  /** `HH:mm` */
  time: string;
}

/** The index of `date` in OpeningHours. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function toWeekTime(instant: Date): WeekTime {
  return { weekdayIndex: getWeekdayIndex(toUkDate(instant)), time: toUkTime(instant) };
}

export function isOpenAt(openingHours: OpeningHours, { weekdayIndex, time }: WeekTime): boolean {
  const previousDay = openingHours.at(weekdayIndex - 1);
  if (previousDay && previousDay.closes < previousDay.opens && time < previousDay.closes) return true;

  const day = openingHours[weekdayIndex];
  if (!day || time < day.opens) return false;
  return time < day.closes || day.closes < day.opens;
}
