import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useApi, useServices } from '../../../services/ServicesContext';
import { invalidateRecords } from '../../records/services/recordCache';
import { importRecords, previewImport, type ImportRequest } from '../services/importService';

export function useImportPreview(request: ImportRequest) {
  const api = useApi();
  const { fileStore } = useServices();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['importPreview', request],
    queryFn: () => previewImport(api, fileStore, request),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file, and a preview is out of date once its records have been imported.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportRecords(request: ImportRequest) {
  const api = useApi();
  const { fileStore, haptics } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => importRecords(api, fileStore, request),
    onSuccess: () => haptics.playSuccess(),
    // The import can have succeeded even though its response was lost.
    onSettled: () => void invalidateRecords(queryClient, request.vehicleId),
  });
}
