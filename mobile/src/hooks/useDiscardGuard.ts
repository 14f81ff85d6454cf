import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../store/dialogStore';

/** Asks before a form with unsaved changes is closed. Call `releaseGuard` before navigating after a save. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  async function confirmExit(action: NavigationAction) {
    const canExit =
      isReleasedRef.current ||
      (await confirmAction({
        icon: 'create-outline',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canExit) navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) => void confirmExit(data.action));

  function releaseGuard() {
    isReleasedRef.current = true;
  }

  return { releaseGuard };
}
