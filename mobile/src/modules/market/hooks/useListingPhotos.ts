import type { SaleListing } from '@tickover/contracts/market';
import { useState } from 'react';

import { useDraftFiles } from '../../files/hooks/useDraftFiles';
import { listStoredPhotos } from '../services/listingForm';

export type ListingPhotos = ReturnType<typeof useListingPhotos>;

/** The form's unsaved photos. `files` is in display order, with the cover first. */
export function useListingPhotos(listing: SaleListing | undefined) {
  const [savedFiles] = useState(listing ? listStoredPhotos(listing) : []);
  const [coverId, setCoverId] = useState<string | null>(null);
  const draft = useDraftFiles(savedFiles);

  const files = [
    ...draft.files.filter(({ id }) => id === coverId),
    ...draft.files.filter(({ id }) => id !== coverId),
  ];
  const hasChanges =
    files.length !== savedFiles.length || files.some(({ id }, index) => id !== savedFiles[index]?.id);
  return { ...draft, files, hasChanges, setCoverId };
}
