import { FILE_CONTENT_TYPES } from '@tickover/contracts/files';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../database/columns';
import { users } from '../account/tables';

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    /** Null for a dealer's photo. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Clients choose the IDs of parents, so `parentId` is unique only within one `parentType`. */
    parentType: text({ enum: ['record', 'incident', 'listing', 'dealerStock'] }).notNull(),
    parentId: uuid().notNull(),
    contentType: text({ enum: FILE_CONTENT_TYPES }).notNull(),
    name: text().notNull(),
    /** The FileStorage directory that holds each size. */
    storageKey: text().notNull(),
    takenAt: createInstantColumn(),
    addedAt: createInstantColumn().notNull(),
    /** Orders the files that were added together. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index('files_user_id_index').on(table.userId),
    index('files_parent_id_index').on(table.parentId),
  ],
);

/** Stored bytes that no row of `files` refers to: those of a deleted file, or of an unfinished upload. */
export const orphanedFiles = pgTable('orphaned_files', {
  storageKey: text().primaryKey(),
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  /** Set while an upload can still claim the bytes. */
  retainUntil: createInstantColumn(),
});

export type FileRow = typeof files.$inferSelect;
export type NewFileRow = typeof files.$inferInsert;
export type FileParentType = FileRow['parentType'];
export type NewOrphanRow = typeof orphanedFiles.$inferInsert;
