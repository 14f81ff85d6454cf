import { useMutation } from '@tanstack/react-query';
import type { StoredFile } from '@tickover/contracts/files';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../services/ServicesContext';
import { ensureLocalFile } from '../services/fileService';

/** Opens the user's own file in the share sheet, from which it can be viewed, saved or sent. */
export function useShareFile() {
  const { t } = useTranslation('files');
  const services = useServices();
  const { showErrorMessage } = useFeedback();

  return useMutation({
    mutationFn: async (file: StoredFile) => {
      const uri = await ensureLocalFile(services, file);
      await services.shareSheet.shareFile({ uri, name: file.name, contentType: file.contentType });
    },
    onError: () => showErrorMessage(t('openFailed')),
  });
}
