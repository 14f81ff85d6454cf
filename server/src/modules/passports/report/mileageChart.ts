import { countDaysBetween, formatDate, formatMiles } from '@tickover/contracts/common';
import { findMileageDrop, type MileageReading } from '@tickover/contracts/vehicles';

import type { Chart } from './model';

const AXIS_STEP_MILES = 20_000;
/** The distance at which two year labels stay apart on a narrow phone. */
const MIN_LABEL_GAP_PERCENT = 19;

function toPercent(amount: number, total: number): number {
  return Math.round((1_000 * amount) / total) / 10;
}

function removeOverlappingLabels(labels: Chart['yearLabels']): Chart['yearLabels'] {
  const keptLabels: Chart['yearLabels'] = [];
  for (const label of labels.toReversed()) {
    const [nextLabel] = keptLabels;
    if (!nextLabel || nextLabel.x - label.x >= MIN_LABEL_GAP_PERCENT) keptLabels.unshift(label);
  }
  return keptLabels;
}

/** Returns undefined unless `readings` (oldest first) span two dates. */
export function buildMileageChart(readings: MileageReading[]): Chart | undefined {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || first.date === last.date) return undefined;

  const highestMileage = Math.max(1, ...readings.map(({ mileage }) => mileage));
  const axisMaximum = Math.ceil(highestMileage / AXIS_STEP_MILES) * AXIS_STEP_MILES;
  const dayCount = countDaysBetween(first.date, last.date);
  const getX = (date: string) => toPercent(countDaysBetween(first.date, date), dayCount);
  const getY = (mileage: number) => toPercent(axisMaximum - mileage, axisMaximum);
  const describeReading = ({ mileage, date }: MileageReading) =>
    `${formatMiles(mileage)} on ${formatDate(date)}`;
  const drop = findMileageDrop(readings);

  return {
    summary: `Mileage at each MOT, from ${describeReading(first)} to ${describeReading(last)}`,
    gridlines: [0, axisMaximum / 2, axisMaximum].map((mileage) => ({
      y: getY(mileage),
      label: mileage === 0 ? '0' : `${mileage / 1_000}k`,
    })),
    yearLabels: removeOverlappingLabels(
      readings.map(({ date }) => ({ x: getX(date), label: date.slice(0, 4) })),
    ),
    points: readings.map((reading) => ({
      x: getX(reading.date),
      y: getY(reading.mileage),
      tone: reading === drop?.current ? 'error' : 'info',
    })),
  };
}
