import type { Page } from '@tickover/contracts/common';
import type { z } from 'zod';

import { ApiError } from './apiError';

const CURSOR_SEPARATOR = '_';

type SortValue = string | number | Date;

interface PageOptions<Row, Item> {
  pageSize: number;
  toItem: (row: Row) => Item;
  /** The values that order the list, which together identify `row`. */
  getSortValues: (row: Row) => SortValue[];
}

function encodeCursor(sortValues: SortValue[]): string {
  return sortValues
    .map((value) => (value instanceof Date ? value.toISOString() : value))
    .join(CURSOR_SEPARATOR);
}

/** `sortValuesSchema` is a tuple that parses each sort value from its text. Throws 400 when it does not match. */
export function decodeCursor<SortValues>(
  cursor: string,
  sortValuesSchema: z.ZodType<SortValues>,
): SortValues {
  const result = sortValuesSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (result.success) return result.data;
  throw new ApiError(400, 'validation_failed', 'querystring/cursor is not a nextCursor value');
}

/** `rows` must be selected with a limit of `pageSize + 1`: the extra row shows that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  { pageSize, toItem, getSortValues }: PageOptions<Row, Item>,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(getSortValues(lastRow)),
  };
}

/** For a list whose length is bounded. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
