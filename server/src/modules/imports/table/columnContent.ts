import { parseNumber } from '../../../utils/parseNumber';
import { isBlank } from '../cells/parseWords';
import { listCells, type Table } from './table';

/** No car goes this far on one tank, in miles or kilometres. */
const MAX_TRIP_DISTANCE = 1_500;
/** Two rows can add up by coincidence. */
const MIN_RUNNING_TOTAL_ROWS = 3;
/** A spreadsheet adds unrounded values and saves rounded ones. */
const ROUNDING_TOLERANCE_POUNDS = 0.025;

/** Returns 0 for a cell that is not an amount of money. */
export function parseAmount(text = ''): number {
  const number = parseNumber(text, 'point');
  return number && ['', '£'].includes(number.unit) ? number.value : 0;
}

export function isSameAmount(first: number, second: number): boolean {
  return Math.abs(first - second) < ROUNDING_TOLERANCE_POUNDS;
}

/** True when at least half of the column's values are amounts, which allows for mistyped cells. */
export function hasAmounts(table: Table, columnIndex: number): boolean {
  const cells = listCells(table, columnIndex).filter((cell) => !isBlank(cell));
  return cells.filter((cell) => /^[-£\d.,\s]+$/.test(cell)).length >= cells.length / 2;
}

/** True when the column changes on every row by the amount in another column, oldest or newest first. */
export function hasRunningTotal({ headers, rows }: Table, columnIndex: number): boolean {
  const totalledRows = rows.filter(({ cells }) => parseAmount(cells[columnIndex]) > 0);
  const listAmounts = (index: number) => totalledRows.map(({ cells }) => parseAmount(cells[index]));
  const totals = listAmounts(columnIndex);
  if (new Set(totals).size < MIN_RUNNING_TOTAL_ROWS) return false;

  return headers.some((_, index) => {
    const amounts = listAmounts(index);
    return isCumulativeSum(totals, amounts) || isCumulativeSum(totals.toReversed(), amounts.toReversed());
  });
}

function isCumulativeSum(totals: number[], amounts: number[]): boolean {
  return totals.every(
    (total, index) => index === 0 || isSameAmount(total, (totals[index - 1] ?? 0) + (amounts[index] ?? 0)),
  );
}

function listDistances(table: Table, columnIndex: number): number[] {
  return listCells(table, columnIndex).flatMap(
    (cell) => parseNumber(cell, cell.includes('.') ? 'comma' : 'point')?.value ?? [],
  );
}

export function hasOnlyShortDistances(table: Table, columnIndex: number): boolean {
  return listDistances(table, columnIndex).every((distance) => distance < MAX_TRIP_DISTANCE);
}

/** True when the distances only rise or only fall, as odometer readings do. */
export function hasSortedDistances(table: Table, columnIndex: number): boolean {
  const distances = listDistances(table, columnIndex);
  const changes = distances.map((distance, index) => distance - (distances[index - 1] ?? distance));
  return changes.every((change) => change >= 0) || changes.every((change) => change <= 0);
}
