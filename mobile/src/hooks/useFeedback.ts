import { getErrorMessage } from '../i18n/getErrorMessage';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../store/toastStore';

/** Reports the result of an action with a toast and a haptic. */
export function useFeedback() {
  const { haptics } = useServices();

  function showSuccess(message: string) {
    haptics.playSuccess();
    showToast({ message, tone: 'success' });
  }

  function showErrorMessage(message: string) {
    haptics.playError();
    showToast({ message, tone: 'error' });
  }

  function showError(error: unknown) {
    showErrorMessage(getErrorMessage(error));
  }

  return { showSuccess, showErrorMessage, showError };
}
