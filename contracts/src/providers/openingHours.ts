import type { IsoDate } from '../common';
import type { OpeningHours } from './schemas';

/** A moment of the week on UK clocks. */
export interface WeekTime {
  weekdayIndex: number;
  /** `HH:mm` */
  time: string;
}

/** The index of `date` in OpeningHours: 0 for a Monday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function isOpenAt(openingHours: OpeningHours, { weekdayIndex, time }: WeekTime): boolean {
  const previousDay = openingHours.at(weekdayIndex - 1);
  if (previousDay && previousDay.closes < previousDay.opens && time < previousDay.closes) return true;

  const day = openingHours[weekdayIndex];
  if (!day || time < day.opens) return false;
  return time < day.closes || day.closes < day.opens;
}
