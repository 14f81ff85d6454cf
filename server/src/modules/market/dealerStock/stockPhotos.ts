import { hash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_FILE_BYTES } from '@tickover/contracts/files';
import { sql } from 'drizzle-orm';
import pMap from 'p-map';

import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/connection';
import { ApiError } from '../../../http/apiError';
import { groupIntoBatches } from '../../../utils/groupIntoBatches';
import { deleteFiles } from '../../files/queries';
import { storeFile } from '../../files/storeFile';
import { isLive, listings } from '../tables';

const ENCODING_CONCURRENCY = 4;

/** Returns the bytes of a photo that a stock row names. An ApiError skips that photo alone. */
export type PhotoReader = (name: string) => Promise<Buffer>;

/** Matches names in any letter case against the directory's own files, so no row can name a path outside it. */
export async function createDirectoryPhotoReader(directory: string): Promise<PhotoReader> {
  const entries = await readdir(directory, { withFileTypes: true });
  const pathByName = new Map(
    entries
      .filter((entry) => entry.isFile())
      .map(({ name }) => [name.toLowerCase(), path.join(directory, name)]),
  );

  return async (name) => {
    const photoPath = pathByName.get(name.toLowerCase());
    if (!photoPath) throw new ApiError(404, 'not_found', `File not found: directory=${directory}`);
    if ((await stat(photoPath)).size > MAX_FILE_BYTES) {
      throw new ApiError(413, 'file_too_large', `File is too large: maxBytes=${MAX_FILE_BYTES}`);
    }
    return readFile(photoPath);
  };
}

/** A version 8 UUID of the content, so that an unchanged or repeated photo is encoded and stored once. */
function getContentId(content: Buffer): string {
  return hash('sha256', content).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export async function storeStockPhotos(context: ServerContext, names: string[], readPhoto: PhotoReader) {
  const photoIdByName = new Map<string, string>();
  const problems: string[] = [];

  async function storePhoto(name: string) {
    try {
      const source = await readPhoto(name);
      const id = getContentId(source);
      // Any number of listings can show the photo, so it is its own parent.
      await storeFile(context, {
        id,
        userId: null,
        name,
        source,
        parentType: 'dealerStock',
        parentId: id,
        maxCount: 1,
        attachToParent: async () => {},
      });
      photoIdByName.set(name, id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      problems.push(`Photo ${JSON.stringify(name)}: ${error.message}`);
    }
  }

  await pMap(new Set(names), storePhoto, { concurrency: ENCODING_CONCURRENCY });
  return { photoIdByName, problems };
}

/** Deletes those of `photoIds` that no live listing shows. */
export async function deleteUnusedPhotos(transaction: Transaction, photoIds: string[]): Promise<void> {
  for await (const batch of groupIntoBatches(photoIds)) {
    const { rows } = await transaction.execute<{ photo_id: string }>(sql`
      select distinct photo_id from ${listings}, jsonb_array_elements_text(${listings.photos}) as photo_id
      where ${isLive} and photo_id in ${batch}`);
    const usedIds = new Set(rows.map((row) => row.photo_id));
    const unusedIds = batch.filter((id) => !usedIds.has(id));
    await deleteFiles(transaction, unusedIds);
  }
}
