import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useServices } from '../../../services/ServicesContext';
import { startUploadRunner } from '../services/uploadRunner';

export function useUploadRunner(): void {
  const api = useApi();
  const { fileStore } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => startUploadRunner({ api, fileStore, queryClient }), [api, fileStore, queryClient]);
}
