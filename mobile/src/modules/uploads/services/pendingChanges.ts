import type { StoredFile } from '@tickover/contracts/files';

import type { Upload } from '../uploadQueueStore';

/** The net effect on one entity of the uploads that a cached query does not include yet. */
export interface PendingChange<Body> {
  entityId: string;
  parentId?: string;
  isDeleted: boolean;
  /** The bodies of the entity's uploads, merged in order. */
  body: Body;
  file?: StoredFile;
}

export interface PendingChangeFilter {
  kind: string;
  /** Omit it to match every parent. */
  parentId?: string;
  /** Of the query that the changes are applied to. Uploads sent before then are already in its data. */
  dataUpdatedAt: number;
}

export function listPendingChanges<Body>(
  uploads: Upload[],
  filter: PendingChangeFilter,
): PendingChange<Body>[] {
  const changes = new Map<string, PendingChange<Body>>();

  for (const { kind, entityId, parentId, method, body, file, sentAtMs } of uploads) {
    const hasMatchingParent = filter.parentId === undefined || parentId === filter.parentId;
    const isInQueryData = sentAtMs !== null && sentAtMs <= filter.dataUpdatedAt;
    if (kind !== filter.kind || !hasMatchingParent || isInQueryData) continue;

    const earlierChange = changes.get(entityId);
    changes.set(entityId, {
      entityId,
      parentId,
      isDeleted: method === 'DELETE',
      body: { ...earlierChange?.body, ...body } as Body,
      file: file ?? earlierChange?.file,
    });
  }
  return [...changes.values()];
}

/** Returns `items` without the deleted ones, with edits in position, and with new ones at the end. */
export function applyPendingChanges<Item extends { id: string }, Body>(
  items: Item[],
  changes: PendingChange<Body>[],
  buildItem: (change: PendingChange<Body>, cachedItem: Item | undefined) => Item | undefined,
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));

  for (const change of changes) {
    const item = change.isDeleted ? undefined : buildItem(change, itemsById.get(change.entityId));
    if (item) itemsById.set(change.entityId, item);
    else itemsById.delete(change.entityId);
  }
  return [...itemsById.values()];
}
