import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { DeviceFile } from '../fileStore';
import type { ShareSheet } from '../shareSheet';
import { SHARED_FILES_DIRECTORY } from './deviceFileCache';

/** Includes `[`, `]` and `^`, which expo-file-system leaves unescaped and Android's URI parser rejects. */
const RESERVED_CHARACTERS_PATTERN = /[/\\:*?"<>|#%[\]^]/g;

/** Shares a copy, because the recipient sees the name on disk. Android reads it after this resolves. */
async function shareFile({ uri, name, contentType }: DeviceFile): Promise<void> {
  const namedCopy = new File(
    Paths.cache,
    SHARED_FILES_DIRECTORY,
    name.replace(RESERVED_CHARACTERS_PATTERN, '-'),
  );
  namedCopy.parentDirectory.create({ idempotent: true });
  await new File(uri).copy(namedCopy, { overwrite: true });
  await shareAsync(namedCopy.uri, { mimeType: contentType, dialogTitle: name });
}

async function shareLink(url: string, message: string): Promise<void> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { url, message } : { message: `${message} ${url}` });
}

export function createDeviceShareSheet(): ShareSheet {
  return { shareFile, shareLink };
}
