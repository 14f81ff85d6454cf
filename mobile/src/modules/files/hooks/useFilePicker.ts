import { MAX_FILE_BYTES, type StoredFile } from '@tickover/contracts/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../services/ServicesContext';
import { confirmAction } from '../../../store/dialogStore';
import { saveLocalFile, savePhoto } from '../services/localFiles';

export type FileSource = 'camera' | 'library' | 'pdf';

/** Picks files into the phone's permanent storage. */
export function useFilePicker() {
  const { t } = useTranslation('files');
  const services = useServices();
  const { showErrorMessage } = useFeedback();
  const [activeSource, setActiveSource] = useState<FileSource | null>(null);

  async function pickFromLibrary(maxCount: number): Promise<StoredFile[]> {
    const photos = await services.photoPicker.pickPhotos(maxCount);
    return Promise.all(photos.map((photo) => savePhoto(services, photo)));
  }

  async function pickFromCamera(maxCount: number): Promise<StoredFile[]> {
    if ((await services.camera.requestPermission()) === 'granted') {
      const photo = await services.photoPicker.takePhoto();
      return photo ? [await savePhoto(services, photo)] : [];
    }

    const shouldOpenLibrary = await confirmAction({
      icon: 'camera-outline',
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      confirmLabel: t('cameraDenied.action'),
    });
    return shouldOpenLibrary ? pickFromLibrary(maxCount) : [];
  }

  async function pickPdf(): Promise<StoredFile[]> {
    const document = await services.documentPicker.pickDocument('pdf');
    if (!document) return [];
    if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      showErrorMessage(t('errors.file_too_large'));
      return [];
    }
    const { uri, name } = document;
    return [await saveLocalFile(services, uri, { contentType: 'application/pdf', name, takenAt: null })];
  }

  /** Resolves to an empty array when the user cancels, or after showing a failure. */
  async function pickFiles(source: FileSource, maxCount: number): Promise<StoredFile[]> {
    const pickFromSource = { camera: pickFromCamera, library: pickFromLibrary, pdf: pickPdf }[source];
    setActiveSource(source);
    const files = await pickFromSource(maxCount).catch(() => {
      showErrorMessage(t('pickFailed'));
      return [];
    });
    setActiveSource(null);
    return files;
  }

  return { pickFiles, activeSource };
}
