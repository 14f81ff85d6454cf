import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ScheduleItem, ScheduleItemInput, ScheduleTask } from '@tickover/contracts/schedule';

import { useApi } from '../../../services/ServicesContext';
import { invalidateRecords } from '../../records/services/recordCache';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { fetchSchedule, removeScheduleItem, saveScheduleItem } from '../services/scheduleService';

function getScheduleKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'schedule'];
}

export function useSchedule(vehicleId: string) {
  const api = useApi();
  return useQuery({ queryKey: getScheduleKey(vehicleId), queryFn: () => fetchSchedule(api, vehicleId) });
}

function useScheduleMutation<Variables = void>(
  vehicleId: string,
  mutationFn: (variables: Variables) => Promise<ScheduleItem[]>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (items) => {
      queryClient.setQueryData(getScheduleKey(vehicleId), items);
      void invalidateRecords(queryClient, vehicleId);
    },
  });
}

export function useSaveScheduleItem(vehicleId: string, task: ScheduleTask) {
  const api = useApi();
  return useScheduleMutation(vehicleId, (input: ScheduleItemInput) =>
    saveScheduleItem(api, vehicleId, task, input),
  );
}

export function useRemoveScheduleItem(vehicleId: string, task: ScheduleTask) {
  const api = useApi();
  return useScheduleMutation(vehicleId, () => removeScheduleItem(api, vehicleId, task));
}
