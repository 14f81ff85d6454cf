import type { Readable } from 'node:stream';

/** Stores files under keys that the server generates, such as `users/<userId>/<uuid>/thumbnail`. */
export interface FileStorage {
  /** Replaces the file atomically, so a reader never sees part of it. */
  saveFile(key: string, content: Buffer | Readable): Promise<void>;
  /** Resolves to null when no file has this key. */
  openFile(key: string): Promise<Readable | null>;
  /** Deletes the file at `key`, or every file under it. Does nothing when there is none. */
  deleteFiles(key: string): Promise<void>;
}
