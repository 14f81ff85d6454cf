import { countDaysBetween, type IsoDate } from '@tickover/contracts/common';
import { calculateAnnualMileage, DAYS_PER_YEAR, type MileageReading } from '@tickover/contracts/vehicles';
import { and, desc, eq, gt, gte, lte, sql, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { VehicleRow } from '../vehicles/tables';
import { mileageReadings } from './tables';

/** About the average for a UK car. Used until the readings span three months. */
const DEFAULT_ANNUAL_MILEAGE = 7_000;

const readingColumns = { date: mileageReadings.date, mileage: mileageReadings.mileage };
const isVehicleReading = eq(mileageReadings.vehicleId, sql.placeholder('vehicleId'));

export interface MileageTrend {
  newestReading: MileageReading;
  milesPerDay: number;
}

export function getRegistrationReading(vehicle: VehicleRow): MileageReading {
  return { date: vehicle.firstRegistered ?? `${vehicle.year}-01-01`, mileage: 0 };
}

function selectNewestReading(database: Queryable, maxDate: SQLWrapper) {
  return database
    .select(readingColumns)
    .from(mileageReadings)
    .where(and(isVehicleReading, lte(mileageReadings.date, maxDate)))
    .orderBy(desc(mileageReadings.date), desc(mileageReadings.mileage))
    .limit(1);
}

const getNewestReadingQuery = definePreparedQuery((database) =>
  selectNewestReading(database, sql.placeholder('maxDate')).prepare('find_newest_reading'),
);

export async function findNewestReading(
  database: Queryable,
  vehicleId: string,
  maxDate: IsoDate,
): Promise<MileageReading | undefined> {
  const [reading] = await getNewestReadingQuery(database).execute({ vehicleId, maxDate });
  return reading;
}

const getNextReadingQuery = definePreparedQuery((database) =>
  database
    .select(readingColumns)
    .from(mileageReadings)
    .where(
      and(
        isVehicleReading,
        gt(mileageReadings.date, sql.placeholder('afterDate')),
        gte(mileageReadings.mileage, sql.placeholder('minMileage')),
      ),
    )
    .orderBy(mileageReadings.date, mileageReadings.mileage)
    .limit(1)
    .prepare('find_next_reading'),
);

/** The oldest reading after `afterDate` that shows at least `minMileage`. */
export async function findNextReading(
  database: Queryable,
  vehicleId: string,
  afterDate: IsoDate,
  minMileage = 0,
): Promise<MileageReading | undefined> {
  const [reading] = await getNextReadingQuery(database).execute({ vehicleId, afterDate, minMileage });
  return reading;
}

const getTrendReadingsQuery = definePreparedQuery((database) => {
  const newest = selectNewestReading(database, sql.placeholder('maxDate')).as('newest');
  const earlier = selectNewestReading(database, sql`${newest.date} - interval '1 year'`).as('earlier');
  return database
    .select()
    .from(newest)
    .leftJoinLateral(earlier, sql`true`)
    .prepare('find_trend_readings');
});

/** The newest reading up to `date`, and the rate over the year or more before it. */
export async function getMileageTrend(
  database: Queryable,
  vehicle: VehicleRow,
  date: IsoDate,
): Promise<MileageTrend> {
  const registrationReading = getRegistrationReading(vehicle);
  const [readings] = await getTrendReadingsQuery(database).execute({ vehicleId: vehicle.id, maxDate: date });
  const newestReading = readings?.newest ?? registrationReading;
  const annualMileage = calculateAnnualMileage([readings?.earlier ?? registrationReading, newestReading]);
  return { newestReading, milesPerDay: (annualMileage ?? DEFAULT_ANNUAL_MILEAGE) / DAYS_PER_YEAR };
}

/** Interpolates between the readings on either side of `date`, or projects from the newest one. */
export async function estimateMileageOn(
  database: Queryable,
  vehicle: VehicleRow,
  date: IsoDate,
): Promise<number> {
  const { newestReading: previous, milesPerDay: trendMilesPerDay } = await getMileageTrend(
    database,
    vehicle,
    date,
  );
  if (date <= previous.date) return previous.mileage;

  const next = await findNextReading(database, vehicle.id, date, previous.mileage);
  const milesPerDay = next
    ? (next.mileage - previous.mileage) / countDaysBetween(previous.date, next.date)
    : trendMilesPerDay;
  return Math.round(previous.mileage + milesPerDay * countDaysBetween(previous.date, date));
}
