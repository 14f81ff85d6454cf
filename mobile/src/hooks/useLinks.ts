import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { useFeedback } from './useFeedback';

/** Opens links in other apps, and shows a toast when the phone has no app for one. */
export function useLinks() {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { showErrorMessage } = useFeedback();

  function openUrl(url: string) {
    linkOpener.openUrl(url).catch(() => showErrorMessage(t('links.cannotOpen')));
  }

  function callNumber(phoneNumber: string) {
    // "+44 (0)20 …" is dialled without the bracketed trunk prefix.
    const digits = phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
    linkOpener.openUrl(`tel:${digits}`).catch(() => showErrorMessage(t('links.cannotCall', { phoneNumber })));
  }

  function openSettings() {
    linkOpener.openSettings().catch(() => showErrorMessage(t('links.cannotOpen')));
  }

  return { openUrl, callNumber, openSettings };
}
