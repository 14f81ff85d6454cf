import type { StoredFile } from '@tickover/contracts/files';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { getUploads } from '../../uploads/services/uploadQueue';
import { deleteLocalFile } from '../services/localFiles';

/** A form's unsaved changes to `savedFiles`. Unmounting deletes each picked file that was not queued. */
export function useDraftFiles(savedFiles: StoredFile[]) {
  const { fileStore } = useServices();
  const [pickedFiles, setPickedFiles] = useState<StoredFile[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  const isRemoved = (file: StoredFile) => removedIds.includes(file.id);
  const unsavedFiles = pickedFiles.filter((file) => !savedFiles.some(({ id }) => id === file.id));

  const deleteUnqueuedFiles = useEffectEvent(() => {
    for (const file of unsavedFiles) {
      if (!getUploads().some(({ entityId }) => entityId === file.id)) deleteLocalFile(fileStore, file);
    }
  });
  useEffect(() => () => deleteUnqueuedFiles(), []);

  return {
    files: [...savedFiles, ...unsavedFiles].filter((file) => !isRemoved(file)),
    addedFiles: unsavedFiles.filter((file) => !isRemoved(file)),
    removedFiles: savedFiles.filter(isRemoved),
    addFiles: (files: StoredFile[]) => setPickedFiles((current) => [...current, ...files]),
    removeFile: (file: StoredFile) => setRemovedIds((current) => [...current, file.id]),
  };
}
