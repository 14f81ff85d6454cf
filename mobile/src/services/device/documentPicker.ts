import type { DeviceFile } from './fileStore';

export type DocumentKind = 'pdf' | 'csv';

/** A temporary copy of the chosen file. */
export interface PickedDocument extends DeviceFile {
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to null when cancelled. */
  pickDocument(kind: DocumentKind): Promise<PickedDocument | null>;
}
