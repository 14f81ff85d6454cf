import { countDaysBetween, roundToTenth, sumBy, type IsoDate } from '@tickover/contracts/common';
import type { CostPeriod, CostSummary } from '@tickover/contracts/costs';
import { DAYS_PER_YEAR } from '@tickover/contracts/vehicles';

import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/connection';
import { toUkDate } from '../../utils/ukTime';
import { estimateMileageOn, findNewestReading } from '../records/mileage';
import { getOwnedVehicle } from '../vehicles/queries';
import type { VehicleRow } from '../vehicles/tables';
import { findFirstCostDate, sumCostsByCategory, sumCostsByMonth } from './queries';

const MIN_DAYS_FOR_AVERAGES = 28;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
  dayCount: number;
}

/** The part of `period` in which the owner was logging costs, or null when it is too short to average. */
function getLoggedRange(
  { from, to }: CostPeriod,
  firstCostDate: IsoDate | null,
  today: IsoDate,
): DateRange | null {
  if (firstCostDate === null) return null;

  const startDate = from !== undefined && from > firstCostDate ? from : firstCostDate;
  const endDate = to !== undefined && to < today ? to : today;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount < MIN_DAYS_FOR_AVERAGES ? null : { startDate, endDate, dayCount };
}

async function estimateDistance(
  database: Queryable,
  vehicle: VehicleRow,
  range: DateRange,
  today: IsoDate,
): Promise<number | null> {
  if (!(await findNewestReading(database, vehicle.id, today))) return null;

  const startMileage = await estimateMileageOn(database, vehicle, range.startDate);
  const endMileage = await estimateMileageOn(database, vehicle, range.endDate);
  return endMileage > startMileage ? endMileage - startMileage : null;
}

export async function loadCostSummary(
  database: Queryable,
  vehicle: VehicleRow,
  period: CostPeriod,
  today: IsoDate,
): Promise<CostSummary> {
  const categories = await sumCostsByCategory(database, vehicle.id, period);
  const months = await sumCostsByMonth(database, vehicle.id, period);
  const totalGbpPence = sumBy(categories, (category) => category.totalGbpPence);
  const range = getLoggedRange(period, await findFirstCostDate(database, vehicle.id), today);
  const distanceMiles = range && (await estimateDistance(database, vehicle, range, today));

  return {
    totalGbpPence,
    categories,
    months,
    monthlyAverageGbpPence: range && Math.round((totalGbpPence / range.dayCount) * DAYS_PER_MONTH),
    distanceMiles,
    costPerMilePence: distanceMiles === null ? null : roundToTenth(totalGbpPence / distanceMiles),
  };
}

export async function getCostSummary(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
  period: CostPeriod,
): Promise<CostSummary> {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  return loadCostSummary(database, vehicle, period, toUkDate(clock.now()));
}
