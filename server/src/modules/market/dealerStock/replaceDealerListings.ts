import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Transaction } from '../../../database/connection';
import { groupIntoBatches } from '../../../utils/groupIntoBatches';
import { dealers, listings, type DealerRow, type NewListingRow } from '../tables';
import { deleteUnusedPhotos } from './stockPhotos';

const { id, listedAt, takenDownAt, position, ...replacedColumns } = getTableColumns(listings);
const excludedValues = Object.fromEntries(
  Object.keys(replacedColumns).map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
);

interface ReplacementOptions {
  /** Their listings are left as they are. */
  skippedRegistrations: string[];
  allowsBulkWithdrawal: boolean;
}

function lockDealerListings(transaction: Transaction, dealerId: string) {
  return transaction
    .select({
      id,
      takenDownAt,
      registration: listings.registration,
      state: listings.state,
      photos: listings.photos,
    })
    .from(listings)
    .where(eq(listings.dealerId, dealerId))
    .for('no key update');
}

/** A truncated file, or another dealer's, omits most of the stock. */
function assertNoBulkWithdrawal(withdrawnCount: number, liveCount: number): void {
  if (withdrawnCount <= liveCount / 2) return;
  throw new Error(
    `The stock file would withdraw ${withdrawnCount} of ${liveCount} live listings, so nothing was changed. ` +
      'If it is complete, pass --allow-bulk-withdrawal.',
  );
}

async function upsertListings(transaction: Transaction, rows: NewListingRow[]): Promise<void> {
  // A misnamed column or a wrong directory leaves a row without photos, which must not delete the stored ones.
  const photos = sql`coalesce(nullif(excluded.photos, '[]'), ${listings.photos})`;
  await transaction
    .insert(listings)
    .values(rows)
    .onConflictDoUpdate({
      target: [listings.dealerId, listings.registration],
      set: { ...excludedValues, photos },
    });
}

async function withdrawListings(transaction: Transaction, listingIds: string[]): Promise<void> {
  await transaction.update(listings).set({ state: 'withdrawn', photos: [] }).where(inArray(id, listingIds));
}

/** Saves `rows`, and withdraws the dealer's other listings. */
export async function replaceDealerListings(
  transaction: Transaction,
  dealer: DealerRow,
  rows: NewListingRow[],
  { skippedRegistrations, allowsBulkWithdrawal }: ReplacementOptions,
) {
  // The upsert locks the dealer's row, which serializes its imports.
  await transaction.insert(dealers).values(dealer).onConflictDoUpdate({ target: dealers.id, set: dealer });
  const storedRows = await lockDealerListings(transaction, dealer.id);
  const storedRowByRegistration = new Map(storedRows.map((row) => [row.registration, row]));

  const stockRegistrations = new Set([...rows.map((row) => row.registration), ...skippedRegistrations]);
  const liveRows = storedRows.filter((row) => row.state === 'live');
  const absentIds = liveRows.filter((row) => !stockRegistrations.has(row.registration)).map((row) => row.id);
  if (!allowsBulkWithdrawal) assertNoBulkWithdrawal(absentIds.length, liveRows.length);

  const savedRows = rows.filter((row) => !storedRowByRegistration.get(row.registration)?.takenDownAt);
  for await (const batch of groupIntoBatches(savedRows)) await upsertListings(transaction, batch);
  for await (const batch of groupIntoBatches(absentIds)) await withdrawListings(transaction, batch);

  const savedPhotoIds = new Set(savedRows.flatMap((row) => row.photos));
  const droppedPhotoIds = storedRows
    .flatMap((row) => row.photos)
    .filter((photoId) => !savedPhotoIds.has(photoId));
  await deleteUnusedPhotos(transaction, droppedPhotoIds);

  const updatedCount = savedRows.filter((row) => storedRowByRegistration.has(row.registration)).length;
  return {
    addedCount: savedRows.length - updatedCount,
    updatedCount,
    withdrawnCount: absentIds.length,
    takenDownCount: rows.length - savedRows.length,
  };
}
