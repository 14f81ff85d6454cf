import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { DEV_DIRECTORY } from './paths';
import { runExpo } from './runExpo';

/** Writes the preview as static files, with the bundle at the path where Metro serves it. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  // `expo export` always bundles package.json's "main", which is the phone entry.
  await runExpo(DEV_DIRECTORY, [
    'export:embed',
    '--platform=web',
    '--entry-file=preview.tsx',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path.join(outputDirectory, 'dev/preview.bundle')}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await cp(path.join(DEV_DIRECTORY, 'public'), outputDirectory, { recursive: true });
}

/** Serves `directory` on a free loopback port. */
export async function startStaticServer(directory: string) {
  const server = createServer(sirv(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return { origin: `http://127.0.0.1:${port}`, stop: () => once(server.close(), 'close') };
}
