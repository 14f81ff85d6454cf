import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useTrial } from '../../billing/hooks/useEntitlement';

const WARNING_THRESHOLD_DAYS = 3;

export function TrialNotice() {
  const { t } = useTranslation(['helpNow', 'common']);
  const navigation = useNavigation();
  const { isApplicable, hasStarted, remainingDays } = useTrial();
  const remainingText = t('trial.remaining', { count: remainingDays });
  const action = {
    label: t('common:states.seePlans'),
    onPress: () => navigation.navigate('Subscription', { feature: 'helpNow' }),
  };

  if (!isApplicable) return null;
  if (!hasStarted)
    return <Notice tone="info" icon="gift-outline" message={t('trial.unused', { count: remainingDays })} />;
  if (remainingDays === 0) {
    return (
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        title={t('trial.endedTitle')}
        message={t('trial.ended')}
        action={action}
      />
    );
  }
  if (remainingDays <= WARNING_THRESHOLD_DAYS) {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title={remainingText}
        message={t('trial.endingSoon')}
        action={action}
      />
    );
  }
  return <Notice tone="info" icon="time-outline" message={remainingText} />;
}
