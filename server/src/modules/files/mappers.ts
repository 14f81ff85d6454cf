import type { StoredFile } from '@tickover/contracts/files';

import type { FileRow } from './tables';

export function toStoredFile(row: FileRow): StoredFile {
  return {
    id: row.id,
    contentType: row.contentType,
    name: row.name,
    takenAt: row.takenAt?.toISOString() ?? null,
    addedAt: row.addedAt.toISOString(),
  };
}
