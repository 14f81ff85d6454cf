import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from '../../../database/connection';
import { dealers, listings, type DealerRow, type NewListingRow } from '../tables';
import { deleteUnusedPhotos } from './stockPhotos';

/** Keeps each statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1_000;

const { id, listedAt, takenDownAt, position, ...replacedColumns } = getTableColumns(listings);
const excludedValues = Object.fromEntries(
  Object.keys(replacedColumns).map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
);

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) yield items.slice(index, index + BATCH_SIZE);
}

/** Saves `rows`, and withdraws the dealer's other listings except those of `skippedRegistrations`. */
export async function replaceDealerListings(
  transaction: Transaction,
  dealer: DealerRow,
  rows: NewListingRow[],
  skippedRegistrations: string[],
) {
  // The upsert locks the dealer's row, which serializes its imports.
  await transaction.insert(dealers).values(dealer).onConflictDoUpdate({ target: dealers.id, set: dealer });
  const storedRows = await transaction
    .select({
      id,
      takenDownAt,
      registration: listings.registration,
      state: listings.state,
      photos: listings.photos,
    })
    .from(listings)
    .where(eq(listings.dealerId, dealer.id))
    .for('no key update');
  const storedRowByRegistration = new Map(storedRows.map((row) => [row.registration, row]));

  const savedRows = rows.filter((row) => !storedRowByRegistration.get(row.registration)?.takenDownAt);
  for (const batch of splitIntoBatches(savedRows)) {
    await transaction
      .insert(listings)
      .values(batch)
      .onConflictDoUpdate({ target: [listings.dealerId, listings.registration], set: excludedValues });
  }

  const stockRegistrations = new Set([...rows.map((row) => row.registration), ...skippedRegistrations]);
  const absentRows = storedRows.filter(
    (row) => row.state === 'live' && !stockRegistrations.has(row.registration),
  );
  for (const batch of splitIntoBatches(absentRows.map((row) => row.id))) {
    await transaction
      .update(listings)
      .set({ state: 'withdrawn', photos: [] })
      .where(inArray(listings.id, batch));
  }

  const savedPhotoIds = new Set(savedRows.flatMap((row) => row.photos));
  const droppedPhotoIds = storedRows
    .flatMap((row) => row.photos)
    .filter((photoId) => !savedPhotoIds.has(photoId));
  for (const batch of splitIntoBatches(droppedPhotoIds)) await deleteUnusedPhotos(transaction, batch);

  const updatedCount = savedRows.filter((row) => storedRowByRegistration.has(row.registration)).length;
  return {
    addedCount: savedRows.length - updatedCount,
    updatedCount,
    withdrawnCount: absentRows.length,
    takenDownCount: rows.length - savedRows.length,
  };
}
