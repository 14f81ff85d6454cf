import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { i18n } from '../../../i18n/i18n';
import { isNetworkError } from '../../../services/http/ApiError';

export function getSignInErrorMessage(error: unknown): string {
  return isNetworkError(error) ? i18n.t('auth:signIn.offline') : getErrorMessage(error);
}
