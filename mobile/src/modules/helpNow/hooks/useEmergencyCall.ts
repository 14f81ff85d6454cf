import { useTranslation } from 'react-i18next';

import { useLinks } from '../../../hooks/useLinks';

export const EMERGENCY_NUMBER = '999';

/** Returns the action of a button or notice that calls the emergency services. */
export function useEmergencyCall() {
  const { t } = useTranslation('helpNow');
  const { callNumber } = useLinks();
  return { label: t('emergency.call'), onPress: () => callNumber(EMERGENCY_NUMBER) };
}
