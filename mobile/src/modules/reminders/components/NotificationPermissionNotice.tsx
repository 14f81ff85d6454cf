import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Shown while the system does not let this app post notifications. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation(['reminders', 'common']);
  const { status, registerDevice } = useNotificationPermission();
  const { openSettings } = useLinks();
  if (status === undefined || status === 'granted') return null;

  const action =
    status === 'denied'
      ? { label: t('common:actions.openSettings'), onPress: openSettings }
      : { label: t('permission.allow'), onPress: registerDevice };
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message={t(`permission.${status}`)}
      action={action}
    />
  );
}
