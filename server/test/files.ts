import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getStateDirectory } from '../../dev/server/databases';
import { getOwnerStorageKey } from '../src/modules/files/storageKeys';
import type { TestContext } from './testContext';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF');

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}

/** Sends a multipart request whose file part is `content`, by default a small JPEG. */
export async function uploadFile(
  { app }: TestContext,
  { token }: { token: string },
  url: string,
  options: { content?: Buffer | string; name?: string; method?: 'PUT' | 'POST' } = {},
) {
  const { content = await createImage().jpeg().toBuffer(), name = 'Photo.jpg', method = 'PUT' } = options;
  const payload = new FormData();
  payload.append('file', new Blob([Buffer.from(content)]), name);
  return app.inject({ method, url, headers: { authorization: `Bearer ${token}` }, payload });
}

/** Counts a user's files on disk. A photo has two: the full size and the thumbnail. */
export async function countFilesOnDisk({ config }: TestContext, userId: string | null): Promise<number> {
  const directory = path.join(getStateDirectory(config, 'files'), getOwnerStorageKey(userId));
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries.filter((entry) => entry.isFile()).length;
}
