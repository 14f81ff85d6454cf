export interface FileCache {
  /** Deletes downloaded images, and the temporary files of pickers, printing and sharing. */
  clearCache(): Promise<void>;
}
