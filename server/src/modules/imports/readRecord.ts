import {
  convertKilometresToMiles,
  mileageSchema,
  notesSchema,
  sumBy,
  type IsoDate,
} from '@tickover/contracts/common';
import { fuelQuantitySchema, LITRES_PER_UK_GALLON } from '@tickover/contracts/fuel';
import type { ImportSettings } from '@tickover/contracts/imports';
import {
  CATEGORY_LABELS,
  costSchema,
  garageSchema,
  isFuelCategory,
  type ExpenseCategory,
  type FixedAdvisory,
  type RecordCategory,
} from '@tickover/contracts/records';

import { parseDate } from '../../utils/parseDate';
import { toRecordFields, type RecordFields } from '../records/mappers';
import { findCategory } from './cells/parseWords';
import { findWorkItems, parseWorkItems } from './cells/parseWorkItems';
import type { NumberField, RowReader } from './RowReader';

const LITRES_PER_GALLON = { ukGallons: LITRES_PER_UK_GALLON, usGallons: 3.785411784 };
/** A unit price with no symbol is in pence from this value, and in pounds below it. */
const MIN_PRICES_PENCE = { litres: 20, ukGallons: 20, usGallons: 20, kwh: 2 };
/** Bought by the litre, but not fuel. */
const OTHER_FLUID_PATTERN =
  /^(ad ?blue|(engine )?oil|screen ?wash|coolant|antifreeze)( change| top[- ]?up)?$/i;

export interface RecordContext {
  settings: ImportSettings;
  today: IsoDate;
  /** The app's own export is read back exactly, with no rule for hand-typed values. */
  isOwnExport: boolean;
  isFuelLog: boolean;
  /** False when the file marks its full fills, so that an unmarked one is partial. */
  isFullByDefault: boolean;
  advisoriesByLabel: Map<string, FixedAdvisory>;
}

interface Quantity {
  amount: number;
  unit: ImportSettings['quantityUnit'];
}

/** Rounds half up on the decimal value: 1.005 pounds is 101 pence, although 1.005 * 100 is below 100.5. */
function convertPoundsToPence(pounds: number): number {
  return Math.round(Number(`${pounds}e2`));
}

/** `toFixed` removes the product's floating-point error, which would round a half penny down. */
function multiplyPrice(amount: number, unitPricePence: number): number {
  return Math.round(Number((amount * unitPricePence).toFixed(6)));
}

function readDate(reader: RowReader, { settings, today, isOwnExport }: RecordContext): IsoDate | null {
  const text = reader.readText('date');
  if (text === '') return reader.reportProblem('missing', 'date');

  const date = parseDate(text, settings.dateOrder);
  if (date === null) return reader.reportProblem('invalidDate', 'date');
  return date > today && !isOwnExport ? reader.reportProblem('futureDate', 'date') : date;
}

function readMileage(reader: RowReader, { settings, isOwnExport }: RecordContext): number | null {
  // No odometer shows three decimals, so the separator of `47,671` or `47.671` groups thousands.
  const reading = reader.readNumber('mileage', reader.readText('mileage').includes(',') ? 'point' : 'comma');
  // Other apps write 0 for an unknown reading.
  if (reading === null || (reading.value === 0 && !isOwnExport)) return null;

  const isKilometres =
    reading.unit === '' ? settings.distanceUnit === 'kilometres' : reading.unit.startsWith('km');
  const miles = isKilometres ? convertKilometresToMiles(reading.value) : reading.value;
  return reader.validateValue(Math.round(miles), mileageSchema, 'mileage');
}

/** For values below 1,000, in which the separator of `8,331` or `8.331` is the decimal one. */
function readSmallNumber(reader: RowReader, field: NumberField) {
  return reader.readNumber(field, reader.readText(field).includes(',') ? 'comma' : 'point');
}

/** Adds up the cost columns, of which there are several when parts and labour have no total. */
function readCostPence(reader: RowReader, { decimalSeparator }: ImportSettings): number | null {
  const costs = reader
    .readCells('cost')
    .flatMap((text) => reader.readNumber('cost', decimalSeparator, text) ?? []);
  if (costs.length === 0) return null;
  const totalPence = sumBy(costs, ({ value, unit }) =>
    unit.startsWith('p') ? Math.round(value) : convertPoundsToPence(value),
  );
  return reader.validateValue(totalPence, costSchema, 'cost');
}

function readUnitPricePence(reader: RowReader, quantityUnit: Quantity['unit']): number | null {
  const price = readSmallNumber(reader, 'unitPrice');
  if (!price?.value) return null;
  const isPence =
    price.unit.startsWith('p') ||
    (!price.unit.startsWith('£') && price.value >= MIN_PRICES_PENCE[quantityUnit]);
  return isPence ? price.value : price.value * 100;
}

function readQuantity(reader: RowReader, unit: Quantity['unit'], costPence: number | null): Quantity | null {
  const label = reader.readText('category') || reader.readText('description');
  if (OTHER_FLUID_PATTERN.test(label)) return null;

  const amount = readSmallNumber(reader, 'quantity')?.value;
  if (amount) return { amount, unit };
  const kwh = readSmallNumber(reader, 'kwh')?.value;
  if (kwh) return { amount: kwh, unit: 'kwh' };

  // Parts have unit prices too, so only a row that names no other cost is taken as a fill.
  if (label !== '' && findCategory(label) !== 'fuel') return null;
  const unitPricePence = readUnitPricePence(reader, unit);
  return costPence && unitPricePence
    ? { amount: Number((costPence / unitPricePence).toFixed(2)), unit }
    : null;
}

function readIsFullTank(reader: RowReader, { isFullByDefault }: RecordContext): boolean {
  const text = reader.readText('isFullTank') || reader.readText('isPartialFill');
  if (/^(full|part)/i.test(text)) return /^full/i.test(text);
  return reader.readFlag('isFullTank') ?? (isFullByDefault && !reader.readFlag('isPartialFill'));
}

function readFillAmounts(reader: RowReader, { amount, unit }: Quantity, costPence: number | null) {
  const isGallons = unit === 'ukGallons' || unit === 'usGallons';
  const quantity = isGallons ? Number((amount * LITRES_PER_GALLON[unit]).toFixed(3)) : amount;
  reader.validateValue(quantity, fuelQuantitySchema, reader.readText('kwh') ? 'kwh' : 'quantity');

  const unitPricePence = costPence === null ? readUnitPricePence(reader, unit) : null;
  const derivedCostPence =
    unitPricePence && reader.validateValue(multiplyPrice(amount, unitPricePence), costSchema, 'unitPrice');
  return {
    ...(unit === 'kwh'
      ? { category: 'charging' as const, kwh: quantity }
      : { category: 'fuel' as const, litres: quantity }),
    costGbpPence: costPence ?? derivedCostPence,
  };
}

function readFillDetails(reader: RowReader, context: RecordContext) {
  return {
    isFullTank: readIsFullTank(reader, context),
    hasMissedFill: reader.readFlag('hasMissedFill') ?? false,
    noteLines: [reader.readText('description'), reader.readText('notes')],
  };
}

/** Text that fits no field, such as the type "Parking", is kept in the notes. */
function readExpenseDetails(reader: RowReader, context: RecordContext, category: ExpenseCategory) {
  const typeText = reader.readText('category');
  const description = reader.readText('description');
  const isTypeRedundant = typeText.toLowerCase() === CATEGORY_LABELS[category].toLowerCase();

  const workText = reader.readText('workItems');
  const workItems = parseWorkItems(workText);
  const advisoryLabels = reader.readText('fixedAdvisories').split(/\r?\n/);
  const unknownAdvisoryLabels = advisoryLabels.filter((label) => !context.advisoriesByLabel.has(label));

  return {
    category,
    workItems: workItems ?? findWorkItems(description),
    fixedAdvisories: [...new Set(advisoryLabels)].flatMap(
      (label) => context.advisoriesByLabel.get(label) ?? [],
    ),
    noteLines: [
      description,
      isTypeRedundant ? '' : typeText,
      workItems ? '' : workText,
      reader.readText('notes'),
      ...unknownAdvisoryLabels,
    ],
  };
}

function readCategory(reader: RowReader, { defaultCategory }: ImportSettings): RecordCategory {
  const typeText = reader.readText('category');
  if (typeText) return findCategory(typeText) ?? 'other';
  return findCategory(reader.readText('description')) ?? defaultCategory;
}

function hasExpenseNote(reader: RowReader): boolean {
  const category = findCategory(reader.readText('notes'));
  return category !== undefined && !isFuelCategory(category);
}

function readFillOrExpense(reader: RowReader, context: RecordContext) {
  const costGbpPence = readCostPence(reader, context.settings);
  const quantity = readQuantity(reader, context.settings.quantityUnit, costGbpPence);
  if (quantity) {
    return { ...readFillAmounts(reader, quantity, costGbpPence), ...readFillDetails(reader, context) };
  }

  // In a fuel log, a row with a note such as "MOT" may not be a fill.
  if (context.isFuelLog && (costGbpPence === null || hasExpenseNote(reader))) {
    reader.reportProblem('missing', 'quantity');
  }
  const category = readCategory(reader, context.settings);
  if (!isFuelCategory(category)) return { costGbpPence, ...readExpenseDetails(reader, context, category) };
  // A fill needs a quantity or a cost.
  if (costGbpPence === null) return readExpenseDetails(reader, context, 'other');
  return { category, costGbpPence, ...readFillDetails(reader, context) };
}

/** Returns null when the row has a problem, which `reader` then holds. */
export function readRecord(reader: RowReader, context: RecordContext): RecordFields | null {
  const date = readDate(reader, context);
  const mileage = readMileage(reader, context);
  const { noteLines, ...details } = readFillOrExpense(reader, context);
  const garage = reader.validateValue(reader.readText('garage'), garageSchema, 'garage');
  const notes = reader.validateValue(noteLines.filter(Boolean).join('\n'), notesSchema, 'notes');

  if (date === null || reader.problem !== null) return null;
  return toRecordFields({ ...details, date, mileage, garage, notes });
}
