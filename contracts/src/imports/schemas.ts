import { z } from 'zod';

import { isoDateSchema } from '../common';
import { RECORD_CATEGORIES, vehicleRecordSchema } from '../records';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;

/** What a column can hold. */
export const IMPORT_FIELDS = [
  'date',
  'mileage',
  'cost',
  'category',
  'description',
  'garage',
  'notes',
  'quantity',
  'kwh',
  'unitPrice',
  'isFullTank',
  'isPartialFill',
  'hasMissedFill',
  'workItems',
  'fixedAdvisories',
  'vehicleName',
  'ignored',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const importSettingsSchema = z.object({
  dateOrder: z.enum(['dayFirst', 'monthFirst']),
  distanceUnit: z.enum(['miles', 'kilometres']),
  quantityUnit: z.enum(['litres', 'ukGallons', 'usGallons', 'kwh']),
  /** What a fuel log's only money column holds when it is named just "Price". */
  priceField: z.enum(['cost', 'unitPrice']),
  /** Decides a cost such as `1,234`. */
  decimalSeparator: z.enum(['point', 'comma']),
  /** For rows that do not show their category. */
  defaultCategory: z.enum(RECORD_CATEGORIES),
  /** Selects the rows of one vehicle in a file that has several. */
  vehicleName: z.string(),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;
export type ImportSettingName = keyof ImportSettings;

/**
 * Query of `POST /v1/vehicles/:id/import-previews` and `POST /v1/vehicles/:id/imports`, whose body is multipart
 * with one file part. Each value overrides what the server detects.
 */
export const importOptionsSchema = importSettingsSchema.partial().extend({
  /** Comma-separated, one per column. `auto` keeps the proposed field. */
  columns: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum([...IMPORT_FIELDS, 'auto'])))
    .optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importQuestionSchema = z.object({
  name: importSettingsSchema.keyof(),
  choices: z.array(z.string()),
  /** The choice that the preview used. */
  value: z.string(),
  /** True when the file does not decide it. */
  isAmbiguous: z.boolean(),
  /** True when the options do not decide it either. The import is refused until it is answered. */
  needsAnswer: z.boolean(),
  /** A cell that the answer affects. */
  example: z.string(),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const importProblemSchema = z.object({
  /** As a spreadsheet numbers it. */
  rowNumber: z.int(),
  reason: z.enum([
    'missing',
    'invalidDate',
    'futureDate',
    'invalidNumber',
    'negative',
    'outOfRange',
    'invalidFlag',
    'tooLong',
    'extraCells',
  ]),
  field: z.enum(IMPORT_FIELDS),
  value: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importPreviewSchema = z.object({
  format: z.enum(['spreadsheet', 'fuelly', 'fuelio', 'lubeLogger', 'tickover']),
  columns: z.array(z.object({ header: z.string(), example: z.string(), field: z.enum(IMPORT_FIELDS) })),
  /** Only the settings that affect this file. */
  questions: z.array(importQuestionSchema),
  /** The records that the import adds. The total and the dates cover only these. */
  newCount: z.int(),
  totalGbpPence: z.int(),
  dateRange: z.object({ from: isoDateSchema, to: isoDateSchema }).nullable(),
  /** The newest few. Their IDs are not kept. */
  sampleRecords: z.array(vehicleRecordSchema),
  /** Rows that the vehicle already has. */
  duplicateCount: z.int(),
  /** Rows that were imported before, and whose records the owner has deleted. */
  deletedCount: z.int(),
  /** One for each row that is skipped. */
  problems: z.array(importProblemSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportFormat = ImportPreview['format'];

export const importResultSchema = z.object({ importedCount: z.int() });
export type ImportResult = z.infer<typeof importResultSchema>;

export type ImportErrorCode =
  | 'import_not_csv' // 415
  | 'import_malformed' // 422: a quoted cell is never closed, or a row is over 100 kB
  | 'import_no_records' // 422
  | 'import_too_many_rows' // 413
  | 'import_ambiguous'; // 422: a question needs an answer
