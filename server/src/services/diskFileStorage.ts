import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStorage } from './fileStorage';

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(path.resolve(rootDirectory) + path.sep)) {
      throw new Error(`File key resolves outside rootDirectory: key=${key}`);
    }
    return filePath;
  }

  return {
    async saveFile(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },
    async openFile(key) {
      try {
        const fileHandle = await open(resolveKey(key));
        return fileHandle.createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async deleteFiles(key) {
      await rm(resolveKey(key), { recursive: true, force: true });
    },
  };
}
