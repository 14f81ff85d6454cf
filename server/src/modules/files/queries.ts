import { and, eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/connection';
import {
  files,
  orphanedFiles,
  type FileParentType,
  type FileRow,
  type NewFileRow,
  type NewOrphanRow,
} from './tables';

function matchParents(parentType: FileParentType, parentIds: string[]) {
  return and(eq(files.parentType, parentType), inArray(files.parentId, parentIds));
}

function selectFiles(database: Queryable, condition: SQL | undefined): Promise<FileRow[]> {
  return database.select().from(files).where(condition).orderBy(files.addedAt, files.sequence);
}

/** Not scoped by user: the caller decides who may see the file. */
export async function findFile(database: Queryable, fileId: string): Promise<FileRow | undefined> {
  const [file] = await selectFiles(database, eq(files.id, fileId));
  return file;
}

/** Returns the files of the parents, oldest first. */
export function listFiles(
  database: Queryable,
  parentType: FileParentType,
  parentIds: string[],
): Promise<FileRow[]> {
  return selectFiles(database, matchParents(parentType, parentIds));
}

export function listUserFiles(database: Queryable, userId: string): Promise<FileRow[]> {
  return selectFiles(database, eq(files.userId, userId));
}

/** Resolves to undefined when the ID is taken. */
export async function insertFile(transaction: Transaction, values: NewFileRow): Promise<FileRow | undefined> {
  const [file] = await transaction.insert(files).values(values).onConflictDoNothing().returning();
  return file;
}

async function deleteMatchingFiles(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  const orphans = await transaction
    .delete(files)
    .where(condition)
    .returning({ storageKey: files.storageKey, userId: files.userId });
  if (orphans.length > 0) await insertOrphans(transaction, orphans);
}

/** Deletes the rows. `deleteOrphanedFilesJob` deletes their bytes after `transaction` commits. */
export function deleteFiles(transaction: Transaction, fileIds: string[]): Promise<void> {
  return deleteMatchingFiles(transaction, inArray(files.id, fileIds));
}

/** As `deleteFiles`. Call it after deleting or locking the parents, so that no upload can add another. */
export function deleteFilesOfParents(
  transaction: Transaction,
  parentType: FileParentType,
  parentIds: string[],
): Promise<void> {
  return deleteMatchingFiles(transaction, matchParents(parentType, parentIds));
}

export async function insertOrphans(database: Queryable, orphans: NewOrphanRow[]): Promise<void> {
  await database.insert(orphanedFiles).values(orphans);
}

export async function deleteOrphan(database: Queryable, storageKey: string): Promise<void> {
  await database.delete(orphanedFiles).where(eq(orphanedFiles.storageKey, storageKey));
}

export function listExpiredOrphans(database: Queryable, now: Date, limit: number) {
  return database
    .select({ storageKey: orphanedFiles.storageKey })
    .from(orphanedFiles)
    .where(or(isNull(orphanedFiles.retainUntil), lte(orphanedFiles.retainUntil, now)))
    .limit(limit);
}
