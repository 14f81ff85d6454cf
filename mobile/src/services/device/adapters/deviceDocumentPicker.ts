import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentKind, DocumentPicker, PickedDocument } from '../documentPicker';

/** The standard type comes first. Android reports a CSV file as any of these, depending on its source app. */
const MIME_TYPES = {
  pdf: ['application/pdf'],
  csv: [
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
} as const;

async function pickDocument(kind: DocumentKind): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: [...MIME_TYPES[kind]], copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    contentType: MIME_TYPES[kind][0],
    sizeBytes: asset.size ?? null,
  };
}

export function createDeviceDocumentPicker(): DocumentPicker {
  return { pickDocument };
}
