import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services/ServicesContext';
import { downloadFile } from '../../files/services/fileService';
import { ACCOUNT_FILES_DIRECTORY } from '../../files/services/localFiles';

export interface ExportFile {
  apiPath: string;
  name: string;
  contentType: string;
}

/** Downloads a file that the server builds, and opens it in the share sheet. */
export function useExport({ apiPath, name, contentType }: ExportFile) {
  const { t } = useTranslation('exports');
  const services = useServices();
  const isOnline = useIsOnline();
  const { showErrorMessage } = useFeedback();
  const { fileStore, shareSheet } = services;
  const path = `${ACCOUNT_FILES_DIRECTORY}/${name}`;

  return useMutation({
    mutationFn: async () => {
      await downloadFile(services, apiPath, path);
      await shareSheet.shareFile({ uri: fileStore.getUri(path), name, contentType });
    },
    onError: () => showErrorMessage(isOnline ? t('failed') : t('offline')),
    onSettled: () => fileStore.deleteFile(path),
  });
}
