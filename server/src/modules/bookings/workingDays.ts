import { addDaysToDate, type IsoDate } from '@tickover/contracts/common';
import { getWeekdayIndex } from '@tickover/contracts/providers';

import { toUkDate, toUkInstant } from '../../utils/ukTime';

const SATURDAY_INDEX = 5;
const END_OF_WORKING_DAY_HOUR = 17;

/** Gauss's algorithm, with its constants for 1900 to 2099. */
function getEasterSunday(year: number): IsoDate {
  const daysToFullMoon = (19 * (year % 19) + 24) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * daysToFullMoon + 5) % 7;
  const correctionDays = daysToFullMoon >= 28 && daysToSunday === 6 ? -7 : 0;
  return addDaysToDate(`${year}-03-22`, daysToFullMoon + daysToSunday + correctionDays);
}

/** The first date from `date` onwards that satisfies `predicate`. */
function findFirstDate(date: IsoDate, predicate: (date: IsoDate) => boolean): IsoDate {
  return predicate(date) ? date : findFirstDate(addDaysToDate(date, 1), predicate);
}

function isMonday(date: IsoDate): boolean {
  return getWeekdayIndex(date) === 0;
}

function isWeekday(date: IsoDate): boolean {
  return getWeekdayIndex(date) < SATURDAY_INDEX;
}

/** The regular bank holidays of England and Wales, with the substitute of each that falls at a weekend. */
export function listBankHolidays(year: number): IsoDate[] {
  const easterSunday = getEasterSunday(year);
  const christmasHoliday = findFirstDate(`${year}-12-25`, isWeekday);
  const holidays = [
    `${year}-01-01`,
    findFirstDate(`${year}-01-01`, isWeekday),
    addDaysToDate(easterSunday, -2),
    addDaysToDate(easterSunday, 1),
    findFirstDate(`${year}-05-01`, isMonday),
    findFirstDate(`${year}-05-25`, isMonday),
    findFirstDate(`${year}-08-25`, isMonday),
    `${year}-12-25`,
    `${year}-12-26`,
    christmasHoliday,
    findFirstDate(addDaysToDate(christmasHoliday, 1), isWeekday),
  ];
  return [...new Set(holidays)];
}

function isWorkingDay(date: IsoDate): boolean {
  return isWeekday(date) && !listBankHolidays(new Date(date).getUTCFullYear()).includes(date);
}

function getNextWorkingDay(date: IsoDate): IsoDate {
  return findFirstDate(addDaysToDate(date, 1), isWorkingDay);
}

/** The end of the second working day after `requestedAt`. */
export function getResponseDueAt(requestedAt: Date): Date {
  return toUkInstant(getNextWorkingDay(getNextWorkingDay(toUkDate(requestedAt))), END_OF_WORKING_DAY_HOUR);
}
