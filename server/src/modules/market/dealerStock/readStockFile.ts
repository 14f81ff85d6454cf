import { normalizeRegistration } from '@tickover/contracts/vehicles';

import { parseDate } from '../../../utils/parseDate';
import { readCsvRows } from '../../../utils/readCsvRows';
import { STOCK_FORMAT, stockRowSchema, type StockVehicle } from './stockRow';

const MAX_ROW_COUNT = 20_000;

export interface Stock {
  vehicles: StockVehicle[];
  /** Of rows that were skipped. Their listings are left as they are. */
  skippedRegistrations: string[];
  /** One line per skipped row. */
  problems: string[];
}

/** One month-first date means that the file's other dates, such as 03/04/2027, would be misread. */
function assertDayFirst(text: string, rowNumber: number): void {
  if (parseDate(text, 'dayFirst') === null && parseDate(text, 'monthFirst') !== null) {
    throw new Error(`Row ${rowNumber}: motDue="${text}" is month first; write every date as DD/MM/YYYY`);
  }
}

export async function readStockFile(path: string): Promise<Stock> {
  const stock: Stock = { vehicles: [], skippedRegistrations: [], problems: [] };
  const rowNumberByRegistration = new Map<string, number>();

  // Any field of a row with too many can be its registration, because the columns have shifted.
  function skipRow(rowNumber: number, reason: string, possibleRegistrations: string[] = []) {
    stock.problems.push(`Row ${rowNumber}: ${reason}`);
    stock.skippedRegistrations.push(...possibleRegistrations.map(normalizeRegistration));
  }

  for await (const { rowNumber, values } of readCsvRows<string>(path, STOCK_FORMAT, skipRow)) {
    if (stock.vehicles.length + stock.problems.length >= MAX_ROW_COUNT) {
      throw new Error(`The stock file has too many rows: maxRowCount=${MAX_ROW_COUNT}`);
    }
    assertDayFirst(values.motDue ?? '', rowNumber);

    const { data: vehicle, error } = stockRowSchema.safeParse(values);
    if (error) {
      const reasons = error.issues.map((issue) => {
        const column = String(issue.path[0]);
        const text = values[column];
        return text ? `${column}=${JSON.stringify(text)}: ${issue.message}` : `${column} is empty`;
      });
      skipRow(rowNumber, reasons.join('; '), [values.registration ?? '']);
    } else if (rowNumberByRegistration.has(vehicle.registration)) {
      skipRow(rowNumber, `registration repeats row ${rowNumberByRegistration.get(vehicle.registration)}`);
    } else {
      rowNumberByRegistration.set(vehicle.registration, rowNumber);
      stock.vehicles.push(vehicle);
    }
  }
  return stock;
}
