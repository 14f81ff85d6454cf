import { normalizeRegistration } from '@tickover/contracts/vehicles';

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

export async function readStockFile(path: string): Promise<Stock> {
  const stock: Stock = { vehicles: [], skippedRegistrations: [], problems: [] };
  const rowNumberByRegistration = new Map<string, number>();
  const reportRow = (rowNumber: number, reason: string) => stock.problems.push(`Row ${rowNumber}: ${reason}`);

  for await (const { rowNumber, values } of readCsvRows<string>(path, STOCK_FORMAT, reportRow)) {
    if (stock.vehicles.length + stock.problems.length >= MAX_ROW_COUNT) {
      throw new Error(`The stock file has too many rows: maxRowCount=${MAX_ROW_COUNT}`);
    }

    const { data: vehicle, error } = stockRowSchema.safeParse(values);
    if (error) {
      const reasons = error.issues.map((issue) => {
        const column = String(issue.path[0]);
        return `${column}=${JSON.stringify(values[column])}: ${issue.message}`;
      });
      reportRow(rowNumber, reasons.join('; '));
      stock.skippedRegistrations.push(normalizeRegistration(values.registration ?? ''));
    } else if (rowNumberByRegistration.has(vehicle.registration)) {
      reportRow(rowNumber, `registration repeats row ${rowNumberByRegistration.get(vehicle.registration)}`);
    } else {
      rowNumberByRegistration.set(vehicle.registration, rowNumber);
      stock.vehicles.push(vehicle);
    }
  }
  return stock;
}
