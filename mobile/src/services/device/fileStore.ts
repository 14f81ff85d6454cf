/** A file on the phone. Never persist `uri`: the app's directories move when iOS updates it. */
export interface DeviceFile {
  uri: string;
  name: string;
  contentType: string;
}

/** The app's permanent files. Every `path` is relative to the document directory. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Moves a picker's or camera's temporary file to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects on a status other than 2xx, and leaves no partial file. */
  downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): void;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(path: string): void;
  /** Builds a multipart body whose only part is named `file`. */
  createFormData(file: DeviceFile): Promise<FormData>;
}
