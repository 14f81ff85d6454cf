import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { buildPreviewUrl } from '@tickover/dev/preview/previewUrl';
import { dropDatabase, generateDatabaseName } from '@tickover/dev/server/databases';
import { startDevServer } from '@tickover/dev/server/startDevServer';

import { buildPreview, startStaticServer } from './previewServer';

export interface ServerUrls {
  apiUrl: string;
  previewUrl: string;
}

/** Starts a dev server and the preview on free ports and a temporary database, so that runs can overlap. */
export async function startServers() {
  const previewDirectory = await mkdtemp(path.join(os.tmpdir(), 'tickover-preview-'));
  process.once('exit', () => rmSync(previewDirectory, { recursive: true }));
  await buildPreview(previewDirectory);

  const databaseName = generateDatabaseName('e2e');
  const devServer = await startDevServer({
    databaseName,
    port: 0,
    host: '127.0.0.1',
    withSampleData: true,
    logLevel: process.env.LOG_LEVEL || 'silent',
  });
  const staticServer = await startStaticServer(previewDirectory);

  const urls: ServerUrls = {
    apiUrl: devServer.url,
    previewUrl: buildPreviewUrl(staticServer.origin, devServer.url),
  };

  async function stopServers(): Promise<void> {
    await Promise.all([devServer.stop(), staticServer.stop()]);
    await dropDatabase(databaseName);
  }

  return { urls, stopServers };
}
