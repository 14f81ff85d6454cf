import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileCache } from '../fileCache';

export const SHARED_FILES_DIRECTORY = 'Shared';

/** Where each Expo module writes its results, under the cache directory. */
const MODULE_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

async function clearCache(): Promise<void> {
  for (const name of [SHARED_FILES_DIRECTORY, ...MODULE_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export function createDeviceFileCache(): FileCache {
  return { clearCache };
}
