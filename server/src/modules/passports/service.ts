import type { Passport, PassportDocument } from '@tickover/contracts/passports';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { generateToken } from '../../utils/tokens';
import { toUkDate } from '../../utils/ukTime';
import { findPassportPurchase } from '../checks/queries';
import { getOwnedVehicle, lockOwnedVehicle } from '../vehicles/queries';
import { loadSource } from './loadSource';
import { renderPassport } from './publicPage';
import { deleteShare, findShareToken, listUserShares, saveShare } from './queries';
import { buildSummary } from './report/summary';

async function getOwnedPassport(database: Database, userId: string, vehicleId: string) {
  const vehicle = await getOwnedVehicle(database, userId, vehicleId);
  const purchase = await findPassportPurchase(database, vehicleId);
  if (!purchase) {
    throw new ApiError(404, 'passport_not_owned', `The vehicle has no Passport: vehicleId=${vehicleId}`);
  }
  return { vehicle, purchaseId: purchase.id };
}

/** Null unless the vehicle's Passport is shared now. The caller decides who may see the URL. */
export async function findShareUrl(
  { database, config }: ServerContext,
  vehicleId: string,
): Promise<string | null> {
  const shareToken = await findShareToken(database, vehicleId);
  return shareToken ? `${config.publicUrl}/p/${shareToken}` : null;
}

export async function getPassport(
  context: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<Passport> {
  const { vehicle, purchaseId } = await getOwnedPassport(context.database, userId, vehicleId);
  const source = await loadSource(context.database, vehicle);
  const shareUrl = await findShareUrl(context, vehicleId);
  return {
    id: purchaseId,
    vehicleId,
    shared: shareUrl !== null,
    shareUrl,
    summary: buildSummary(source),
    records: source.records,
  };
}

/** Keeps the current link if the Passport is already shared. */
export async function sharePassport(
  context: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<Passport> {
  const { purchaseId } = await getOwnedPassport(context.database, userId, vehicleId);

  await context.database.transaction(async (transaction) => {
    // The lock orders this with a removal of the vehicle, which deletes its share.
    await lockOwnedVehicle(transaction, userId, vehicleId);
    if (await findShareToken(transaction, vehicleId)) return;

    const createdAt = context.clock.now();
    await saveShare(transaction, { vehicleId, purchaseId, shareToken: generateToken(), createdAt });
  });
  return getPassport(context, userId, vehicleId);
}

export async function revokePassport(
  context: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<Passport> {
  await getOwnedVehicle(context.database, userId, vehicleId);
  await deleteShare(context.database, vehicleId);
  return getPassport(context, userId, vehicleId);
}

export async function getPassportDocument(
  { database, clock }: ServerContext,
  userId: string,
  vehicleId: string,
): Promise<PassportDocument> {
  const { vehicle } = await getOwnedPassport(database, userId, vehicleId);
  return { html: await renderPassport(database, vehicle, toUkDate(clock.now())) };
}

export async function exportPassportShares({ database }: ServerContext, userId: string) {
  return { passportShares: await listUserShares(database, userId) };
}
