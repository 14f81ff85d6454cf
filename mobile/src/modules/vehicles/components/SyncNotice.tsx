import { useNavigation } from '@react-navigation/native';
import { formatRegistration, isSyncStale, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { formatTimeAgo } from '../../../utils/formatDuration';

/** Says why the vehicle's register data may be out of date, when it may be. */
export function SyncNotice({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const now = useNow();

  if (vehicle.hasRegisterMismatch) {
    return (
      <Notice
        tone="warning"
        title={t('detail.mismatchTitle')}
        message={t('detail.mismatchMessage', { registration: formatRegistration(vehicle.registration) })}
        action={{
          label: t('changeRegistration.action'),
          onPress: () => navigation.navigate('ChangeRegistration', { vehicleId: vehicle.id }),
        }}
      />
    );
  }
  if (!isSyncStale(vehicle.lastSyncedAt, now)) return null;

  const timeAgo = formatTimeAgo(vehicle.lastSyncedAt, now);
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('stale')}
      message={t('detail.staleMessage', { timeAgo })}
    />
  );
}
