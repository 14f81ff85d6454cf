import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useFeedback } from '../../../hooks/useFeedback';
import { TRANSIENT_QUERY } from '../../../services/http/queryCache';
import { useServices } from '../../../services/ServicesContext';

const permissionKey = ['notificationPermission'];

/** `status` is read again in the foreground, since it can change in the system settings. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const { showError } = useFeedback();
  const queryClient = useQueryClient();

  const { data: status } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: permissionKey,
    queryFn: () => notifier.getPermissionStatus(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const { mutate: registerDevice } = useMutation({
    mutationFn: () => notifier.registerDevice(),
    onSuccess: (newStatus) => queryClient.setQueryData(permissionKey, newStatus),
    onError: showError,
  });

  return { status, registerDevice };
}
