import { addDaysToDate, addMonthsToDate, countDaysBetween, type IsoDate } from '@tickover/contracts/common';
import { SCHEDULE_TASKS, type ScheduleItem } from '@tickover/contracts/schedule';

import type { Queryable } from '../../database/connection';
import {
  estimateMileageOn,
  findNextReading,
  getMileageTrend,
  getRegistrationReading,
  type MileageTrend,
} from '../records/mileage';
import type { VehicleRow } from '../vehicles/tables';
import { listScheduleItems, type RecordedItemRow } from './queries';

/** The last date that the API accepts. A vehicle that is not driven reaches no mileage before it. */
const MAX_DUE_DATE = '2099-12-31';

interface ScheduleScope {
  database: Queryable;
  vehicle: VehicleRow;
  trend: MileageTrend;
}

type LastDone = Pick<ScheduleItem, 'lastDoneSource' | 'lastDoneDate' | 'lastDoneMileage'>;

function getLastDone(vehicle: VehicleRow, item: RecordedItemRow): LastDone {
  const { lastRecord: record, baselineDate, baselineMileage } = item;
  if (record && (baselineDate === null || record.date >= baselineDate)) {
    return { lastDoneSource: 'record', lastDoneDate: record.date, lastDoneMileage: record.mileage };
  }
  if (baselineDate !== null) {
    return { lastDoneSource: 'baseline', lastDoneDate: baselineDate, lastDoneMileage: baselineMileage };
  }
  const { date, mileage } = getRegistrationReading(vehicle);
  return { lastDoneSource: 'registration', lastDoneDate: date, lastDoneMileage: mileage };
}

function projectDueDate({ newestReading, milesPerDay }: MileageTrend, dueMileage: number): IsoDate {
  const remainingDays = Math.ceil((dueMileage - newestReading.mileage) / milesPerDay);
  return addDaysToDate(
    newestReading.date,
    Math.min(remainingDays, countDaysBetween(newestReading.date, MAX_DUE_DATE)),
  );
}

async function getMileageDeadline(
  { database, vehicle, trend }: ScheduleScope,
  { lastDoneDate, lastDoneMileage }: LastDone,
  intervalMiles: number,
): Promise<{ dueMileage: number; dueDate: IsoDate }> {
  const startMileage = lastDoneMileage ?? (await estimateMileageOn(database, vehicle, lastDoneDate));
  const dueMileage = startMileage + intervalMiles;
  // A baseline is not among the readings, and can be newer than all of them.
  const newestReading =
    lastDoneDate >= trend.newestReading.date
      ? { date: lastDoneDate, mileage: startMileage }
      : trend.newestReading;
  if (newestReading.mileage < dueMileage) {
    return { dueMileage, dueDate: projectDueDate({ ...trend, newestReading }, dueMileage) };
  }

  // The day before the first reading that reached dueMileage: overdue at once, and unmoved by later readings.
  const firstReading =
    (await findNextReading(database, vehicle.id, lastDoneDate, dueMileage)) ?? newestReading;
  return { dueMileage, dueDate: addDaysToDate(firstReading.date, -1) };
}

function getCalendarDueDate(lastDoneDate: IsoDate, intervalMonths: number | null): IsoDate {
  const dueDate = intervalMonths === null ? MAX_DUE_DATE : addMonthsToDate(lastDoneDate, intervalMonths);
  return dueDate < MAX_DUE_DATE ? dueDate : MAX_DUE_DATE;
}

async function deriveScheduleItem(scope: ScheduleScope, item: RecordedItemRow): Promise<ScheduleItem> {
  const { task, intervalMonths, intervalMiles, baselineDate, baselineMileage } = item;
  const lastDone = getLastDone(scope.vehicle, item);
  const calendarDueDate = getCalendarDueDate(lastDone.lastDoneDate, intervalMonths);
  const mileageDeadline =
    intervalMiles === null ? null : await getMileageDeadline(scope, lastDone, intervalMiles);
  const isDueByMileage =
    mileageDeadline !== null && (intervalMonths === null || mileageDeadline.dueDate < calendarDueDate);

  return {
    task,
    intervalMonths,
    intervalMiles,
    baselineDate,
    baselineMileage,
    ...lastDone,
    dueDate: isDueByMileage ? mileageDeadline.dueDate : calendarDueDate,
    dueMileage: mileageDeadline?.dueMileage ?? null,
    isDueByMileage,
  };
}

/** Derives each item's deadline from the records and readings up to `today`. The earliest comes first. */
export async function loadSchedule(
  database: Queryable,
  vehicle: VehicleRow,
  today: IsoDate,
): Promise<ScheduleItem[]> {
  const rows = await listScheduleItems(database, vehicle.id, today);
  if (rows.length === 0) return [];

  const scope = { database, vehicle, trend: await getMileageTrend(database, vehicle, today) };
  const items: ScheduleItem[] = [];
  for (const row of rows) items.push(await deriveScheduleItem(scope, row));

  return items.sort(
    (first, second) =>
      first.dueDate.localeCompare(second.dueDate) ||
      SCHEDULE_TASKS.indexOf(first.task) - SCHEDULE_TASKS.indexOf(second.task),
  );
}
