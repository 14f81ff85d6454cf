import type { ImportField, ImportSettings } from '@tickover/contracts/imports';

import { parseDate } from '../../utils/parseDate';
import { detectDecimalSeparator, isAmbiguousNumber } from '../../utils/parseNumber';
import { findCategory } from './cells/parseWords';
import { isBarePriceHeader, normalizeHeader } from './table/headers';
import { hasQuantityField, isFuelLog, listFieldCells, type MappedTable } from './table/table';

/** What a file shows about one setting. */
export interface Detection<Value> {
  value: Value;
  /** `unused`: no cell depends on it. `ambiguous`: `value` is only a proposal, which the user must confirm. */
  status: 'unused' | 'detected' | 'ambiguous';
  example?: string;
}

export type Detections = { [Name in keyof ImportSettings]: Detection<ImportSettings[Name]> };

const QUANTITY_UNIT_PATTERNS: [ImportSettings['quantityUnit'], RegExp][] = [
  ['litres', /\b(l|ltrs?|lit(re|er)s?)\b/],
  ['usGallons', /\bus\b/],
  ['ukGallons', /\b(uk|imp|imperial)\b/],
  ['kwh', /\bkwh\b/],
];

/** `requiredValues` holds each value that some part of the file requires. Without an `example`, nothing is affected. */
function buildDetection<Value>(
  requiredValues: Value[],
  proposal: Value,
  example: string | undefined,
): Detection<Value> {
  const [firstValue, ...otherValues] = new Set(requiredValues);
  const isDetected = firstValue !== undefined && otherValues.length === 0;
  const value = isDetected ? firstValue : proposal;
  if (example === undefined) return { value, status: 'unused' };
  return { value, status: isDetected ? 'detected' : 'ambiguous', example };
}

/** Returns the words of a column's header and first cell, either of which can name its unit. */
function getUnitText(table: MappedTable, field: ImportField): string {
  const [firstCell = ''] = listFieldCells(table, field);
  const header = table.headers[table.fields.indexOf(field)] ?? '';
  return normalizeHeader(`${header} ${firstCell.replace(/\d/g, '')}`);
}

function detectDateOrder(table: MappedTable): Detections['dateOrder'] {
  const requiredValues: ImportSettings['dateOrder'][] = [];
  let example: string | undefined;

  for (const text of new Set(listFieldCells(table, 'date'))) {
    const dayFirstDate = parseDate(text, 'dayFirst');
    const monthFirstDate = parseDate(text, 'monthFirst');
    if (dayFirstDate === monthFirstDate) continue;

    example ??= text;
    if (monthFirstDate === null) requiredValues.push('dayFirst');
    if (dayFirstDate === null) requiredValues.push('monthFirst');
  }
  return buildDetection(requiredValues, 'dayFirst', example);
}

function detectDistanceUnit(table: MappedTable): Detections['distanceUnit'] {
  // Fuelly names its trip column after the unit.
  const text =
    table.format === 'fuelly' ? normalizeHeader(table.headers.join(' ')) : getUnitText(table, 'mileage');
  const [example] = listFieldCells(table, 'mileage');

  if (/\b(kms?|kilomet(re|er)s)\b/.test(text)) return buildDetection(['kilometres'], 'miles', example);
  return buildDetection(/\b(mi|miles|mile?age)\b/.test(text) ? ['miles'] : [], 'miles', example);
}

function detectQuantityUnit(table: MappedTable): Detections['quantityUnit'] {
  const text = getUnitText(table, 'quantity');
  const requiredValues = QUANTITY_UNIT_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([unit]) => unit,
  );
  const [example] = listFieldCells(table, 'quantity');
  return buildDetection(requiredValues, /\bgal/.test(text) ? 'ukGallons' : 'litres', example);
}

function detectPriceField(table: MappedTable, isCostOverridden: boolean): Detections['priceField'] {
  const header = table.headers[table.fields.indexOf('cost')] ?? '';
  const isBarePrice = isBarePriceHeader(header) && !table.fields.includes('unitPrice');
  if (!hasQuantityField(table.fields) || !isBarePrice || isCostOverridden) {
    return { value: 'cost', status: 'unused' };
  }
  if (table.format === 'fuelly') return { value: 'unitPrice', status: 'unused' };
  return buildDetection<ImportSettings['priceField']>([], 'cost', listFieldCells(table, 'cost')[0]);
}

function detectCostSeparator(table: MappedTable): Detections['decimalSeparator'] {
  const numberCells = (['cost', 'quantity', 'kwh', 'unitPrice'] as const).flatMap((field) =>
    listFieldCells(table, field),
  );
  const requiredValues = numberCells.flatMap((text) => detectDecimalSeparator(text) ?? []);
  const detection = buildDetection(
    requiredValues,
    'point',
    listFieldCells(table, 'cost').find(isAmbiguousNumber),
  );
  // Other cells prove a detected separator, so there is nothing for the user to correct.
  return detection.status === 'detected' ? { ...detection, status: 'unused' } : detection;
}

function proposeDefaultCategory(table: MappedTable): ImportSettings['defaultCategory'] {
  if (isFuelLog(table)) return table.fields.includes('quantity') ? 'fuel' : 'charging';
  if (/\b(fuel|petrol|diesel)\b/.test(getUnitText(table, 'cost'))) return 'fuel';
  return table.format === 'lubeLogger' ? 'service' : 'other';
}

function detectDefaultCategory(table: MappedTable): Detections['defaultCategory'] {
  const { fields, rows } = table;
  const value = proposeDefaultCategory(table);
  for (const { cells } of rows) {
    const getCell = (field: ImportField) => cells[fields.indexOf(field)] ?? '';
    const hasCategory =
      getCell('category') || getCell('quantity') || getCell('kwh') || findCategory(getCell('description'));
    if (!hasCategory) return { value, status: 'detected', example: getCell('description') };
  }
  return { value, status: 'unused' };
}

/** Makes `ab12 cde` and `AB12CDE` equal. */
export function normalizeVehicleName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');
}

export function listVehicleNames(table: MappedTable): string[] {
  const names = listFieldCells(table, 'vehicleName');
  return [...new Map(names.map((name) => [normalizeVehicleName(name), name])).values()];
}

export function detectSettings(table: MappedTable, isCostOverridden: boolean): Detections {
  const [firstName = '', ...otherNames] = listVehicleNames(table);
  return {
    vehicleName: { value: firstName, status: otherNames.length > 0 ? 'ambiguous' : 'unused' },
    dateOrder: detectDateOrder(table),
    distanceUnit: detectDistanceUnit(table),
    quantityUnit: detectQuantityUnit(table),
    priceField: detectPriceField(table, isCostOverridden),
    decimalSeparator: detectCostSeparator(table),
    defaultCategory: detectDefaultCategory(table),
  };
}
