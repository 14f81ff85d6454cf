import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { deleteFiles, findFile, listFiles } from '../files/queries';
import type { FileRow } from '../files/tables';
import { getOwnedVehicle } from '../vehicles/queries';
import { getVehicleListing, getVisibleListing } from './queries';
import { listings } from './tables';

export async function getOwnedListingId(
  database: Queryable,
  userId: string,
  vehicleId: string,
): Promise<string> {
  await getOwnedVehicle(database, userId, vehicleId);
  return (await getVehicleListing(database, vehicleId)).id;
}

export async function appendListingPhoto(transaction: Transaction, file: FileRow): Promise<void> {
  await transaction
    .update(listings)
    .set({ photos: sql`${listings.photos} || to_jsonb(${file.id}::text)` })
    .where(eq(listings.id, file.parentId));
}

/** Orders the listing's photos as in `photoIds` and deletes its others. IDs that it does not have are ignored. */
export async function retainListingPhotos(
  transaction: Transaction,
  listingId: string,
  photoIds: string[],
): Promise<void> {
  const storedIds = (await listFiles(transaction, 'listing', [listingId])).map((file) => file.id);
  const retainedIds = [...new Set(photoIds)].filter((id) => storedIds.includes(id));
  const removedIds = storedIds.filter((id) => !retainedIds.includes(id));

  await deleteFiles(transaction, removedIds);
  await transaction.update(listings).set({ photos: retainedIds }).where(eq(listings.id, listingId));
}

/** A photo is visible to exactly those who can see its listing. */
export async function getVisiblePhoto(
  { database }: ServerContext,
  userId: string,
  listingId: string,
  fileId: string,
): Promise<FileRow> {
  const { listing } = await getVisibleListing(database, userId, listingId);
  const file = listing.photos.includes(fileId) ? await findFile(database, fileId) : undefined;
  if (!file) throw new ApiError(404, 'not_found', `Photo not found: id=${fileId}`);
  return file;
}
