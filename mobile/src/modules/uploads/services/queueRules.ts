import type { Upload } from '../uploadQueueStore';

export function isUnsent(upload: Upload): boolean {
  return upload.state !== 'sent';
}

export function belongsToEntity(upload: Upload, entityId: string): boolean {
  return upload.entityId === entityId || upload.parentId === entityId;
}

/** The server ignores a repeated POST, so a change merged into one that may have arrived would be lost. */
function canMergeInto(upload: Upload): boolean {
  if (upload.state === 'sent' || upload.method === 'DELETE' || upload.file) return false;
  return upload.method !== 'POST' || upload.attemptCount === 0;
}

/** Appends `upload`, or merges it with the entity's unsent saves at the position of the first. */
export function addUpload(uploads: Upload[], upload: Upload): Upload[] {
  const earlierSaves = uploads.filter(
    (earlier) =>
      earlier.entityId === upload.entityId && earlier.kind === upload.kind && canMergeInto(earlier),
  );
  const [firstSave] = earlierSaves;
  if (!firstSave || !canMergeInto(upload)) return [...uploads, upload];

  const replacesEarlierSaves = upload.method === 'PUT' && firstSave.method !== 'POST';
  const body = [...earlierSaves, upload].reduce((merged, save) => ({ ...merged, ...save.body }), {});
  const mergedSave = replacesEarlierSaves
    ? upload
    : { ...upload, method: firstSave.method, url: firstSave.url, body };

  return uploads
    .map((queued) => (queued === firstSave ? mergedSave : queued))
    .filter((queued) => !earlierSaves.includes(queued));
}

/** Returns the waiting uploads that have no earlier unsent upload of their own entity or of its parent. */
export function listSendableUploads(uploads: Upload[]): Upload[] {
  const unsentEntityIds = new Set<string | undefined>();
  const sendableUploads: Upload[] = [];

  for (const upload of uploads.filter(isUnsent)) {
    const isBlocked = unsentEntityIds.has(upload.entityId) || unsentEntityIds.has(upload.parentId);
    if (upload.state === 'waiting' && !isBlocked) sendableUploads.push(upload);
    unsentEntityIds.add(upload.entityId);
  }
  return sendableUploads;
}
