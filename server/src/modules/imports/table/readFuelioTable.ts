import type { Row } from './readRows';
import type { Table } from './table';

const SECTION_PREFIX = '## ';
/** Indexed by Fuelio's `DistUnit` and `FuelUnit` codes. */
const DISTANCE_HEADERS = ['Odometer (km)', 'Odometer (miles)'];
const QUANTITY_HEADERS = ['Litres', 'US gallons', 'UK gallons'];
const ELECTRICITY_TYPE_PATTERN = /^6\d\d$/;

interface SectionRow {
  rowNumber: number;
  /** Keyed by lower-case header, without its bracketed suffix: `Odo (mi)` is `odo`. */
  values: Partial<Record<string, string>>;
}

function getSectionName({ cells: [firstCell] }: Row): string | null {
  return firstCell?.startsWith(SECTION_PREFIX) ? firstCell.slice(SECTION_PREFIX.length).toLowerCase() : null;
}

function readSection(rows: Row[], name: string): SectionRow[] {
  const startIndex = rows.findIndex((row) => getSectionName(row) === name);
  if (startIndex === -1) return [];

  const endIndex = rows.findIndex((row, index) => index > startIndex && getSectionName(row) !== null);
  const [header, ...dataRows] = rows.slice(startIndex + 1, endIndex === -1 ? undefined : endIndex);
  const keys = header?.cells.map((cell) => cell.replace(/\(.*/s, '').trim().toLowerCase()) ?? [];
  return dataRows.map(({ rowNumber, cells }) => ({
    rowNumber,
    values: Object.fromEntries(keys.map((key, index) => [key, cells[index]])),
  }));
}

export function isFuelioExport(rows: Row[]): boolean {
  return rows.some((row) => getSectionName(row) === 'log');
}

/** Flattens the fills and costs of Fuelio's sectioned export into one table. */
export function readFuelioTable(rows: Row[]): Table {
  const vehicle = readSection(rows, 'vehicle')[0]?.values ?? {};
  const categoryNames = new Map(
    readSection(rows, 'costcategories').map(({ values }) => [values.costtypeid, values.name]),
  );

  const fills = readSection(rows, 'log').map(({ rowNumber, values }): SectionRow => {
    const fuelTypes = [values.fueltype, vehicle[`tank${values.tanknumber ?? 1}type`]];
    const isCharge = fuelTypes.some((fuelType) => ELECTRICITY_TYPE_PATTERN.test(fuelType ?? ''));
    const fillValues = isCharge ? { type: 'Charging', fuel: '', kwh: values.fuel } : { type: 'Fuel' };
    // Fuelio writes 0 for a price that was not entered.
    const cost = Number(values.price) === 0 ? '' : values.price;
    return { rowNumber, values: { ...values, ...fillValues, date: values.data ?? values.date, cost } };
  });

  // Templates and income are not spending.
  const costs = readSection(rows, 'costs')
    .filter(({ values }) => values.istemplate !== '1' && values.isincome !== '1')
    .map(({ rowNumber, values }): SectionRow => ({
      rowNumber,
      values: { ...values, type: categoryNames.get(values.costtypeid) ?? values.costtitle },
    }));

  const headersByKey = {
    date: 'Date',
    odo: DISTANCE_HEADERS[Number(vehicle.distunit)] ?? 'Odometer',
    cost: 'Cost',
    fuel: QUANTITY_HEADERS[Number(vehicle.fuelunit)] ?? 'Fuel amount',
    kwh: 'kWh',
    full: 'Full tank',
    missed: 'Missed fill',
    city: 'Station',
    type: 'Type',
    costtitle: 'Description',
    notes: 'Notes',
  };
  const keys = Object.keys(headersByKey);
  return {
    format: 'fuelio',
    headers: Object.values(headersByKey),
    rows: [...fills, ...costs].map(({ rowNumber, values }) => ({
      rowNumber,
      cells: keys.map((key) => values[key] ?? ''),
    })),
  };
}
