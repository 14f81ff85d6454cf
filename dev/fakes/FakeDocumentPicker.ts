import type {
  DocumentKind,
  DocumentPicker,
  PickedDocument,
} from '@tickover/mobile/src/services/device/documentPicker';

import { encodeDataUri } from './dataUri';

interface FakeDocument {
  name: string;
  text: string;
  /** Defaults to the length of `text`. */
  sizeBytes?: number;
}

const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

const BLANK_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>
%%EOF`;

const SERVICE_HISTORY_CSV = `Date,Mileage,Type,Work done,Garage,Cost
14/03/2024,"31,204",Service,Full service,Kennet Motors,£219.00
02/09/2024,"35,870",Tyres,Two front tyres,Caversham Tyres,£164.50
19/03/2025,"40,112",Repair,Front brake pads and discs,Kennet Motors,£248.75
31/06/2025,"42,530",Repair,Wiper blades,,£24.00
`;

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user chooses for each kind. Null cancels the picker. */
  readonly documents: Record<DocumentKind, FakeDocument | null> = {
    pdf: { name: 'Invoice 20418.pdf', text: BLANK_PDF },
    csv: { name: 'Service history.csv', text: SERVICE_HISTORY_CSV },
  };

  async pickDocument(kind: DocumentKind): Promise<PickedDocument | null> {
    const document = this.documents[kind];
    if (document === null) return null;

    const { name, text, sizeBytes = text.length } = document;
    const contentType = CONTENT_TYPES[kind];
    return { uri: encodeDataUri(text, contentType), name, contentType, sizeBytes };
  }
}
