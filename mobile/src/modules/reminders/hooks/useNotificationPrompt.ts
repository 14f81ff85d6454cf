import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../../store/dialogStore';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { useVehicles } from '../../vehicles/hooks/useVehicles';
import { useNotificationPermission } from './useNotificationPermission';

/** Explains the notification permission and then requests it, once the garage holds a vehicle. */
export function useNotificationPrompt(): void {
  const { t } = useTranslation('reminders', { keyPrefix: 'prompt' });
  const { status, registerDevice } = useNotificationPermission();
  const hasVehicles = Boolean(useVehicles().data?.length);
  const hasDeclined = usePreferencesStore((state) => state.hasDeclinedNotifications);
  const shouldPrompt = hasVehicles && status === 'undetermined' && !hasDeclined;

  useEffect(() => {
    async function promptForPermission() {
      const isConfirmed = await confirmAction({
        icon: 'notifications-outline',
        title: t('title'),
        message: t('message'),
        confirmLabel: t('confirm'),
        cancelLabel: t('decline'),
      });
      if (isConfirmed) registerDevice();
      else usePreferencesStore.setState({ hasDeclinedNotifications: true });
    }

    if (shouldPrompt) void promptForPermission();
  }, [shouldPrompt, registerDevice, t]);
}
